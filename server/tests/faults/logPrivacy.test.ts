import { expect, test, vi } from "vitest";
import { buildFeedback, createDeviceClient } from "../support/api.ts";
import { createDeployment, WAIT_OPTIONS } from "../support/deployment.ts";

test("logs no ID, token, message, contact or address, even for failures", async () => {
  const { pool, gateway, startReplica, markPollsDue } = await createDeployment();
  gateway.sendResponse = (response) => response.status(410).send("Unknown private-token");
  const server = await startReplica({ PUSH_GATEWAY_TOKEN: "private-key", TRUST_PROXY_HOPS: "1" });
  await server.waitForInitialPoll();

  const device = createDeviceClient(server.api);
  await device.register("private-token").set("X-Forwarded-For", "192.0.2.1:443");
  const { id } = (await device.createRule()).body;
  await device.updateRule(id, { enabled: "private-value" }).expect(400);
  await server.api.post("/feedback").type("json").send("private-message").expect(400);
  await pool.query("ALTER TABLE feedback ADD CHECK (false)");
  const feedback = buildFeedback({ message: "private-message", contact: "private-contact" });
  await server.api.post("/feedback").send(feedback).expect(500);
  await markPollsDue();
  await vi.waitUntil(() => gateway.requests.length > 0, WAIT_OPTIONS);
  await server.kill("SIGTERM");

  const log = await server.readLog();
  expect(log).toMatch(/Request failed.*Push failed/s);
  for (const privateText of ["private-", "192.0.2.1", device.anonId, id, feedback.id]) {
    expect(log).not.toContain(privateText);
  }
}, 180_000);
