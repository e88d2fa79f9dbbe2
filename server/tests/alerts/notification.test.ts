import { expect, test } from "vitest";
import { buildNotification } from "../../src/alerts/notification.ts";

test.each([
  ["below", 593, 592.9, "Belton Lake is below 593.0 ft", "Now 592.9 ft, 1.1 ft below pool."],
  ["above", 600, 609.84, "Belton Lake is above 600.0 ft", "Now 609.8 ft, 15.8 ft above pool."],
  ["above", 593, 593.97, "Belton Lake is above 593.0 ft", "Now 594.0 ft, at pool."],
  ["below", 593.25, 593.2, "Belton Lake is below 593.25 ft", "Now 593.20 ft, 0.80 ft below pool."],
])("describes %s %d at level %d", (kind, thresholdFt, levelFt, title, body) => {
  expect(buildNotification({ kind, thresholdFt }, { levelFt })).toEqual({ title, body });
});

test("shows hundredths when the level would round to the threshold", () => {
  const { body } = buildNotification({ kind: "below", thresholdFt: 593 }, { levelFt: 592.98 });
  expect(body).toBe("Now 592.98 ft, 1.02 ft below pool.");
});

test.each([
  [1.35, "Belton Lake rose 1.4 ft in 24 hours"],
  [-1, "Belton Lake fell 1.0 ft in 24 hours"],
])("names the direction of a change of %d", (change24hFt, title) => {
  const rule = { kind: "change24h", thresholdFt: 1 };
  expect(buildNotification(rule, { levelFt: 596, change24hFt })).toEqual({
    title,
    body: "Now 596.0 ft, 2.0 ft above pool.",
  });
});
