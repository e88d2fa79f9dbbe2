import { expect, test } from "vitest";
import {
  listPlaces,
  storeImportedPlaces,
  storePlaceStatus,
  storeSeedPlaces,
} from "../../src/places/repository.ts";
import { seedPlaces } from "../../src/places/seed.ts";
import { createTestDatabase } from "../support/database.ts";
import { readSeedRecords } from "./support.ts";

test("keeps an imported list", async () => {
  const { pool } = await createTestDatabase();
  await storeImportedPlaces(pool, readSeedRecords().slice(1));
  await seedPlaces(pool);

  expect(await listPlaces(pool)).toHaveLength(39);
});

test("keeps a status", async () => {
  const { pool } = await createTestDatabase();
  const status = { value: "open", setAt: "2027-05-15T14:00:00.000Z", levelFt: null };
  await seedPlaces(pool);
  await storePlaceStatus(pool, "arrowhead-point-park", status);
  await seedPlaces(pool);

  expect((await listPlaces(pool))[0].status).toEqual(status);
});

test("replaces the seed of an earlier release", async () => {
  const { pool } = await createTestDatabase();
  await storeSeedPlaces(pool, readSeedRecords().slice(1));
  await seedPlaces(pool);

  expect(await listPlaces(pool)).toHaveLength(40);
});

test("seeds once when replicas start together", async () => {
  const { pool } = await createTestDatabase();
  await Promise.all([seedPlaces(pool), seedPlaces(pool), seedPlaces(pool)]);

  expect(await listPlaces(pool)).toHaveLength(40);
});

test("keeps an import that runs while replicas start", async () => {
  const { pool } = await createTestDatabase();
  const records = readSeedRecords();
  await Promise.all([
    storeSeedPlaces(pool, records),
    storeImportedPlaces(pool, records.slice(1)),
    storeSeedPlaces(pool, records),
  ]);

  expect(await listPlaces(pool)).toHaveLength(39);
});
