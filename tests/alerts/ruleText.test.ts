import { isConditionMet } from "@/alerts/condition";
import { describeSaveOutcome } from "@/alerts/ruleText";
import { buildLakeTime, NOW } from "../support/conditions";

const LEVEL = { levelFt: 592, change24hFt: -0.3, isStale: false };

const describeOutcome = (rule, level = LEVEL) =>
  describeSaveOutcome({ lastFiredAt: null, ...rule }, level, Date.parse(NOW));

test.each([
  ["above", 591.99, true],
  ["above", 592, false],
  ["below", 592.01, true],
  ["below", 592, false],
  ["change24h", 0.3, true],
  ["change24h", 0.31, false],
])("at 592 ft after a fall of 0.3 ft, %s %d is met: %s", (kind, thresholdFt, expected) => {
  expect(isConditionMet({ kind, thresholdFt }, LEVEL)).toBe(expected);
});

test.each([
  ["below", 590, "You’ll get one notification if the lake drops another 2.0 ft."],
  ["above", 600, "You’ll get one notification if the lake rises another 8.0 ft."],
  ["below", 592, "You’ll get one notification if the lake drops below 592.0 ft."],
  ["change24h", 1, "You’ll get one notification if the lake rises or drops 1.0 ft in 24 hours."],
  ["change24h", 0.2, "The lake has already moved 0.2 ft, so you’ll be notified at the next check."],
])("describes the outcome of saving %s %d", (kind, thresholdFt, expected) => {
  expect(describeOutcome({ kind, thresholdFt })).toBe(expected);
});

test.each([
  ["stale", { ...LEVEL, isStale: true }],
  ["missing", null],
])("promises no immediate notification when the level is %s", (_name, level) => {
  expect(describeOutcome({ kind: "below", thresholdFt: 593 }, level)).toBe(
    "You’ll get one notification if the lake drops below 593.0 ft.",
  );
});

test("names the end of the 12-hour limit for a rule that fired recently", () => {
  const rule = { kind: "below", thresholdFt: 593, lastFiredAt: buildLakeTime("08:15") };

  expect(describeOutcome(rule)).toBe(
    "The lake is already below 593.0 ft, but this alert can’t repeat before 8:15 PM.",
  );
});
