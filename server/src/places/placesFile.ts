import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { inspect } from "node:util";
import type { z } from "zod";
import { describeError } from "../errors.ts";
import { placeRecordSchema, type PlaceRecord } from "./schemas.ts";

const MAX_FILE_BYTES = 500_000;
const MIN_PLACE_COUNT = 30;

/** Quotes and truncates a value from the file. */
function formatValue(value: unknown): string {
  return inspect(value, {
    depth: 0,
    maxStringLength: 80,
    maxArrayLength: 3,
    breakLength: Infinity,
  });
}

function createRecordError(record: unknown, recordIndex: number, problem: string): Error {
  const id = record instanceof Object && "id" in record ? ` (${formatValue(record.id)})` : "";
  return new Error(`record ${recordIndex + 1}${id}: ${problem}`);
}

function describeIssue({ code, path, message, input }: z.core.$ZodIssue): string {
  if (path.length === 0) return message;
  if (input === undefined) return `${path.join(".")} is missing`;
  const value = code === "unrecognized_keys" ? "invalid" : formatValue(input);
  return `${path.join(".")} is ${value}. ${message}`;
}

function parseRecord(record: unknown, recordIndex: number): PlaceRecord {
  const result = placeRecordSchema.safeParse(record, { reportInput: true });
  if (result.success) return result.data;
  const problems = result.error.issues.slice(0, 5).map(describeIssue);
  throw createRecordError(record, recordIndex, problems.join("; "));
}

function validateReferences(records: PlaceRecord[]): void {
  const ids = records.map(({ id }) => id);
  const parkIds = new Set(records.filter(({ type }) => type === "park").map(({ id }) => id));
  for (const [recordIndex, record] of records.entries()) {
    const firstIndex = ids.indexOf(record.id);
    if (firstIndex < recordIndex) {
      throw createRecordError(record, recordIndex, `id duplicates record ${firstIndex + 1}`);
    }
    if (record.parkId !== null && !parkIds.has(record.parkId)) {
      const problem = `parkId ${formatValue(record.parkId)} is not the id of a park in this file`;
      throw createRecordError(record, recordIndex, problem);
    }
  }
}

function parsePlaces(content: unknown): PlaceRecord[] {
  if (!Array.isArray(content)) throw new Error("expected a JSON array of places");
  const records = content.map(parseRecord);
  validateReferences(records);
  if (records.length < MIN_PLACE_COUNT) {
    throw new Error(
      `the file replaces the whole list, so it needs at least ${MIN_PLACE_COUNT} places, received ${records.length}`,
    );
  }
  return records;
}

/** Reads a UTF-8 JSON places file. The error names `filePath` and the first invalid record. */
export async function readPlacesFile(filePath: string): Promise<PlaceRecord[]> {
  try {
    // `end` is inclusive, so an oversized file yields one byte more than the limit.
    const bytes = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES }));
    if (bytes.length > MAX_FILE_BYTES) throw new Error(`the file exceeds ${MAX_FILE_BYTES} bytes`);
    return parsePlaces(JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)));
  } catch (error) {
    // JSON.parse and zod quote the file's text, whose control characters a terminal would execute.
    const problem = describeError(error).replace(/\p{Cc}/gu, " ");
    throw new Error(`Cannot load places from ${filePath}: ${problem}`, { cause: error });
  }
}
