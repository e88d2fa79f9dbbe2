import { expect, test } from "vitest";
import { parseObservations } from "../../../src/sources/nws/parseObservations.ts";

const buildSpeed = (value, fields = {}) => ({ unitCode: "wmoUnit:km_h-1", value, ...fields });

function parseObservation(properties) {
  const feature = { properties: { timestamp: "2027-01-09T15:35:00+00:00", ...properties } };
  return parseObservations({ features: [feature] })[0];
}

test("reads a null wind as unknown, not calm", () => {
  const observation = parseObservation({ windSpeed: buildSpeed(null), rawMessage: "KTPL 18022KT" });
  expect(observation.windMph).toBeNull();
});

test("reads a wind of 0 as calm", () => {
  expect(parseObservation({ windSpeed: buildSpeed(0) }).windMph).toBe(0);
});

test("reads a null gust as not reported, not 0", () => {
  const properties = { windGust: buildSpeed(null), rawMessage: "KTPL 22012G20KT" };
  expect(parseObservation(properties).gustMph).toBeNull();
});

test("keeps the valid fields beside blank, null and absent ones", () => {
  const observation = parseObservation({
    textDescription: "",
    presentWeather: null,
    temperature: null,
    windSpeed: buildSpeed(16.1),
  });
  expect(observation).toMatchObject({ windMph: 10, sky: null, tempF: null, windDirDeg: null });
});

test.each([
  ["unit:km_h-1", 15],
  ["wmoUnit:km_h-1", 15],
  ["unit:m_s-1", 54],
  ["wmoUnit:furlong", null],
])("converts 24.12 %s to %s mph", (unitCode, expected) => {
  expect(parseObservation({ windSpeed: { unitCode, value: 24.12 } }).windMph).toBe(expected);
});

test.each(["X", "B", "Q", "qc:X"])("discards a value with quality %s", (qualityControl) => {
  expect(parseObservation({ windSpeed: buildSpeed(20, { qualityControl }) }).windMph).toBeNull();
});

test("discards a negative wind speed", () => {
  expect(parseObservation({ windSpeed: buildSpeed(-9999) }).windMph).toBeNull();
});

test.each([
  { textDescription: "Thunderstorms and Rain" },
  { textDescription: "", presentWeather: [{ weather: "thunderstorms" }] },
])("detects thunder in %j", (properties) => {
  expect(parseObservation(properties).isThunderObserved).toBe(true);
});
