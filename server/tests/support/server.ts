import supertest from "supertest";
import { onTestFinished } from "vitest";
import { FakePushGateway } from "../../dev/FakePushGateway.ts";
import { SCENARIOS } from "../../dev/scenarios.ts";
import { startUpstreamStub } from "../../dev/upstream/startUpstreamStub.ts";
import { configSchema, parseConfig } from "../../src/config.ts";
import { startServer } from "../../src/startServer.ts";
import { createTestDatabase, silentLogger } from "./database.ts";

/**
 * Starts the whole server against the upstream stub, until the test ends. Pass the `database` of
 * another server to restart it or to add a replica. `historyDays` limits what the backfill finds.
 */
export async function startTestServer({
  scenario = SCENARIOS.normal,
  historyDays = 5,
  database = undefined,
  environment = {},
  logger = silentLogger,
  pushGateway = new FakePushGateway(),
  waitsForInitialPoll = true,
} = {}) {
  database ??= await createTestDatabase();
  const stub = await startUpstreamStub({ ...scenario, historyDays });
  onTestFinished(stub.stop);

  const variables = { DATABASE_URL: database.url, PORT: "0", ...stub.baseUrls, ...environment };
  const config = parseConfig(configSchema, variables);
  const server = await startServer({ config, logger, pushGateway });
  let stopping;
  const stop = () => (stopping ??= server.stop());
  onTestFinished(stop);

  if (waitsForInitialPoll) await server.initialPoll;
  return { ...server, stop, api: supertest(server.url), database, stub, pushGateway };
}
