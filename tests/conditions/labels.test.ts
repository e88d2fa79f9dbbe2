import { getLevelCaution } from "@/conditions/level";
import { classifySky } from "@/conditions/sky";
import { getWaveLabel } from "@/conditions/waves";

test.each([
  [0.49, "Calm"],
  [0.5, "Light"],
  [1, "Choppy"],
  [2, "Rough"],
])("waves of %f ft are %s", (waveFt, expected) => {
  expect(getWaveLabel(waveFt)).toBe(expected);
});

test.each([
  [5, null],
  [5.01, "High water. Watch for floating debris and closed parks."],
  [-4, null],
  [-4.01, "Low water. Watch for sandbars and stumps."],
])("%f ft from pool has the caution %j", (differenceFt, expected) => {
  expect(getLevelCaution(differenceFt)).toBe(expected);
});

test.each([
  ["Mostly Sunny", "clear"],
  ["Partly Cloudy", "partlyCloudy"],
  ["Mostly Cloudy", "cloudy"],
  ["Light Rain and Fog/Mist", "rain"],
  ["Chance Showers And Thunderstorms", "storm"],
])("%j is classified as %s", (description, expected) => {
  expect(classifySky(description)).toBe(expected);
});
