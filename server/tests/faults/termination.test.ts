import { once } from "node:events";
import { request } from "node:http";
import { expect, test, vi } from "vitest";
import { migrateDatabase } from "../../src/database/migrations.ts";
import { countFiredRules, insertDevicesWithRule } from "../support/alerts.ts";
import { buildFeedback } from "../support/api.ts";
import { silentLogger } from "../support/database.ts";
import { createDeployment, WAIT_OPTIONS } from "../support/deployment.ts";

vi.setConfig({ testTimeout: 180_000 });

/** Of 200 due rules, 70 are recorded and 50 have reached the gateway without a response. */
async function startStalledCheck() {
  const deployment = await createDeployment();
  const { databaseUrl, pool, gateway, startReplica } = deployment;
  await migrateDatabase(databaseUrl, silentLogger);
  await insertDevicesWithRule(pool, 200);

  const gatewayResumed = Promise.withResolvers();
  gateway.sendResponse = async (response) => {
    if (gateway.requests.length > 70) await gatewayResumed.promise;
    response.status(204).end();
  };
  const server = await startReplica();
  await vi.waitUntil(() => gateway.requests.length === 120, WAIT_OPTIONS);
  return { ...deployment, server, resumeGateway: gatewayResumed.resolve };
}

function waitUntilListenerCloses(server) {
  return vi.waitFor(() => expect(server.api.get("/health")).rejects.toThrow(), WAIT_OPTIONS);
}

test("SIGKILL during a check loses no alert and duplicates only the 50 in flight", async () => {
  const { server, gateway, resumeGateway, startReplica } = await startStalledCheck();
  await server.kill("SIGKILL");
  resumeGateway();
  await (await startReplica()).waitForInitialPoll();

  const tokens = gateway.listTokens();
  expect([new Set(tokens).size, tokens.length]).toEqual([200, 250]);
});

test("SIGTERM during a check loses no alert and duplicates none", async () => {
  const { server, pool, gateway, resumeGateway, startReplica } = await startStalledCheck();
  const exited = server.kill("SIGTERM");
  await waitUntilListenerCloses(server);
  resumeGateway();
  await exited;
  expect(await countFiredRules(pool)).toBe(120);
  await (await startReplica()).waitForInitialPoll();

  const tokens = gateway.listTokens();
  expect([new Set(tokens).size, tokens.length]).toEqual([200, 200]);
});

test("SIGTERM answers the request in flight, then exits with code 0", async () => {
  const server = await (await createDeployment()).startReplica();
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const upload = request(`${server.url}/feedback`, { method: "POST", headers });
  await once(upload, "continue");

  const exited = server.kill("SIGTERM");
  await waitUntilListenerCloses(server);
  const [response] = await once(upload.end(JSON.stringify(buildFeedback())), "response");
  expect([response.statusCode, await exited]).toEqual([204, 0]);
});

test("SIGTERM flushes the buffered log", async () => {
  const server = await (await createDeployment()).startReplica();
  await server.api.get("/health");
  await server.kill("SIGTERM");
  expect(await server.readLog()).toContain('"path":"/health"');
});
