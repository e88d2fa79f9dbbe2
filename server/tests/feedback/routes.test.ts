import { beforeEach, expect, test } from "vitest";
import { buildFeedback, shareTestDatabase, startApi } from "../support/api.ts";

const id = "0b8f6f0e-5c1a-4d7b-9a53-2f6d1c7e8a90";

const database = shareTestDatabase();
let api;

beforeEach(async () => {
  ({ api } = await startApi(database));
});

const sendFeedback = (fields) => api.post("/feedback").send(buildFeedback(fields));
const loadFeedback = async () => (await database.pool.query("SELECT * FROM feedback")).rows;

test("stores trimmed feedback without an anonymous ID or an address", async () => {
  const fields = { id, message: " More ramps\n", contact: "pat@example.com ", anonId: id };
  await sendFeedback(fields).expect(204);
  expect(await loadFeedback()).toEqual([
    {
      id,
      type: "bug",
      message: "More ramps",
      contact: "pat@example.com",
      app_version: "1.0.0",
      sent_at: new Date("2027-05-15T14:00:00Z"),
      received_at: expect.any(Date),
    },
  ]);
});

test("stores an item once however often it is retried", async () => {
  await Promise.all(Array.from({ length: 5 }, () => sendFeedback({ id }).expect(204)));
  expect(await loadFeedback()).toHaveLength(1);
});

test("keeps the stored message when its id is reused", async () => {
  await sendFeedback({ id, message: "First message" });
  await sendFeedback({ id, message: "Second message" });
  expect(await loadFeedback()).toMatchObject([{ message: "First message" }]);
});

test.each([null, undefined, " "])("stores the contact %j as null", async (contact) => {
  await sendFeedback({ contact });
  expect(await loadFeedback()).toMatchObject([{ contact: null }]);
});

test.each([
  [4, 400],
  [5, 204],
  [2000, 204],
  [2001, 400],
])("answers a message of %i code points after trimming with %i", async (length, status) => {
  expect((await sendFeedback({ message: `  ${"🎣".repeat(length)}  ` })).status).toBe(status);
});

test("stores SQL and markup as text", async () => {
  const message = "'); DROP TABLE feedback; -- <b>$1</b> \\ %s";
  await sendFeedback({ message });
  expect(await loadFeedback()).toMatchObject([{ message }]);
});

test.each(["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59"])(
  "accepts the sentAt %s from a phone with a wrong clock",
  async (sentAt) => {
    expect((await sendFeedback({ sentAt })).status).toBe(204);
  },
);
