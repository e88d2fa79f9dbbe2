import { describe, expect, test, vi } from "vitest";
import { buildFeedback, createDeviceClient } from "../support/api.ts";
import { startDatabaseProxy } from "../support/databaseProxy.ts";
import { createDeployment, WAIT_OPTIONS } from "../support/deployment.ts";

vi.setConfig({ testTimeout: 180_000 });

async function startServerBehindProxy() {
  const deployment = await createDeployment();
  const proxy = await startDatabaseProxy(deployment.databaseUrl);
  const server = await deployment.startReplica({ DATABASE_URL: proxy.url });
  await server.waitForInitialPoll();
  return { ...deployment, proxy, server, device: createDeviceClient(server.api) };
}

describe.each([
  ["is dropped", (proxy) => proxy.dropConnections()],
  ["stops answering", (proxy) => proxy.discardData()],
])("when the database connection %s", (_, startOutage) => {
  test("writes get 503 while public reads continue", async () => {
    const { proxy, server, device } = await startServerBehindProxy();
    const { id } = (await device.createRule()).body;
    startOutage(proxy);

    const writes = await Promise.all([
      device.register("token-1"),
      device.createRule(),
      device.updateRule(id, { enabled: false }),
      device.deleteRule(id),
      server.api.post("/feedback").send(buildFeedback()).expect("Retry-After", "10"),
    ]);
    const reads = await Promise.all(
      ["/conditions", "/history?range=5y", "/places"].map((path) => server.api.get(path)),
    );
    expect(writes.map((response) => response.status)).toEqual([503, 503, 503, 503, 503]);
    expect(reads.map((response) => response.status)).toEqual([200, 200, 200]);
  });

  test("writes, polls and alerts resume once it returns", async () => {
    const { proxy, server, device, upstream, gateway, markPollsDue } =
      await startServerBehindProxy();
    startOutage(proxy);
    await server.api.get("/health").expect(503);
    proxy.restore();

    await vi.waitFor(() => device.register("token-1").expect(204), WAIT_OPTIONS);
    await device.createRule({ kind: "above", thresholdFt: 595 }).expect(201);
    upstream.updateScenario({ levelFt: 596 });
    await markPollsDue();
    await expect.poll(gateway.listTokens, WAIT_OPTIONS).toEqual(["token-1"]);
    expect((await server.fetchConditions()).levelFt).toBe(596);
  });

  test("SIGTERM still exits with code 0", async () => {
    const { proxy, server } = await startServerBehindProxy();
    startOutage(proxy);
    expect(await server.kill("SIGTERM")).toBe(0);
  });
});
