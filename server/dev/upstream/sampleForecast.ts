import { DateTime } from "luxon";
import { LAKE } from "../../src/lake.ts";
import { floorTime, HOUR_MS } from "../../src/time.ts";
import type { StubState } from "./stubState.ts";

/** The forecast moves from the scenario's weather to the weekly pattern over this many hours. */
const BLEND_HOUR_COUNT = 9;

/** One entry per day from today. Wind and rain reach their maximum at `peakHour`. */
const WEEKLY_PATTERN = [
  { highF: 84, maxWindMph: 9, windDirDeg: 190, maxPrecipPct: 10, peakHour: 13 },
  { highF: 86, maxWindMph: 17, windDirDeg: 170, maxPrecipPct: 0, peakHour: 17 },
  { highF: 81, maxWindMph: 34, windDirDeg: 200, maxPrecipPct: 15, peakHour: 13 },
  { highF: 74, maxWindMph: 24, windDirDeg: 310, maxPrecipPct: 95, peakHour: 13 },
  { highF: 76, maxWindMph: 23, windDirDeg: 350, maxPrecipPct: 20, peakHour: 7 },
  { highF: 80, maxWindMph: 7, windDirDeg: 90, maxPrecipPct: 0, peakHour: 14 },
  { highF: 82, maxWindMph: 22, windDirDeg: 150, maxPrecipPct: 35, peakHour: 17 },
] as const;

export function getSampleForecastHour({ scenario, startedAtMs }: StubState, timeMs: number) {
  const time = DateTime.fromMillis(timeMs, { zone: LAKE.timeZone });
  const firstDay = DateTime.fromMillis(startedAtMs, { zone: LAKE.timeZone }).startOf("day");
  const dayIndex = Math.floor(time.diff(firstDay, "days").days);
  const day = WEEKLY_PATTERN[dayIndex % WEEKLY_PATTERN.length] ?? WEEKLY_PATTERN[0];

  const getDailyCycle = (peakHour: number) =>
    (1 + Math.cos((Math.PI * (time.hour - peakHour)) / 12)) / 2;
  const elapsedHours = Math.max(0, timeMs - floorTime(startedAtMs, HOUR_MS)) / HOUR_MS;
  const patternWeight = Math.min(elapsedHours / BLEND_HOUR_COUNT, 1) ** 2;
  const blendValues = (current: number | null, pattern: number) =>
    (current ?? pattern) * (1 - patternWeight) + pattern * patternWeight;

  const { weather } = scenario;
  const intensity = 0.25 + 0.75 * getDailyCycle(day.peakHour);
  const windMph = blendValues(weather.windMph, day.maxWindMph * intensity);
  const patternPrecipPct = day.maxPrecipPct * intensity;
  const precipPct = blendValues(weather.precipPct, patternPrecipPct);
  return {
    tempF: blendValues(weather.tempF, day.highF - 22 * (1 - getDailyCycle(16))),
    windMph,
    gustMph: windMph * 1.3,
    windDirDeg: patternWeight < 1 ? weather.windDirDeg : day.windDirDeg,
    precipPct,
    thunderPct: blendValues(weather.thunderPct, Math.max(0, patternPrecipPct - 20)),
    skyCoverPct: Math.min(100, 5 + 2.4 * precipPct),
  };
}
