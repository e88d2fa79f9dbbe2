import { expect, test } from "vitest";
import { readPlacesFile } from "../../src/places/placesFile.ts";
import { editThirdRecord, readSeedRecords, writePlacesFile } from "./support.ts";

const readContent = (content) => readPlacesFile(writePlacesFile(content));

test.each([
  [{ lat: "31.2" }, "lat is '31.2'. Invalid input: expected number, received string"],
  [{ lon: 97.47 }, "lon is 97.47. Too far from the lake: expected -97.88 to -97.17"],
  [{ name: undefined }, "name is missing"],
  [{ name: "  " }, "name is ''. Too small"],
  [{ name: "Ramp\u001b[2J" }, "name is 'Ramp\\x1B[2J'. Invalid text"],
  [{ type: "dock" }, "type is 'dock'. Invalid option"],
  [{ amenities: ["Boat Ramp"] }, "amenities.0 is 'Boat Ramp'. Invalid amenity"],
  [{ isConfrimed: false }, 'Unrecognized key: "isConfrimed"'],
  [
    { id: "white-flint-park-ramp", parkId: "atlantis" },
    "parkId 'atlantis' is not the id of a park",
  ],
  [{ reportedClosures: [{ levelFt: 14, date: "2023-07-13" }] }, "reportedClosures.0.levelFt is 14"],
])("names the record that has %j", async (values, expectedProblem) => {
  await expect(readContent(editThirdRecord(values))).rejects.toThrow(
    `record 3 ('white-flint-park-ramp'): ${expectedProblem}`,
  );
});

test("names both records that share an id", async () => {
  await expect(readContent(editThirdRecord({ id: "iron-bridge-park-ramp" }))).rejects.toThrow(
    "record 3 ('iron-bridge-park-ramp'): id duplicates record 1",
  );
});

test("rejects a partial list, which would remove the other places", async () => {
  await expect(readContent(readSeedRecords().slice(-1))).rejects.toThrow(
    "the file replaces the whole list, so it needs at least 30 places, received 1",
  );
});

test.each([
  ["an object", '{"places":[]}', "expected a JSON array of places"],
  ["truncated JSON", '[{"id":', "JSON"],
  ["UTF-16", Buffer.from("\ufeff[]", "utf16le"), "not valid for encoding utf-8"],
  ["over the size limit", " ".repeat(500_001), "the file exceeds 500000 bytes"],
])("rejects a file that is %s", async (_description, content, expectedProblem) => {
  await expect(readContent(content)).rejects.toThrow(expectedProblem);
});

test("keeps the file's control characters out of the error message", async () => {
  const error = await readContent("\u001b[2J").catch((error) => error);

  expect(error.message).toMatch(/^\P{Cc}+$/u);
});

test("accepts a byte order mark", async () => {
  expect(await readContent(`\ufeff${JSON.stringify(readSeedRecords())}`)).toHaveLength(40);
});

test("collapses whitespace in text", async () => {
  const records = await readContent(editThirdRecord({ name: " White\u00a0Flint\r\n Ramp " }));

  expect(records[2].name).toBe("White Flint Ramp");
});

test("fills in the optional fields", async () => {
  const record = { id: "new-ramp", name: "New Ramp", type: "ramp", lat: 31.2, lon: -97.5 };

  expect((await readContent([record, ...readSeedRecords()]))[0]).toEqual({
    ...record,
    amenities: [],
    notes: "",
    address: null,
    phone: null,
    access: null,
    isConfirmed: true,
    parkId: null,
    reportedClosures: [],
    estimatedMinLevelFt: null,
  });
});
