import { expect, test } from "vitest";
import { pollSource } from "../../src/polling/pollSource.ts";
import { createSources } from "../../src/polling/sources.ts";
import { startAgencyMock } from "../support/agency.ts";
import { setClock } from "../support/clock.ts";
import { createTestDatabase, silentLogger } from "../support/database.ts";

const sendEmptyBody = (_request, response) =>
  response.json({ features: [], units: "", values: [] });

/** Returns a function that runs a scheduled poll at a time and tells whether it sent a request. */
async function createPoller(sourceId, handleRequest) {
  const { pool } = await createTestDatabase();
  const agency = await startAgencyMock(handleRequest);
  const source = createSources(pool, agency).find(({ id }) => id === sourceId);
  const { signal } = new AbortController();

  return async (time) => {
    setClock(`2027-01-09T${time}Z`);
    const previousRequestCount = agency.requests.length;
    const options = { database: pool, logger: silentLogger, signal, isForced: false };
    return (await pollSource(source, options)) && agency.requests.length > previousRequestCount;
  };
}

test("polls USGS every 15 minutes", async () => {
  const pollAt = await createPoller("usgs", sendEmptyBody);
  await pollAt("12:00:00");
  expect([await pollAt("12:14:59"), await pollAt("12:15:00")]).toEqual([false, true]);
});

test("polls NWS alerts every 2 minutes", async () => {
  const pollAt = await createPoller("nwsAlerts", sendEmptyBody);
  await pollAt("12:00:00");
  expect([await pollAt("12:01:59"), await pollAt("12:02:00")]).toEqual([false, true]);
});

test("polls USACE 2 minutes after a failure", async () => {
  const pollAt = await createPoller("usace", (_request, response) => response.status(404).end());
  await pollAt("12:00:00");
  expect([await pollAt("12:01:59"), await pollAt("12:02:00")]).toEqual([false, true]);
});

test("sends no request until Retry-After has passed", async () => {
  const pollAt = await createPoller("usace", (_request, response) =>
    response.status(429).set("Retry-After", "600").end(),
  );
  await pollAt("12:00:00");
  expect([await pollAt("12:08:00"), await pollAt("12:10:00")]).toEqual([false, true]);
});

test("lets one of two concurrent replicas poll", async () => {
  const pollAt = await createPoller("usgs", sendEmptyBody);
  const results = await Promise.all([pollAt("12:00:00"), pollAt("12:00:00")]);
  expect(results.toSorted()).toEqual([false, true]);
});
