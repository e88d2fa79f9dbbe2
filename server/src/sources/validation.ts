import { z } from "zod";

/** An ISO 8601 time with an offset, as epoch milliseconds. */
export const timeMsSchema = z.iso.datetime({ offset: true }).transform((time) => Date.parse(time));

/** Agency text without the characters that PostgreSQL's jsonb rejects. */
export const textSchema = z
  .string()
  .transform((text) => text.replaceAll("\0", "").toWellFormed().trim());

function createValidationError(name: string, error: z.ZodError): Error {
  const issues = error.issues.map((issue) => `${issue.path.join(".") || "body"}: ${issue.message}`);
  return new Error(`Invalid ${name}. ${issues.slice(0, 3).join("; ")}`);
}

export function parseBody<T>(name: string, schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (!result.success) throw createValidationError(name, result.error);
  return result.data;
}

/** Skips malformed rows. Throws when every row is malformed, which indicates a format change. */
export function parseRows<T>(name: string, schema: z.ZodType<T>, rows: unknown[]): T[] {
  const results = rows.map((row) => schema.safeParse(row));
  const validRows = results.filter((result) => result.success).map((result) => result.data);
  const firstError = results[0]?.error;
  if (firstError && validRows.length === 0) throw createValidationError(name, firstError);
  return validRows;
}
