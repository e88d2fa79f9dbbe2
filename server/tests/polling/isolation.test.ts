import { beforeEach, expect, test } from "vitest";
import { SCENARIOS } from "../../dev/scenarios.ts";
import { startAgencyMock } from "../support/agency.ts";
import { setClock } from "../support/clock.ts";
import { startTestServer } from "../support/server.ts";

const ALL_AGENCIES_DOWN = { usgs: "500", usace: "500", nws: "500" };

const fetchConditions = async ({ api }) => (await api.get("/conditions")).body;

function getStatuses(conditions) {
  return Object.fromEntries(conditions.sourceStatuses.map((row) => [row.source, row.status]));
}

beforeEach(() => setClock("2027-05-15T14:00:00Z"));

test("serves the level and the wind while USACE hangs", async () => {
  const server = await startTestServer({
    scenario: { ...SCENARIOS.normal, faults: { usace: "hang" } },
    environment: { UPSTREAM_TIMEOUT_MS: "600000" },
    waitsForInitialPoll: false,
  });
  await expect
    .poll(() => fetchConditions(server), { timeout: 30_000 })
    .toMatchObject({ levelFt: 592, windMph: 18, outflowCfs: null });
});

test("reports only the failed source as an error", async () => {
  const server = await startTestServer({ scenario: SCENARIOS["dam-outage"] });
  expect(getStatuses(await fetchConditions(server))).toEqual({
    usgs: "ok",
    usace: "error",
    nwsObservations: "ok",
    nwsForecast: "ok",
    nwsGrid: "ok",
    nwsAlerts: "ok",
  });
});

test("keeps the other USACE series when one series ID is unknown", async () => {
  const server = await startTestServer({ environment: { USACE_INFLOW_SERIES_ID: "BLNT2.None" } });
  expect(await fetchConditions(server)).toMatchObject({ inflowCfs: null, outflowCfs: 310 });
});

test("keeps the last values with their own timestamps when every agency fails", async () => {
  const server = await startTestServer();
  setClock("2027-05-15T17:00:00Z");
  server.stub.updateScenario({ faults: ALL_AGENCIES_DOWN });
  await server.pollSources();

  expect(await fetchConditions(server)).toMatchObject({
    levelFt: 592,
    windMph: 18,
    isWindForecast: false,
    observedAt: { levelFt: "2027-05-15T14:00:00.000Z", windMph: "2027-05-15T14:00:00.000Z" },
  });
});

test("keeps a warning while the NWS fails", async () => {
  const server = await startTestServer({ scenario: SCENARIOS.storm });
  server.stub.updateScenario({ faults: { nws: "html" } });
  await server.pollSources();

  const { weatherAlerts } = await fetchConditions(server);
  expect(weatherAlerts).toMatchObject([{ event: "Severe Thunderstorm Warning" }]);
});

test("serves the stored values after a restart during an outage", async () => {
  const firstServer = await startTestServer();
  await firstServer.stop();
  setClock("2027-05-15T15:00:00Z");

  const secondServer = await startTestServer({
    database: firstServer.database,
    scenario: { ...SCENARIOS.normal, faults: ALL_AGENCIES_DOWN },
    waitsForInitialPoll: false,
  });
  expect(await fetchConditions(secondServer)).toMatchObject({
    levelFt: 592,
    outflowCfs: 310,
    windMph: 18,
    observedAt: { levelFt: "2027-05-15T14:00:00.000Z" },
  });
});

test("serves the stored forecast with its issue time after 503 ForecastGridExpired", async () => {
  const firstServer = await startTestServer();
  await firstServer.stop();
  setClock("2027-05-15T20:00:00Z");
  const nws = await startAgencyMock((request, response) =>
    request.path === "/alerts/active"
      ? response.json({ features: [] })
      : response.status(503).json({ title: "Forecast Grid Expired", status: 503 }),
  );

  const secondServer = await startTestServer({
    database: firstServer.database,
    environment: { NWS_BASE_URL: nws.url },
  });
  const conditions = await fetchConditions(secondServer);
  expect(getStatuses(conditions)).toMatchObject({ nwsGrid: "error", nwsAlerts: "ok", usgs: "ok" });
  expect(conditions).toMatchObject({
    nextPeriodName: "Tonight",
    observedAt: { hourlyForecast: "2027-05-15T11:05:00.000Z" },
  });
});
