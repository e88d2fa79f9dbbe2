import { randomBytes } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { createDeviceClient, shareTestDatabase, startApi } from "../support/api.ts";

const database = shareTestDatabase();
let api, device;

beforeEach(async () => {
  ({ api } = await startApi(database));
  device = createDeviceClient(api);
});

async function loadDevices() {
  return (await database.pool.query("SELECT * FROM devices ORDER BY push_token")).rows;
}

test("stores only the ID, the token and the platform", async () => {
  await device.register("token-1").expect(204);
  expect(await loadDevices()).toEqual([
    { anon_id: device.anonId, push_token: "token-1", platform: "ios" },
  ]);
});

test.each(["token-2", null])("replaces the token with %s", async (pushToken) => {
  await device.register("token-1");
  await device.register(pushToken);
  expect(await loadDevices()).toMatchObject([{ push_token: pushToken }]);
});

test("keeps the rules that were saved before the registration", async () => {
  await device.createRule();
  await device.register("token-1");
  expect(await device.listRules()).toHaveLength(1);
});

test("clears the token from an earlier install", async () => {
  await createDeviceClient(api).register("token-1");
  await device.register("token-1");
  expect(await loadDevices()).toMatchObject([
    { anon_id: device.anonId, push_token: "token-1" },
    { push_token: null },
  ]);
});

test("leaves a token on one device after concurrent registrations", async () => {
  await Promise.all(
    Array.from({ length: 10 }, () => createDeviceClient(api).register("token-1").expect(204)),
  );
  expect((await loadDevices()).filter((row) => row.push_token)).toHaveLength(1);
});

test("stores a token of the maximum length", async () => {
  const pushToken = randomBytes(3072).toString("base64url");
  await device.register(pushToken);
  expect(await loadDevices()).toMatchObject([{ push_token: pushToken }]);
});
