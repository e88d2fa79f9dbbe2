import { expect, test } from "vitest";
import { storePlaceStatus } from "../../src/places/repository.ts";
import { placeSchema } from "../../src/places/schemas.ts";
import { startTestServer } from "../support/server.ts";
import { readSeedRecords } from "./support.ts";

test("serves the seed file's records unchanged, with no status", async () => {
  const { api } = await startTestServer();
  const { body } = await api.get("/places").expect(200);

  expect(new Set(body)).toEqual(
    new Set(readSeedRecords().map((record) => ({ ...record, status: null }))),
  );
});

test("serves 40 places that match the contract", async () => {
  const { api } = await startTestServer();
  const { body } = await api.get("/places");

  expect(placeSchema.strict().array().parse(body)).toHaveLength(40);
});

test("serves an operator's status without a restart", async () => {
  const { api, database } = await startTestServer();
  const status = { value: "closed", setAt: "2027-05-15T14:00:00.000Z", levelFt: 592 };
  await storePlaceStatus(database.pool, "arrowhead-point-park", status);

  await expect
    .poll(async () => (await api.get("/places")).body[0].status, { timeout: 30_000, interval: 500 })
    .toEqual(status);
});
