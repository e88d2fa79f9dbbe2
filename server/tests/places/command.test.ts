import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { beforeEach, expect, test } from "vitest";
import { listPlaces } from "../../src/places/repository.ts";
import { seedPlaces } from "../../src/places/seed.ts";
import { createTestDatabase } from "../support/database.ts";
import { editThirdRecord, readSeedRecords, writePlacesFile } from "./support.ts";

const PLACE_ID = "white-flint-park-ramp";
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await seedPlaces(database.pool);
});

async function runPlacesCommand(commandArguments, environment = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["src/admin.ts", "places", ...commandArguments],
    { env: { DATABASE_URL: database.url, ...environment } },
  );
  return stdout;
}

async function findPlace() {
  return (await listPlaces(database.pool)).find(({ id }) => id === PLACE_ID);
}

test("import stores text with SQL syntax as text", async () => {
  const name = "Flint'); DROP TABLE places; --";
  await runPlacesCommand(["import", writePlacesFile(editThirdRecord({ name }))]);

  expect((await findPlace()).name).toBe(name);
});

test("import reports the places that it removed", async () => {
  expect(await runPlacesCommand(["import", writePlacesFile(readSeedRecords().slice(1))])).toBe(
    "Imported 39 places. Removed: iron-bridge-park-ramp.\n",
  );
});

test("import changes nothing when the last record is invalid", async () => {
  const filePath = writePlacesFile([...editThirdRecord({ name: "Renamed" }), { id: "new-ramp" }]);

  await expect(runPlacesCommand(["import", filePath])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("record 41 ('new-ramp'): name is missing"),
  });
  expect((await findPlace()).name).toBe("White Flint Park Ramp");
});

test("import resolves a relative path from the directory where npm was run", async () => {
  const INIT_CWD = path.dirname(writePlacesFile(readSeedRecords()));

  expect(await runPlacesCommand(["import", "places.json"], { INIT_CWD })).toContain("Imported 40");
});

test("import keeps a status", async () => {
  await runPlacesCommand(["set-status", PLACE_ID, "closed"]);
  await runPlacesCommand(["import", writePlacesFile(readSeedRecords())]);

  expect((await findPlace()).status.value).toBe("closed");
});

test("set-status records the current lake level", async () => {
  await database.pool.query("INSERT INTO readings VALUES ('usgs_level', now(), 591.25)");
  await runPlacesCommand(["set-status", PLACE_ID, "open"]);

  expect((await findPlace()).status).toMatchObject({ value: "open", levelFt: 591.25 });
});

test("set-status rejects an unknown id", async () => {
  await expect(runPlacesCommand(["set-status", "atlantis", "open"])).rejects.toThrow(
    'No place has the id "atlantis"',
  );
});

test("set-status rejects an unknown status", async () => {
  await expect(runPlacesCommand(["set-status", PLACE_ID, "flooded"])).rejects.toThrow(
    "Allowed choices are open, closed",
  );
});

test("clear-status removes the status", async () => {
  await runPlacesCommand(["set-status", PLACE_ID, "closed"]);
  await runPlacesCommand(["clear-status", PLACE_ID]);

  expect((await findPlace()).status).toBeNull();
});

test("list prints each place's id, type, name and status", async () => {
  await runPlacesCommand(["set-status", PLACE_ID, "closed"]);

  expect(await runPlacesCommand(["list"])).toMatch(
    /^white-flint-park-ramp +ramp +White Flint Park Ramp \[closed, set \d{4}-/m,
  );
});
