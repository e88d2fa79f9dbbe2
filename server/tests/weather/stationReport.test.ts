import { expect, test } from "vitest";
import { buildStationReport } from "../../src/weather/stationReport.ts";

const NOW_MS = Date.parse("2027-01-09T12:00:00Z");
const toTimeMs = (time) => Date.parse(`2027-01-09T${time}:00Z`);

function buildObservation(time, values) {
  return { observedAtMs: toTimeMs(time), windMph: null, tempF: null, sky: null, ...values };
}

test("takes each value from the newest row that has it, with that row's time", () => {
  const observations = [
    buildObservation("11:55", { tempF: 70 }),
    buildObservation("11:50", { tempF: 69, windMph: 12 }),
  ];
  expect(buildStationReport(observations, undefined, NOW_MS)).toMatchObject({
    tempF: { tempF: 70, observedAtMs: toTimeMs("11:55") },
    windMph: { windMph: 12, observedAtMs: toTimeMs("11:50") },
  });
});

test("prefers the nearest station while its value is within 90 minutes", () => {
  const observations = [
    buildObservation("10:30", { windMph: 5 }),
    buildObservation("11:55", { windMph: 20 }),
  ];
  expect(buildStationReport(observations, undefined, NOW_MS).windMph.windMph).toBe(5);
});

test("uses a farther station when the nearest one's value is over 90 minutes old", () => {
  const observations = [
    buildObservation("10:29", { windMph: 5 }),
    buildObservation("11:55", { windMph: 20 }),
  ];
  expect(buildStationReport(observations, undefined, NOW_MS).windMph.windMph).toBe(20);
});

test("keeps the previous value when no station has one", () => {
  const previousReport = { windMph: buildObservation("06:00", { windMph: 9 }) };
  expect(buildStationReport([], previousReport, NOW_MS).windMph).toBe(previousReport.windMph);
});

test("ignores an observation from the future", () => {
  const observations = [buildObservation("18:00", { windMph: 3 })];
  expect(buildStationReport(observations, undefined, NOW_MS).windMph).toBeNull();
});
