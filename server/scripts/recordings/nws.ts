import assert from "node:assert/strict";
import { test } from "node:test";
import { parseAlerts } from "../../src/sources/nws/parseAlerts.ts";
import { parseForecast } from "../../src/sources/nws/parseForecast.ts";
import { parseGrid } from "../../src/sources/nws/parseGrid.ts";
import { parseObservations, type Observation } from "../../src/sources/nws/parseObservations.ts";
import { parsePointLinks, parseStationIds } from "../../src/sources/nws/parsePoint.ts";
import { toIsoString } from "../../src/time.ts";

const OBSERVATIONS: [name: string, rowCount: number, newest?: Partial<Observation>][] = [
  ["paged", 2, { windMph: 10, gustMph: null, windDirDeg: 140, tempF: 96, sky: null }],
  ["zone-kile", 3, { windMph: 7, tempF: 93, sky: "Clear" }],
  ["null-wind", 1, { windMph: null, gustMph: null, windDirDeg: null, tempF: 70 }],
  ["five-minute", 241, { windMph: 26, gustMph: 33, windDirDeg: 10, tempF: 75 }],
  ["legacy-units", 1, { windMph: 22, tempF: 50 }],
  ["empty", 0],
];

export async function checkNwsRecordings(readRecording: (name: string) => unknown) {
  await test("NWS: finds a point's links", () => {
    assert.match(
      parsePointLinks(readRecording("points-austin")).forecast,
      /EWX\/156,91\/forecast$/,
    );
    assert.match(parsePointLinks(readRecording("points-fwd-dallas")).forecastGridData, /89,104$/);
  });

  await test("NWS: orders stations by distance from the dam", () => {
    const stationIds = parseStationIds(readRecording("gridpoint-stations"));
    assert.deepEqual(stationIds.slice(0, 3), ["KTPL", "KILE", "KGRK"]);
  });

  await test("NWS: parses both temperature shapes of a forecast", () => {
    const getFirstPeriod = (name: string) => parseForecast(readRecording(name)).periods[0];
    assert.partialDeepStrictEqual(getFirstPeriod("forecast"), {
      name: "This Afternoon",
      tempF: 101,
    });
    assert.partialDeepStrictEqual(getFirstPeriod("forecast-feature-flags"), { tempF: 79 });
    assert.partialDeepStrictEqual(getFirstPeriod("forecast-hourly"), { tempF: 97 });
  });

  await test("NWS: expands grid layers into hours", () => {
    const { hours } = parseGrid(readRecording("gridpoint"), Date.parse("2026-09-17T18:30:00Z"));
    assert.equal(hours.length, 180);
    assert.deepEqual(hours[0], {
      startMs: Date.parse("2026-09-17T18:00:00Z"),
      tempF: 96,
      windMph: 8,
      gustMph: 8,
      windDirDeg: 100,
      precipPct: 14,
      thunderPct: 14,
      skyCoverPct: 56,
    });
  });

  for (const [name, rowCount, newest] of OBSERVATIONS) {
    await test(`NWS: parses observations-${name}`, () => {
      const observations = parseObservations(readRecording(`observations-${name}`));
      assert.equal(observations.length, rowCount);
      assert.partialDeepStrictEqual(observations[0], newest);
    });
  }

  await test("NWS: agrees with the METAR wind group 21005G17KT", () => {
    const [observation] = parseObservations({ features: [readRecording("observation-latest")] });
    assert.partialDeepStrictEqual(observation, { windDirDeg: 210, windMph: 6, gustMph: 20 });
  });

  await test("NWS: rejects a station whose only observation has no timestamp", () => {
    const body = readRecording("observations-missing-fields");
    assert.throws(() => parseObservations(body), /properties\.timestamp/);
  });

  await test("NWS: reads each alert's onset and end", () => {
    const listAlerts = (name: string) =>
      parseAlerts(readRecording(name), 0).map(
        (alert) => `${alert.event} ${toIsoString(alert.startMs)} ${toIsoString(alert.endMs)}`,
      );
    assert.deepEqual(listAlerts("alerts-active-point"), [
      "Heat Advisory 2026-09-13T17:19:00.000Z 2026-09-14T00:00:00.000Z",
      "Heat Advisory 2026-09-14T17:00:00.000Z 2026-09-15T00:00:00.000Z",
    ]);
    assert.deepEqual(listAlerts("alerts-lake-wind-advisory"), [
      "Lake Wind Advisory 2025-12-17T06:00:00.000Z 2025-12-17T21:00:00.000Z",
    ]);
  });

  await test("NWS: rejects error documents", () => {
    assert.throws(() => parsePointLinks(readRecording("error-404-invalid-point")), /Invalid NWS/);
    assert.throws(() => parseObservations(readRecording("error-404-observation")), /Invalid NWS/);
    assert.throws(() => parseGrid(readRecording("error-503-grid-expired"), 0), /Invalid NWS/);
  });
}
