import assert from "node:assert/strict";
import { test } from "node:test";
import type { TargetUnit } from "../../src/sources/units.ts";
import { parseUsgsPage, parseUsgsReadings } from "../../src/sources/usgs/parse.ts";

export async function checkUsgsRecordings(readRecording: (name: string) => unknown) {
  function parseRecording(name: string, site: string, parameterCode: string, unit: TargetUnit) {
    const { features } = parseUsgsPage(readRecording(name));
    return parseUsgsReadings(features, { locationId: `USGS-${site}`, parameterCode, unit });
  }

  await test("USGS: selects one of three lakes and sorts its readings", () => {
    const readings = parseRecording("continuous-texas-lakes-62614", "08043700", "62614", "ft");
    assert.equal(readings.length, 47);
    assert.deepEqual(readings.at(-1), {
      observedAtMs: Date.parse("2026-10-07T20:00:00Z"),
      value: 917.36,
    });
  });

  await test("USGS: parses features with every default property", () => {
    const getLatestValue = (name: string) =>
      parseRecording(name, "06904500", "00065", "ft").at(-1)?.value;
    assert.equal(getLatestValue("continuous-all-properties"), 0.39);
    assert.equal(getLatestValue("latest-continuous-all-properties"), 0.13);
  });

  await test("USGS: omits a null value", () => {
    assert.deepEqual(parseRecording("continuous-null-value", "01638420", "00060", "cfs"), []);
  });

  await test("USGS: rejects a value with no declared unit", () => {
    assert.throws(() => parseRecording("continuous-null-value", "01646500", "00060", "cfs"), {
      message: 'Cannot convert unit "undeclared" to cfs',
    });
  });

  await test("USGS: parses an empty collection", () => {
    assert.deepEqual(parseRecording("continuous-empty", "404931073382101", "62610", "ft"), []);
  });

  await test("USGS: finds the next link", () => {
    assert.match(parseUsgsPage(readRecording("metadata-page-1")).nextUrl ?? "", /cursor=MDYzYmUz/);
  });

  for (const name of ["error-400", "error-403", "error-429"]) {
    await test(`USGS: rejects ${name}`, () => {
      assert.throws(() => parseUsgsPage(readRecording(name)), /Invalid USGS page/);
    });
  }
}
