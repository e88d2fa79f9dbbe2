/** The message alone. Error objects from axios and pg also hold credentials and row values. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return [...new Set(error.errors.map(describeError))].join("; ");
  }
  return error instanceof Error ? error.message : String(error);
}
