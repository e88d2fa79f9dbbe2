import pg from "pg";

// SQLSTATE classes 08 (connection), 53 (insufficient resources) and 57 (operator intervention).
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
// pg raises these without an error code.
const UNAVAILABLE_MESSAGE = /connection terminated|trying to connect|read timeout|not queryable/i;

/** Whether a query failed because of the connection rather than the statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  if (error instanceof pg.DatabaseError) {
    return error.severity === "FATAL" || UNAVAILABLE_SQLSTATE.test(error.code ?? "");
  }
  return error instanceof Error && ("syscall" in error || UNAVAILABLE_MESSAGE.test(error.message));
}
