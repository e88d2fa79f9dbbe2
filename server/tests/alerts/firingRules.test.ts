import { expect, test } from "vitest";
import { evaluateCondition, shouldFire } from "../../src/alerts/firingRules.ts";

const NOW_MS = Date.parse("2027-05-15T14:00:00Z");
const ARMED_RULE = { kind: "below", thresholdFt: 593, armed: true, lastFiredAt: null };
const DISARMED_RULE = { ...ARMED_RULE, armed: false };
const LEVEL = { levelFt: 592.9, change24hFt: 0, observedAtMs: NOW_MS };

test.each([
  ["below", 593, 592.99, true],
  ["below", 593, 593, false],
  ["above", 600.1, 600.11, true],
  ["above", 600.1, 600.1, false],
])("a rule for %s %d at level %d fires: %s", (kind, thresholdFt, levelFt, expected) => {
  const rule = { ...ARMED_RULE, kind, thresholdFt };
  expect(shouldFire(rule, { ...LEVEL, levelFt }, NOW_MS)).toBe(expected);
});

test.each([
  ["below", 593, 593.25, true],
  ["below", 593, 593.24, false],
  ["above", 600.1, 599.85, true],
  ["above", 600.1, 599.86, false],
])("a rule for %s %d at level %d re-arms: %s", (kind, thresholdFt, levelFt, expected) => {
  const rule = { ...DISARMED_RULE, kind, thresholdFt };
  expect(evaluateCondition(rule, { ...LEVEL, levelFt }, NOW_MS).isCleared).toBe(expected);
});

test.each([
  [1.1, true],
  [-1.1, true],
  [1.09, false],
  [null, false],
])("a change24h rule of 1.1 at a change of %s fires: %s", (change24hFt, expected) => {
  const rule = { ...ARMED_RULE, kind: "change24h", thresholdFt: 1.1 };
  expect(shouldFire(rule, { ...LEVEL, change24hFt }, NOW_MS)).toBe(expected);
});

test.each([
  [1, 0.75, true],
  [1, -0.76, false],
  [0.1, -0.05, true],
  [0.1, 0.06, false],
  [1, null, false],
])("a change24h rule of %d at a change of %s re-arms: %s", (thresholdFt, change24hFt, expected) => {
  const rule = { ...DISARMED_RULE, kind: "change24h", thresholdFt };
  expect(evaluateCondition(rule, { ...LEVEL, change24hFt }, NOW_MS).isCleared).toBe(expected);
});

test("a disarmed rule does not fire", () => {
  expect(shouldFire(DISARMED_RULE, LEVEL, NOW_MS)).toBe(false);
});

test.each([
  ["2027-05-15T02:00:00Z", true],
  ["2027-05-15T02:00:01Z", false],
])("a rule that last fired at %s fires at 14:00: %s", (lastFiredAt, expected) => {
  expect(shouldFire({ ...ARMED_RULE, lastFiredAt }, LEVEL, NOW_MS)).toBe(expected);
});

test.each([
  ["2027-05-15T12:00:00Z", true],
  ["2027-05-15T11:59:59Z", false],
])("a reading from %s fires and re-arms rules at 14:00: %s", (observedAt, expected) => {
  const level = { ...LEVEL, observedAtMs: Date.parse(observedAt) };
  expect(shouldFire(ARMED_RULE, level, NOW_MS)).toBe(expected);
  expect(evaluateCondition(DISARMED_RULE, { ...level, levelFt: 594 }, NOW_MS).isCleared).toBe(
    expected,
  );
});
