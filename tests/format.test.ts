import { formatCompassPoint, formatFeet, formatInteger, formatSignedFeet } from "@/format";

test.each([
  [-2, "−2.0"],
  [15.1, "+15.1"],
  [-0.04, "0.0"],
])("formatSignedFeet(%f) is %j", (feet, expected) => {
  expect(formatSignedFeet(feet)).toBe(expected);
});

test("formatFeet rounds a half up despite floating-point error", () => {
  expect(formatFeet(592.05)).toBe("592.1");
});

test.each([
  [408_266, "408,266"],
  [-190, "−190"],
  [-0.3, "0"],
])("formatInteger(%f) is %j", (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

test.each([
  [0, "N"],
  [200, "SSW"],
  [355, "N"],
])("%i degrees is %s", (directionDeg, expected) => {
  expect(formatCompassPoint(directionDeg)).toBe(expected);
});
