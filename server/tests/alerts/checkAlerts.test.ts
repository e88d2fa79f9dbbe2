import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { FakePushGateway } from "../../dev/FakePushGateway.ts";
import { checkAlerts } from "../../src/alerts/checkAlerts.ts";
import { saveReadings } from "../../src/readings/repository.ts";
import { countFiredRules, insertDevicesWithRule } from "../support/alerts.ts";
import { shareTestDatabase } from "../support/api.ts";
import { setClock } from "../support/clock.ts";
import { silentLogger } from "../support/database.ts";
import { createRecordingLogger } from "../support/logger.ts";

const database = shareTestDatabase();
let pushGateway, send;

beforeEach(async () => {
  setClock("2027-05-15T14:00:00Z");
  pushGateway = new FakePushGateway();
  send = vi.spyOn(pushGateway, "send");
  await saveReadings(database.pool, "usgs_level", [{ observedAtMs: Date.now(), value: 592.9 }]);
});

const runSql = (sql) => database.pool.query(sql);
const insertDueRules = (ruleCount) => insertDevicesWithRule(database.pool, ruleCount);
const createPendingPromise = () => new Promise(() => undefined);

function runCheck({
  signal = new AbortController().signal,
  logger = silentLogger,
  ...limits
} = {}) {
  return checkAlerts({ pool: database.pool, logger, pushGateway, signal }, limits);
}

async function loadRuleStates() {
  return (await runSql("SELECT armed, last_fired_at FROM alert_rules")).rows;
}

test("disarms a fired rule and records the time", async () => {
  await insertDueRules(1);
  await runCheck();
  expect(await loadRuleStates()).toEqual([
    { armed: false, last_fired_at: new Date("2027-05-15T14:00:00Z") },
  ]);
});

test.each([
  ["the rule is disabled", "UPDATE alert_rules SET enabled = false"],
  ["the push token is null", "UPDATE devices SET push_token = NULL"],
  ["no level is stored", "DELETE FROM readings"],
])("leaves a rule armed and unfired when %s", async (_, sql) => {
  await insertDueRules(1);
  await runSql(sql);
  await runCheck();
  expect(send).not.toHaveBeenCalled();
  expect(await loadRuleStates()).toEqual([{ armed: true, last_fired_at: null }]);
});

test("sends each notification once when two checks run concurrently", async () => {
  await insertDueRules(200);
  await Promise.all([runCheck(), runCheck()]);
  expect(pushGateway.sentPushes).toHaveLength(200);
});

describe("a gateway fault", () => {
  test("retries a failed send at the next check", async () => {
    await insertDueRules(1);
    pushGateway.isFailing = true;
    await runCheck();
    pushGateway.isFailing = false;
    await runCheck();
    expect(pushGateway.sentPushes).toHaveLength(1);
  });

  test("fires the other rules while one send hangs", async () => {
    await insertDueRules(200);
    const hungSend = Promise.withResolvers();
    send.mockReturnValueOnce(hungSend.promise);
    const check = runCheck({ sendTimeoutMs: 600_000 });
    await expect.poll(() => countFiredRules(database.pool), { timeout: 30_000 }).toBe(199);
    hungSend.resolve();
    await check;
  });

  test("leaves a rule armed and unfired when its send times out", async () => {
    await insertDueRules(1);
    send.mockImplementation(createPendingPromise);
    await runCheck({ sendTimeoutMs: 10 });
    expect(await loadRuleStates()).toEqual([{ armed: true, last_fired_at: null }]);
  });

  test("stops at the check timeout when every send hangs", async () => {
    await insertDueRules(1000);
    send.mockImplementation(createPendingPromise);
    await runCheck({ sendTimeoutMs: 600, checkTimeoutMs: 500 });
    expect(send.mock.calls.length).toBeLessThanOrEqual(50);
  });

  test("logs the cause without the token", async () => {
    await insertDueRules(1);
    send.mockImplementation((token) => Promise.reject(new Error(`Unknown ${token}`)));
    const { logger, logLines } = createRecordingLogger();
    await runCheck({ logger });
    expect(JSON.parse(logLines[0])).toMatchObject({ msg: "Push failed", error: "Unknown [token]" });
  });
});

describe("a change during the check", () => {
  test.each([
    ["deleted", "DELETE FROM alert_rules"],
    ["disabled", "UPDATE alert_rules SET enabled = false"],
    ["edited to a false condition", "UPDATE alert_rules SET threshold_ft = 580"],
  ])("skips a queued rule that was %s", async (_, sql) => {
    await insertDueRules(2);
    send.mockImplementationOnce(() => runSql(sql));
    await runCheck({ sendConcurrency: 1 });
    expect(send).toHaveBeenCalledTimes(1);
  });

  test("sends a queued rule to its device's new token", async () => {
    await insertDueRules(2);
    send.mockImplementationOnce(() => runSql("UPDATE devices SET push_token = 'new-token'"));
    await runCheck({ sendConcurrency: 1 });
    expect(pushGateway.sentPushes).toMatchObject([{ token: "new-token" }]);
  });

  test("keeps a rule armed that was edited during its own send", async () => {
    await insertDueRules(1);
    send.mockImplementationOnce(() => runSql("UPDATE alert_rules SET threshold_ft = 580"));
    await runCheck();
    expect(await loadRuleStates()).toEqual([
      { armed: true, last_fired_at: new Date("2027-05-15T14:00:00Z") },
    ]);
  });
});

describe("a database fault", () => {
  test("stops sending once a firing cannot be recorded", async () => {
    await insertDueRules(20);
    await runSql("ALTER TABLE alert_rules ADD CONSTRAINT always_armed CHECK (armed)");
    onTestFinished(() => runSql("ALTER TABLE alert_rules DROP CONSTRAINT always_armed"));
    await expect(runCheck({ sendConcurrency: 3 })).rejects.toThrow("always_armed");
    expect(send).toHaveBeenCalledTimes(3);
  });

  test("stops sending once the lock is lost", async () => {
    await insertDueRules(2);
    send.mockImplementationOnce(() =>
      runSql(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
              WHERE datname = current_database() AND state = 'idle in transaction'`),
    );
    await expect(runCheck({ sendConcurrency: 1 })).rejects.toThrow(/connection|ECONNRESET|EPIPE/i);
    expect(send).toHaveBeenCalledTimes(1);
  });
});

describe("shutdown", () => {
  test("records the 50 sends in flight and starts no more", async () => {
    await insertDueRules(200);
    const shutdown = new AbortController();
    send.mockImplementation(async () => shutdown.abort());
    await runCheck({ signal: shutdown.signal });
    expect([send.mock.calls.length, await countFiredRules(database.pool)]).toEqual([50, 50]);
  });

  test("stops waiting for another check's lock", async () => {
    await insertDueRules(1);
    const hungSend = Promise.withResolvers();
    send.mockReturnValueOnce(hungSend.promise);
    const firstCheck = runCheck();
    await expect.poll(() => send.mock.calls.length, { timeout: 30_000 }).toBe(1);

    await expect(runCheck({ signal: AbortSignal.abort() })).rejects.toThrow("aborted");
    hungSend.resolve();
    await firstCheck;
  });
});
