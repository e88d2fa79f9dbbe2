import { expect, test } from "vitest";
import { createHttpPushGateway } from "../../src/push/pushGateway.ts";
import { startPushGatewayStub } from "../support/pushGatewayStub.ts";

test("posts the token, title and body with the bearer token", async () => {
  const stub = await startPushGatewayStub();
  await createHttpPushGateway(stub.url, "secret").send("token-1", "Title", "Body");
  expect(stub.requests[0].body).toEqual({ token: "token-1", title: "Title", body: "Body" });
  expect(stub.requests[0].headers.authorization).toBe("Bearer secret");
});

test("omits Authorization without a bearer token", async () => {
  const stub = await startPushGatewayStub();
  await createHttpPushGateway(stub.url, undefined).send("token-1", "Title", "Body");
  expect(stub.requests[0].headers).not.toHaveProperty("authorization");
});

test.each([307, 410, 500])("rejects on status %i", async (status) => {
  const stub = await startPushGatewayStub();
  stub.sendResponse = (response) => response.status(status).location("/send").end();
  await expect(
    createHttpPushGateway(stub.url, undefined).send("token-1", "Title", "Body"),
  ).rejects.toThrow(`status code ${status}`);
});
