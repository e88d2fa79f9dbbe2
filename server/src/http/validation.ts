import { z } from "zod";
import { ProblemError } from "./problem.ts";

const MAX_ECHOED_LENGTH = 60;

/** Lowercased, as PostgreSQL returns it. */
export const uuidSchema = z.uuid("must be a UUID").toLowerCase();

export function createEnumSchema<const T extends string[]>(values: T) {
  return z.enum(values, `must be one of ${values.join(", ")}`);
}

export function createRangeSchema(min: number, max: number): z.ZodNumber {
  return z.number(`must be between ${min} and ${max}`).min(min).max(max);
}

/** Trimmed text that PostgreSQL can store. zod counts its length in Unicode code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string(`must be a string of ${minLength} to ${maxLength} characters`)
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "must not contain a NUL character");
}

function describeValue(value: unknown): string {
  if (value === undefined) return "no value";
  if (Array.isArray(value)) return "an array";
  if (value instanceof Object) return "an object";
  if (typeof value === "string" && value.length > MAX_ECHOED_LENGTH) {
    return `a string of ${Array.from(value).length} characters`;
  }
  return typeof value === "number" ? String(value) : JSON.stringify(value);
}

/** Returns the parsed `input`, or throws a 400 that names each invalid field and its value. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, {
    reportInput: true,
    // Every field has its own message, so only the enclosing object uses this one.
    error: () => "must be a JSON object",
  });
  if (result.success) return result.data;
  const details = result.error.issues.map(
    (issue) =>
      `${issue.path.join(".") || "body"} ${issue.message}, received ${describeValue(issue.input)}`,
  );
  throw new ProblemError(400, [...new Set(details)].join("; "));
}
