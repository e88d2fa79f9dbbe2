import { describe, expect, test } from "vitest";
import { getLevelStatus, loadLevel } from "../../src/conditions/level.ts";
import { saveReadings } from "../../src/readings/repository.ts";
import { createTestDatabase } from "../support/database.ts";

test.each([
  [592, "below"],
  [592.99, "below"],
  [593, "near"],
  [595, "near"],
  [595.01, "above"],
  [604, "above"],
  [604.01, "flood"],
])("a level of %f ft has the status %s", (levelFt, expected) => {
  expect(getLevelStatus(levelFt)).toBe(expected);
});

describe("loadLevel", () => {
  /** Each series maps an age in minutes to a level. */
  async function loadLevelFrom(levelsBySeries) {
    const { pool } = await createTestDatabase();
    const nowMs = Date.now();
    for (const [series, levelsByAge] of Object.entries(levelsBySeries)) {
      const readings = Object.entries(levelsByAge).map(([ageMinutes, value]) => ({
        observedAtMs: nowMs - ageMinutes * 60_000,
        value,
      }));
      await saveReadings(pool, series, readings);
    }
    return loadLevel(pool, nowMs);
  }

  test("uses USGS while it is at most an hour old", async () => {
    const level = await loadLevelFrom({ usgs_level: { 60: 592 }, usace_elevation: { 0: 593 } });
    expect(level.levelFt).toBe(592);
  });

  test("uses USACE when USGS is over an hour old and USACE is newer", async () => {
    const level = await loadLevelFrom({ usgs_level: { 61: 592 }, usace_elevation: { 0: 593 } });
    expect(level.levelFt).toBe(593);
  });

  test("keeps an old USGS level when USACE is older", async () => {
    const level = await loadLevelFrom({ usgs_level: { 120: 592 }, usace_elevation: { 180: 593 } });
    expect(level.levelFt).toBe(592);
  });

  test.each([469.99, 662.01, -999_999])("discards the level %f", async (levelFt) => {
    expect((await loadLevelFrom({ usgs_level: { 0: levelFt, 15: 592 } })).levelFt).toBe(592);
  });

  test("discards a reading from the future", async () => {
    expect((await loadLevelFrom({ usgs_level: { "-600": 599, 15: 592 } })).levelFt).toBe(592);
  });

  test("measures the change from the reading nearest to 24 hours earlier", async () => {
    const level = await loadLevelFrom({ usgs_level: { 0: 592, 1400: 592.5, 1455: 592.04 } });
    expect(level.change24hFt).toBe(-0.04);
  });

  test("has no change without a reading within an hour of 24 hours earlier", async () => {
    expect((await loadLevelFrom({ usgs_level: { 0: 592, 1501: 593 } })).change24hFt).toBeNull();
  });
});
