import { gzipSync } from "node:zlib";
import { beforeEach, expect, test, vi } from "vitest";
import { createHistoryResource } from "../../src/history/routes.ts";
import { historySchema } from "../../src/history/schemas.ts";
import { saveReadings } from "../../src/readings/repository.ts";
import { setClock } from "../support/clock.ts";
import { createTestDatabase } from "../support/database.ts";
import { startTestServer } from "../support/server.ts";

const fetchHistory = async ({ api }, range) =>
  (await api.get("/history").query({ range }).expect(200)).body;

async function startBackfilledServer(options = {}) {
  const server = await startTestServer(options);
  await server.initialBackfill;
  return server;
}

beforeEach(() => setClock("2027-05-15T09:41:00-05:00"));

test("serves five years of daily points in at most 40 kB after the first start", async () => {
  const history = await fetchHistory(await startBackfilledServer({ historyDays: 2000 }), "5y");

  expect(history.levels[0].timestamp).toBe("2022-05-15T05:00:00.000Z");
  expect([history.levels.length, history.flows.length]).toEqual([1827, 1827]);
  expect(gzipSync(JSON.stringify(history)).length).toBeLessThanOrEqual(40_000);
}, 180_000);

test("serves seven days of hourly points that end at the current level", async () => {
  const { levels } = await fetchHistory(await startBackfilledServer({ historyDays: 10 }), "7d");

  expect(levels).toHaveLength(169);
  expect(levels.at(-1)).toEqual({ timestamp: "2027-05-15T14:00:00.000Z", levelFt: 592 });
});

test("matches the published schema", async () => {
  const history = await fetchHistory(await startTestServer(), "30d");
  expect(historySchema.parse(history)).toEqual(history);
});

test("serves a new hour after the next poll", async () => {
  const server = await startTestServer();
  setClock("2027-05-15T10:00:00-05:00");
  server.stub.updateScenario({ levelFt: 593.25 });
  await server.pollSources();

  expect((await fetchHistory(server, "7d")).levels.at(-1).levelFt).toBe(593.25);
});

test.each(["?range=10y", "?range=7d&range=5y", ""])(
  "answers /history%s with a 400 that lists the valid ranges",
  async (query) => {
    const { api } = await startTestServer();
    const { body } = await api.get(`/history${query}`).expect(400);
    expect(body.detail).toContain("range must be one of 7d, 30d, 1y, 5y");
  },
);

test("refreshes with one query when a poll repeats the stored readings", async () => {
  const { pool } = await createTestDatabase();
  const readings = [{ observedAtMs: Date.now(), value: 592 }];
  const resource = createHistoryResource(pool);
  await saveReadings(pool, "usgs_level", readings);
  await resource.refresh();
  await saveReadings(pool, "usgs_level", readings);

  const query = vi.spyOn(pool, "query");
  await resource.refresh();
  expect(query).toHaveBeenCalledTimes(1);
});

test("runs one backfill for two replicas, which then serve the same history", async () => {
  const options = { database: await createTestDatabase(), historyDays: 40 };
  const replicas = await Promise.all([options, options].map(startBackfilledServer));

  const { rows } = await options.database.pool.query(
    "SELECT DISTINCT count(*)::int FROM backfill_attempts GROUP BY series, window_start",
  );
  expect(rows).toEqual([{ count: 1 }]);
  await vi.waitFor(
    async () => {
      const [first, second] = await Promise.all(
        replicas.map((replica) => fetchHistory(replica, "30d")),
      );
      expect(first.levels).toHaveLength(721);
      expect(second).toEqual(first);
    },
    { timeout: 30_000, interval: 500 },
  );
});
