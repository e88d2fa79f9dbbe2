import { beforeEach, expect, test } from "vitest";
import { SCENARIOS } from "../../dev/scenarios.ts";
import { conditionsSchema } from "../../src/conditions/schemas.ts";
import { estimateWaveFt } from "../../src/conditions/weather.ts";
import { setClock } from "../support/clock.ts";
import { startTestServer } from "../support/server.ts";

beforeEach(() => setClock("2027-05-15T08:11:00-05:00"));

async function fetchConditions(scenario) {
  const { api } = await startTestServer({ scenario });
  return (await api.get("/conditions").expect(200)).body;
}

test("serves the agencies' values in the app's units", async () => {
  expect(await fetchConditions(SCENARIOS.normal)).toMatchObject({
    poolFt: 594,
    levelFt: 592,
    levelStatus: "below",
    levelChange24hFt: -0.04,
    storagePct: 94.4,
    inflowCfs: 120,
    outflowCfs: 310,
    netCfs: -190,
    tempF: 75,
    sky: "Clear",
    windMph: 18,
    gustMph: 24,
    windDirDeg: 200,
    waveFt: 0.8424,
    precipPct: 10,
  });
});

test("stamps each value with the time of its observation", async () => {
  expect((await fetchConditions(SCENARIOS.normal)).observedAt).toMatchObject({
    levelFt: "2027-05-15T13:00:00.000Z",
    inflowCfs: "2027-05-15T05:00:00.000Z",
    windMph: "2027-05-15T13:10:00.000Z",
    nextPeriod: "2027-05-15T11:05:00.000Z",
  });
});

test("skips the ended and the current forecast period", async () => {
  expect((await fetchConditions(SCENARIOS.normal)).nextPeriodName).toBe("Tonight");
});

test("serves 168 forecast hours from the current one", async () => {
  const { hourlyForecast } = await fetchConditions(SCENARIOS.normal);
  expect(hourlyForecast).toHaveLength(168);
  expect(hourlyForecast[0].startsAt).toBe("2027-05-15T13:00:00.000Z");
});

test.each(["storm", "empty"])("matches the published schema in the %s scenario", async (name) => {
  const conditions = await fetchConditions(SCENARIOS[name]);
  expect(conditionsSchema.parse(conditions)).toEqual(conditions);
});

test("serves null, not 0, for values that no agency has", async () => {
  expect(await fetchConditions(SCENARIOS.empty)).toMatchObject({
    levelFt: null,
    levelStatus: null,
    netCfs: null,
    windMph: null,
    waveFt: null,
    precipPct: null,
  });
});

test("serves a reported outflow of 0", async () => {
  expect(await fetchConditions(SCENARIOS.calm)).toMatchObject({ outflowCfs: 0, netCfs: 160 });
});

test("serves a storage over 100% in a flood", async () => {
  expect((await fetchConditions(SCENARIOS.flood)).storagePct).toBe(151.6);
});

test("uses this hour's forecast when stations answer without a recent wind", async () => {
  expect(await fetchConditions(SCENARIOS.stale)).toMatchObject({
    windMph: 18,
    isWindForecast: true,
    observedAt: { windMph: "2027-05-15T13:00:00.000Z" },
  });
});

test("returns 304 when the ETag is unchanged", async () => {
  const { api } = await startTestServer();
  const { etag } = (await api.get("/conditions")).headers;
  expect((await api.get("/conditions").set("If-None-Match", etag)).status).toBe(304);
});

test.each([
  ["gzip", "gzip"],
  ["identity", undefined],
])("answers Accept-Encoding: %s", async (acceptEncoding, expected) => {
  const { api } = await startTestServer();
  const response = await api.get("/conditions").set("Accept-Encoding", acceptEncoding);
  expect(response.headers["content-encoding"]).toBe(expected);
});

test.each([
  [0, 0],
  [20, 1.04],
  [45, 4],
  [null, null],
])("estimates the waves of a %s mph wind as %s ft", (windMph, expected) => {
  expect(estimateWaveFt(windMph)).toBe(expected);
});
