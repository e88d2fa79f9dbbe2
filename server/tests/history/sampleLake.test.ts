import { expect, test } from "vitest";
import { SCENARIOS } from "../../dev/scenarios.ts";
import { getSampleLevelFt } from "../../dev/upstream/sampleLake.ts";
import { DAY_MS } from "../../src/time.ts";

const NOW_MS = Date.parse("2027-05-15T14:00:00Z");

/** Five years of daily levels, newest first. */
function listSampleLevels(scenario) {
  const state = { scenario, startedAtMs: NOW_MS, levelOverrides: [] };
  return Array.from({ length: 1826 }, (_, day) => getSampleLevelFt(state, NOW_MS - day * DAY_MS));
}

test("has a drought to 578 ft and a flood to 610 ft", () => {
  const levels = listSampleLevels(SCENARIOS.normal).map(Math.round);
  expect([Math.min(...levels), Math.max(...levels)]).toEqual([578, 610]);
});

test.each([
  ["flood", 609.8],
  ["drought", 578.6],
])("ends at the level of the %s scenario", (name, expected) => {
  expect(listSampleLevels(SCENARIOS[name])[0]).toBe(expected);
});
