import assert from "node:assert/strict";
import { test } from "node:test";
import type { TargetUnit } from "../../src/sources/units.ts";
import { parseUsacePage } from "../../src/sources/usace/parse.ts";

const TIME_SERIES: [name: string, unit: TargetUnit, rowCount: number, lastValue?: number][] = [
  ["stage-quality-okay", "ft", 49, 2.3],
  ["elevation-hourly", "ft", 2254, 722.98],
  ["elevation-null-row", "ft", 2253, 1339.44],
  ["storage-hourly", "acreFt", 2254, 400_664.88],
  ["inflow-daily", "cfs", 94, 1200],
  ["outflow-daily", "cfs", 94, 2416.67],
  ["meters-page-1", "ft", 500, 871.03],
  ["meters-page-2", "ft", 245, 870.92],
  ["empty", "cfs", 0],
];

export async function checkUsaceRecordings(readRecording: (name: string) => unknown) {
  const parseRecording = (name: string, unit: TargetUnit) =>
    parseUsacePage(readRecording(`timeseries-${name}`), unit);

  for (const [name, unit, rowCount, lastValue] of TIME_SERIES) {
    await test(`USACE: parses ${name}`, () => {
      const { readings } = parseRecording(name, unit);
      assert.equal(readings.length, rowCount);
      assert.equal(readings.at(-1)?.value, lastValue);
    });
  }

  await test("USACE: keeps zero flows", () => {
    const { readings } = parseRecording("outflow-daily", "cfs");
    assert.equal(readings.filter((reading) => reading.value === 0).length, 2);
  });

  await test("USACE: finds a next page on the first page only", () => {
    assert.equal(
      parseRecording("meters-page-1", "ft").nextPage,
      "MTUxNjkxMDQwMDAwMHx8NzQ1fHw1MDA=",
    );
    assert.equal(parseRecording("meters-page-2", "ft").nextPage, undefined);
  });

  for (const name of ["error-404", "error-500"]) {
    await test(`USACE: rejects ${name}`, () => {
      assert.throws(() => parseUsacePage(readRecording(name), "ft"), /Invalid USACE page/);
    });
  }
}
