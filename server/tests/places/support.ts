import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";

export function readSeedRecords() {
  return JSON.parse(readFileSync(new URL("../../data/places.json", import.meta.url), "utf8"));
}

/** The seed's records, with `values` applied to the third, white-flint-park-ramp. */
export function editThirdRecord(values) {
  const records = readSeedRecords();
  return records.with(2, { ...records[2], ...values });
}

/** Writes records, text or bytes to a file that is removed when the test ends. */
export function writePlacesFile(content) {
  const directory = mkdtempSync(path.join(tmpdir(), "places-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, "places.json");
  writeFileSync(filePath, Array.isArray(content) ? JSON.stringify(content) : content);
  return filePath;
}
