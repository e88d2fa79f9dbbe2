import supertest from "supertest";
import { onTestFinished, vi } from "vitest";
import { createTemporaryDatabase } from "../../dev/databases.ts";
import { SCENARIOS } from "../../dev/scenarios.ts";
import { startUpstreamStub } from "../../dev/upstream/startUpstreamStub.ts";
import { connectDatabase } from "../../src/database/pool.ts";
import { startPushGatewayStub } from "./pushGatewayStub.ts";
import { startServerProcess } from "./serverProcess.ts";

export const WAIT_OPTIONS = { timeout: 60_000, interval: 200 };

/**
 * An empty database, the upstream stub and a push gateway stub, against which `startReplica` runs
 * the production entry as a process. A concurrent test passes its context's `onTestFinished`.
 */
export async function createDeployment({ historyDays = 5, registerCleanup = onTestFinished } = {}) {
  const database = await createTemporaryDatabase();
  registerCleanup(database.drop);
  const pool = await connectDatabase(database.url);
  registerCleanup(() => pool.end());
  const upstream = await startUpstreamStub({ ...SCENARIOS.normal, historyDays });
  registerCleanup(upstream.stop);
  const gateway = await startPushGatewayStub(registerCleanup);

  async function startReplica(environment = {}) {
    const serverProcess = await startServerProcess("src/main.ts", {
      DATABASE_URL: database.url,
      PUSH_GATEWAY_URL: gateway.url,
      ...upstream.baseUrls,
      ...environment,
    });
    registerCleanup(serverProcess.dispose);
    const api = supertest(serverProcess.url);
    const fetchConditions = async () => (await api.get("/conditions").expect(200)).body;

    async function isInitialPollFinished() {
      const { sourceStatuses } = await fetchConditions();
      const log = await serverProcess.readLog();
      return sourceStatuses.every(({ status }) => status === "ok") && /Checked alerts/.test(log);
    }

    const waitForInitialPoll = () => vi.waitUntil(isInitialPollFinished, WAIT_OPTIONS);
    return { ...serverProcess, api, fetchConditions, waitForInitialPoll };
  }

  /** Skips the poll interval. The statuses are reset, so that each shows its next result. */
  async function markPollsDue() {
    await pool.query(
      "UPDATE source_polls SET status = 'pending', next_poll_at = '-infinity', retry_after = NULL",
    );
  }

  return { databaseUrl: database.url, pool, upstream, gateway, startReplica, markPollsDue };
}
