import { expect, test } from "vitest";
import { parseGrid } from "../../../src/sources/nws/parseGrid.ts";

const NOW_MS = Date.parse("2027-01-09T15:40:00Z");

function buildLayer(uom, valuesByInterval) {
  const values = Object.entries(valuesByInterval).map(([interval, value]) => ({
    validTime: `2027-01-09T${interval.replace("/", ":00:00+00:00/")}`,
    value,
  }));
  return { uom, values };
}

const buildWind = (values) => buildLayer("wmoUnit:km_h-1", values);

function parseHours(layers) {
  const properties = { updateTime: "2027-01-09T09:00:00+00:00", ...layers };
  return parseGrid({ properties }, NOW_MS).hours;
}

test("starts at the interval that contains the current time", () => {
  const hours = parseHours({ windSpeed: buildWind({ "08/PT6H": 50, "14/PT2H": 16.1 }) });
  expect(hours).toMatchObject([{ startMs: Date.parse("2027-01-09T15:00:00Z"), windMph: 10 }]);
});

test("expands a duration of days and hours", () => {
  expect(parseHours({ windSpeed: buildWind({ "15/P1DT19H": 10 }) })).toHaveLength(43);
});

test("aligns layers with different boundaries", () => {
  const hours = parseHours({
    windSpeed: buildWind({ "15/PT2H": 16.1 }),
    temperature: buildLayer("wmoUnit:degC", { "15/PT1H": 10, "16/PT1H": 20 }),
  });
  expect(hours).toMatchObject([
    { windMph: 10, tempF: 50 },
    { windMph: 10, tempF: 68 },
  ]);
});

test("omits an hour with no value", () => {
  const windSpeed = buildWind({ "15/PT1H": 16.1, "16/PT1H": null, "17/PT1H": 32.2 });
  expect(parseHours({ windSpeed }).map((hour) => hour.windMph)).toEqual([10, 20]);
});

test("assumes percent, and nothing else, for a layer without a unit", () => {
  const layer = buildLayer(undefined, { "15/PT1H": 40 });
  const [hour] = parseHours({ probabilityOfThunder: layer, windSpeed: layer });
  expect(hour).toMatchObject({ thunderPct: 40, windMph: null });
});

test("throws when every interval has ended", () => {
  expect(() => parseHours({ windSpeed: buildWind({ "08/PT1H": 10 }) })).toThrow(/current value/);
});
