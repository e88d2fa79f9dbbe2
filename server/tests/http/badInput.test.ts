import { once } from "node:events";
import { request } from "node:http";
import { gzipSync } from "node:zlib";
import { beforeEach, describe, expect, test } from "vitest";
import { buildFeedback, createDeviceClient, shareTestDatabase, startApi } from "../support/api.ts";

const UUID = "0b8f6f0e-5c1a-4d7b-9a53-2f6d1c7e8a90";
const VALID_BODIES = {
  "/devices": { anonId: UUID, pushToken: null, platform: "ios" },
  "/alerts": { id: UUID, kind: "below", thresholdFt: 593 },
  "/feedback": buildFeedback(),
};

const database = shareTestDatabase();
let api, url;

beforeEach(async () => {
  ({ api, url } = await startApi(database));
});

const postJson = (path) => api.post(path).auth(UUID, { type: "bearer" }).type("json");

/** Asserts the problem document, and that nothing was stored. */
async function expectProblem(pendingResponse, status, detail) {
  const response = await pendingResponse.expect("Content-Type", /^application\/problem\+json/);
  expect(response).toMatchObject({ status, body: { status, detail } });
  const { rows } = await database.pool.query("SELECT FROM devices UNION ALL SELECT FROM feedback");
  expect(rows).toEqual([]);
}

test.each([
  ["/devices", "anonId", "abc", 'must be a UUID, received "abc"'],
  ["/devices", "platform", "web", 'must be one of ios, android, received "web"'],
  ["/devices", "pushToken", "", 'must be a string of 1 to 4096 characters, received ""'],
  ["/devices", "pushToken", "a\0", 'must not contain a NUL character, received "a\\u0000"'],
  ["/alerts", "id", 7, "must be a UUID, received 7"],
  ["/alerts", "kind", undefined, "must be one of above, below, change24h, received no value"],
  ["/alerts", "thresholdFt", "593", 'must be a number, received "593"'],
  ["/alerts", "thresholdFt", null, "must be a number, received null"],
  ["/alerts", "thresholdFt", 549.99, "must be between 550 and 650, received 549.99"],
  ["/alerts", "thresholdFt", 700, "must be between 550 and 650, received 700"],
  ["/feedback", "type", {}, "must be one of bug, suggestion, received an object"],
  ["/feedback", "message", [], "must be a string of 5 to 2000 characters, received an array"],
  ["/feedback", "message", "Hello\0", 'must not contain a NUL character, received "Hello\\u0000"'],
  ["/feedback", "contact", "\0", 'must not contain a NUL character, received "\\u0000"'],
  ["/feedback", "sentAt", "today", 'must be an ISO 8601 time with an offset, received "today"'],
])("POST %s rejects the %s %j", async (path, field, value, cause) => {
  const body = { ...VALID_BODIES[path], [field]: value };
  await expectProblem(postJson(path).send(body), 400, `${field} ${cause}`);
});

test.each([0.09, 10.01])("POST /alerts rejects a change24h threshold of %d", async (value) => {
  await expectProblem(
    createDeviceClient(api).createRule({ kind: "change24h", thresholdFt: value }),
    400,
    `thresholdFt must be between 0.1 and 10, received ${value}`,
  );
});

test("reports the length of a long value instead of the value", async () => {
  await expectProblem(
    postJson("/feedback").send(buildFeedback({ contact: "x".repeat(255) })),
    400,
    "contact must be a string of 0 to 254 characters, received a string of 255 characters",
  );
});

describe.each(Object.keys(VALID_BODIES))("POST %s", (path) => {
  test.each([
    ["malformed JSON", '{"id":', 400, expect.stringMatching(/^body must be valid JSON: /)],
    ["a JSON scalar", "null", 400, "body must be a JSON object, received null"],
    [
      "deeply nested arrays",
      "[".repeat(16_000) + "]".repeat(16_000),
      400,
      "body must be a JSON object, received an array",
    ],
    ["a body over 32 kB", " ".repeat(32_769), 413, "body must be at most 32 kB"],
  ])("rejects %s", async (_, body, status, detail) => {
    await expectProblem(postJson(path).send(body), status, detail);
  });

  test("rejects a form body", async () => {
    const response = postJson(path).type("form").send(VALID_BODIES[path]);
    await expectProblem(response, 415, "Content-Type must be application/json");
  });
});

test("rejects a gzip body that inflates to over 32 kB", async () => {
  const response = postJson("/feedback")
    .set("Content-Encoding", "gzip")
    .serialize((body) => body)
    .send(gzipSync(" ".repeat(1_000_000)));
  await expectProblem(response, 413, "body must be at most 32 kB");
});

test("returns 413 before an oversized body has been uploaded", async () => {
  const headers = { "Content-Type": "application/json", "Content-Length": 100_000_000 };
  const upload = request(`${url}/feedback`, { method: "POST", headers });
  upload.write("{");
  const [response] = await once(upload, "response");
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test.each([
  [{ enabled: "yes" }, 'enabled must be a boolean, received "yes"'],
  [{ armed: true }, "body must have kind, thresholdFt or enabled, received an object"],
])("PATCH /alerts/{id} rejects %j", async (changes, detail) => {
  await expectProblem(createDeviceClient(api).updateRule(UUID, changes), 400, detail);
});

test.each([
  ["abc", 'id must be a UUID, received "abc"'],
  ["%00", 'id must be a UUID, received "\\u0000"'],
  ["%E0%A4%A", "Failed to decode param '%E0%A4%A'"],
])("PATCH and DELETE reject the rule id %s", async (id, detail) => {
  const device = createDeviceClient(api);
  await expectProblem(device.updateRule(id, { enabled: true }), 400, detail);
  await expectProblem(device.deleteRule(id), 400, detail);
});

test.each(["", "Bearer abc", `Basic ${UUID}`])("rejects the Authorization %j", async (header) => {
  await expectProblem(
    api.get("/alerts").set("Authorization", header).expect("WWW-Authenticate", "Bearer"),
    401,
    'Authorization must be "Bearer <anonId>", where anonId is a UUID',
  );
});
