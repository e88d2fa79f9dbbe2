import { beforeEach, expect, test, vi } from "vitest";
import { backfillHistory } from "../../src/history/backfill.ts";
import { loadHistory } from "../../src/history/loadHistory.ts";
import { claimPoll, recordPollFailure } from "../../src/polling/repository.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/time.ts";
import { startAgencyMock } from "../support/agency.ts";
import { setClock } from "../support/clock.ts";
import { createTestDatabase, silentLogger } from "../support/database.ts";

vi.mock("node:timers/promises", () => ({ setTimeout: () => Promise.resolve() }));

const START_MS = Date.parse("2027-05-15T14:41:00Z");

let context;
let shutdown;
let fetchLevelReadings;

beforeEach(async () => {
  setClock(START_MS);
  shutdown = new AbortController();
  fetchLevelReadings = vi.fn().mockResolvedValue([]);
  const agencies = {
    usgs: { hourlyRequestLimit: 50, fetchLevelReadings },
    usace: { fetchReadings: vi.fn().mockRejectedValue(new Error("404")) },
  };
  const { pool } = await createTestDatabase();
  context = { pool, agencies, logger: silentLogger, signal: shutdown.signal };
});

function runBackfill(elapsedMs = 0) {
  setClock(START_MS + elapsedMs);
  return backfillHistory(context);
}

/** Makes USGS hold one reading for each `[days after the start, level]`. */
function publishLevels(...entries) {
  const readings = entries.map(([day, value]) => ({
    observedAtMs: START_MS + day * DAY_MS,
    value,
  }));
  fetchLevelReadings.mockImplementation(async ({ startMs, endMs }) =>
    readings.filter(({ observedAtMs }) => observedAtMs >= startMs && observedAtMs <= endMs),
  );
}

/** Replaces USGS with the real client against a server, and returns that server's requests. */
async function serveUsgs(handleRequest) {
  const { usgs, requests } = await startAgencyMock(handleRequest);
  context.agencies.usgs = usgs;
  return requests;
}

const hangUntilShutdown = () =>
  new Promise((_resolve, reject) => shutdown.signal.addEventListener("abort", reject));
const sendRateLimit = (_request, response) => response.status(429).set("Retry-After", "1800").end();
const claimUsgsPoll = () =>
  claimPoll(context.pool, "usgs", { nowMs: START_MS, nextPollAtMs: START_MS, isForced: true });
const loadFiveYears = () => loadHistory(context.pool, "5y", Date.now());
const loadLevels = async () => (await loadFiveYears()).levels.map(({ levelFt }) => levelFt);

test("fetches the newest USGS windows first and the older ones in later hours", async () => {
  publishLevels([-1800, 580], [-1, 592]);
  await runBackfill();
  expect(await loadLevels()).toEqual([592]);

  await runBackfill(HOUR_MS);
  await runBackfill(2 * HOUR_MS);
  expect(await loadLevels()).toEqual([580, 592]);
});

test("sends no request once it is complete", async () => {
  context.agencies.usgs.hourlyRequestLimit = 1000;
  await runBackfill();
  fetchLevelReadings.mockClear();
  await runBackfill(23 * HOUR_MS);

  expect(fetchLevelReadings).not.toHaveBeenCalled();
});

test("sends 30 USGS requests in an hour when every fetch needs both retries", async () => {
  const requests = await serveUsgs((_request, response, requestCount) =>
    requestCount % 3 === 0 ? response.json({ features: [] }) : response.status(500).end(),
  );
  await runBackfill();
  await runBackfill(59 * MINUTE_MS);

  expect(requests).toHaveLength(30);
});

test("resumes at the window that a shutdown interrupted", async () => {
  fetchLevelReadings.mockResolvedValueOnce([]).mockImplementationOnce(async () => {
    shutdown.abort();
    shutdown.signal.throwIfAborted();
  });
  await runBackfill();
  context.signal = new AbortController().signal;
  await runBackfill();

  const [, interruptedCall, resumedCall] = fetchLevelReadings.mock.calls;
  expect(resumedCall).toEqual(interruptedCall);
});

test("fills the gap after 100 days of downtime", async () => {
  publishLevels([-1, 592], [1, 593], [90, 594]);
  await runBackfill();
  await runBackfill(100 * DAY_MS);

  expect(await loadLevels()).toEqual([592, 593, 594]);
});

test.each([
  [20, 1],
  [400, 30],
])("takes the revision of a %i-day-old reading after %i days", async (ageDays, elapsedDays) => {
  publishLevels([-ageDays, 592]);
  await runBackfill();
  publishLevels([-ageDays, 591.8]);
  await runBackfill(elapsedDays * DAY_MS);

  expect(await loadLevels()).toEqual([591.8]);
});

test.each([
  ["short", [[-1, 592]]],
  ["empty", []],
])("deletes nothing after a reply that is %s", async (_name, laterLevels) => {
  publishLevels([-2, 591], [-1, 592]);
  await runBackfill();
  publishLevels(...laterLevels);
  await runBackfill(DAY_MS);

  expect(await loadLevels()).toEqual([591, 592]);
});

test("retries 15 minutes after a failure", async () => {
  publishLevels([-1, 592]);
  fetchLevelReadings.mockRejectedValueOnce(new Error("500"));
  await runBackfill();
  await runBackfill(14 * MINUTE_MS);
  expect(fetchLevelReadings).toHaveBeenCalledTimes(1);

  await runBackfill(15 * MINUTE_MS);
  expect(await loadLevels()).toEqual([592]);
});

test("continues with older windows when one keeps failing", async () => {
  fetchLevelReadings.mockImplementation(async ({ startMs, endMs }) => {
    if (endMs >= START_MS) throw new Error("400");
    return [{ observedAtMs: startMs, value: 590 }];
  });
  for (const minutes of [0, 15, 30]) await runBackfill(minutes * MINUTE_MS);

  expect(await loadLevels()).toContain(590);
});

test("sends no request until Retry-After has passed", async () => {
  const requests = await serveUsgs(sendRateLimit);
  await runBackfill();
  await runBackfill(29 * MINUTE_MS);
  expect(requests).toHaveLength(1);

  await runBackfill(30 * MINUTE_MS);
  expect(requests).toHaveLength(2);
});

test("passes a Retry-After on to the poll", async () => {
  await serveUsgs(sendRateLimit);
  await runBackfill();

  expect(await claimUsgsPoll()).toEqual({ isRateLimited: true });
});

test("honors a Retry-After that the poll received", async () => {
  await claimUsgsPoll();
  await recordPollFailure(context.pool, "usgs", START_MS + MINUTE_MS);
  await runBackfill();

  expect(fetchLevelReadings).not.toHaveBeenCalled();
});

test("stores the USGS history while USACE hangs, and returns at shutdown", async () => {
  const { fetchReadings } = context.agencies.usace;
  publishLevels([-400, 590]);
  fetchReadings.mockImplementation(hangUntilShutdown);
  const backfill = runBackfill();

  await expect.poll(loadLevels, { timeout: 30_000 }).toEqual([590]);
  await expect.poll(() => fetchReadings, { timeout: 30_000 }).toHaveBeenCalled();
  shutdown.abort();
  await backfill;
});

test("stores the outflow when the other USACE series IDs are unknown", async () => {
  context.agencies.usace.fetchReadings.mockImplementation(async (series) => {
    if (series !== "usace_outflow") throw new Error("404");
    return [{ observedAtMs: START_MS, value: 310 }];
  });
  await runBackfill();

  expect((await loadFiveYears()).flows).toMatchObject([{ inflowCfs: null, outflowCfs: 310 }]);
});
