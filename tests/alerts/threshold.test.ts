import {
  formatThreshold,
  getDefaultThreshold,
  parseThreshold,
  stepThreshold,
} from "@/alerts/threshold";

test.each([
  ["593", "below", 593],
  ["593.5", "below", 593.5],
  ["593,5", "below", 593.5],
  [" 593 ft", "below", 593],
  ["593.", "below", 593],
  ["593.25FT", "above", 593.25],
  ["593 feet", "above", 593],
  ["550", "below", 550],
  ["650", "above", 650],
  [".1", "change24h", 0.1],
  ["10", "change24h", 10],
])("parses %j as a threshold for %s", (text, kind, expected) => {
  expect(parseThreshold(text, kind)).toBe(expected);
});

test.each([
  ["", "below"],
  ["low", "below"],
  ["549.99", "below"],
  ["650.01", "above"],
  ["-593", "below"],
  ["5.93e2", "below"],
  ["0x251", "below"],
  ["593 m", "below"],
  ["593.5.1", "below"],
  ["0.09", "change24h"],
  ["10.1", "change24h"],
  ["1,000", "change24h"],
])("rejects %j as a threshold for %s", (text, kind) => {
  expect(parseThreshold(text, kind)).toBeNull();
});

test.each([
  [590, "590.0"],
  [593.5, "593.5"],
  [593.25, "593.25"],
])("formats %d as %s", (thresholdFt, expected) => {
  expect(formatThreshold(thresholdFt)).toBe(expected);
});

test("steps without floating-point error", () => {
  expect(stepThreshold(0.2, "change24h", 1)).toBe(0.3);
});

test("stops stepping at the end of the range", () => {
  expect(stepThreshold(550.2, "below", -1)).toBe(550);
});

test("keeps the default threshold in range when the level is outside it", () => {
  expect(getDefaultThreshold("above", 655)).toBe(650);
});
