import { expect, test, vi } from "vitest";
import { migrateDatabase } from "../../src/database/migrations.ts";
import { countFiredRules, insertDevicesWithRule } from "../support/alerts.ts";
import { createDeviceClient } from "../support/api.ts";
import { silentLogger } from "../support/database.ts";
import { createDeployment, WAIT_OPTIONS } from "../support/deployment.ts";

vi.setConfig({ testTimeout: 180_000 });

async function fetchPublicBodies({ api }) {
  return {
    conditions: (await api.get("/conditions")).body,
    history: (await api.get("/history?range=5y")).body,
    places: (await api.get("/places")).body,
  };
}

test("two replicas started together on an empty database backfill once and agree", async () => {
  const { pool, startReplica } = await createDeployment({ historyDays: 200 });
  const replicas = await Promise.all([startReplica(), startReplica()]);

  await vi.waitFor(async () => {
    const [first, second] = await Promise.all(replicas.map(fetchPublicBodies));
    expect(first.conditions.levelFt).toBe(592);
    expect(first.history.levels.length).toBeGreaterThanOrEqual(199);
    expect(second).toEqual(first);
  }, WAIT_OPTIONS);
  const { rows } = await pool.query(
    "SELECT DISTINCT count(*)::int FROM backfill_attempts GROUP BY series, window_start",
  );
  expect(rows).toEqual([{ count: 1 }]);
});

test("a rule saved on one replica is pushed once to a token registered on the other", async () => {
  const { pool, gateway, startReplica, markPollsDue } = await createDeployment();
  const [first, second] = await Promise.all([startReplica(), startReplica()]);
  await Promise.all([first.waitForInitialPoll(), second.waitForInitialPoll()]);

  const { anonId, createRule } = createDeviceClient(first.api);
  await createRule();
  await second.api.post("/devices").send({ anonId, pushToken: "token-1", platform: "ios" });
  await markPollsDue();
  await vi.waitUntil(() => countFiredRules(pool), WAIT_OPTIONS);
  await Promise.all([first.kill("SIGTERM"), second.kill("SIGTERM")]);
  expect(gateway.listTokens()).toEqual(["token-1"]);
});

test("two replicas whose startup checks overlap send each push once", async () => {
  const { databaseUrl, pool, gateway, startReplica } = await createDeployment();
  await migrateDatabase(databaseUrl, silentLogger);
  await insertDevicesWithRule(pool, 200);
  // A slow gateway keeps the first check running until the second has begun.
  gateway.sendResponse = (response) => setTimeout(() => response.status(204).end(), 1000);

  const replicas = await Promise.all([startReplica(), startReplica()]);
  await Promise.all(replicas.map((replica) => replica.waitForInitialPoll()));
  const tokens = gateway.listTokens();
  expect([new Set(tokens).size, tokens.length]).toEqual([200, 200]);
});
