import { beforeEach, expect, test } from "vitest";
import { configSchema, parseConfig } from "../../src/config.ts";
import { buildFeedback, createDeviceClient, shareTestDatabase, startApi } from "../support/api.ts";
import { setClock } from "../support/clock.ts";

const database = shareTestDatabase();

beforeEach(() => setClock("2027-05-15T14:00:00Z"));

const sendWrite = (api, headers = {}) => api.post("/feedback").set(headers).send(buildFeedback());

/** Starts an API with a limit of 120 and sends it 120 writes, all of which must succeed. */
async function startApiAtLimit({ environment, headers } = {}) {
  const { api } = await startApi(database, {
    environment: { WRITES_PER_MINUTE: "120", ...environment },
  });
  for (let index = 0; index < 120; index++) await sendWrite(api, headers).expect(204);
  return api;
}

test("answers a write over the limit with 429 and Retry-After", async () => {
  const api = await startApiAtLimit();
  const response = await createDeviceClient(api).createRule().expect("Retry-After", "60");
  expect(response.body).toMatchObject({
    status: 429,
    detail: "An address may send at most 120 writes a minute",
  });
});

test("does not limit reads", async () => {
  const api = await startApiAtLimit();
  expect(await createDeviceClient(api).listRules()).toEqual([]);
});

test("accepts writes again after a minute", async () => {
  const api = await startApiAtLimit();
  setClock("2027-05-15T14:01:00Z");
  expect((await sendWrite(api)).status).toBe(204);
});

test("counts the address that the trusted proxy appended", async () => {
  const api = await startApiAtLimit({
    environment: { TRUST_PROXY_HOPS: "1" },
    headers: { "X-Forwarded-For": "192.0.2.1" },
  });
  const sameClient = await sendWrite(api, { "X-Forwarded-For": "192.0.2.2, 192.0.2.1" });
  const otherClient = await sendWrite(api, { "X-Forwarded-For": "192.0.2.2" });
  expect([sameClient.status, otherClient.status]).toEqual([429, 204]);
});

test("rejects a configured limit under 120", () => {
  const environment = { DATABASE_URL: database.url, WRITES_PER_MINUTE: "119" };
  expect(() => parseConfig(configSchema, environment)).toThrow("WRITES_PER_MINUTE");
});
