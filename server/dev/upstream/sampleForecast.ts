import { DateTime } from "luxon";
import { LAKE } from "../../src/lake.ts";
import { floorTime, HOUR_MS } from "../../src/time.ts";
import type { StubState } from "./stubState.ts";

/** The scenario's difference from the weekly pattern decays to zero over this many hours. */
const BLEND_HOUR_COUNT = 9;
const KEYFRAME_INTERVAL_HOURS = 3;

/**
 * A spring week from today: a breezy midday, a calm morning, a southerly gale, a cold front with
 * storms, a north wind that dies down, high pressure, and returning cloud and wind. Each array holds
 * keyframes from midnight to 9 PM.
 */
// prettier-ignore
const WEEKLY_PATTERN = [
  { tempF: [67, 65, 64, 75, 81, 84, 82, 73], windMph: [ 8,  7, 10, 18, 23, 20,  8,  5], windDirDeg: 200, skyCoverPct: 10, precipPct: [ 0,  0,  5, 10, 10, 10,  5,  0] },
  { tempF: [66, 63, 61, 71, 81, 86, 84, 76], windMph: [ 4,  3,  3,  5, 10, 17, 19, 16], windDirDeg: 170, skyCoverPct: 15, precipPct: [ 0,  0,  0,  0,  0,  5,  5,  5] },
  { tempF: [72, 70, 69, 73, 78, 81, 80, 76], windMph: [16, 18, 21, 25, 29, 27, 23, 21], windDirDeg: 180, skyCoverPct: 55, precipPct: [ 5, 10, 10, 10, 15, 20, 25, 30] },
  { tempF: [73, 72, 71, 73, 74, 66, 63, 60], windMph: [17, 14, 12, 15, 24, 26, 21, 20], windDirDeg: 300, skyCoverPct: 95, precipPct: [35, 45, 65, 80, 95, 85, 60, 30] },
  { tempF: [57, 54, 52, 59, 69, 76, 74, 65], windMph: [20, 21, 23, 22, 17, 10,  6,  4], windDirDeg: 350, skyCoverPct: 45, precipPct: [20, 15, 10,  5,  0,  0,  0,  0] },
  { tempF: [59, 56, 55, 65, 75, 80, 78, 70], windMph: [ 3,  2,  2,  4,  6,  7,  6,  4], windDirDeg:  90, skyCoverPct:  5, precipPct: [ 0,  0,  0,  0,  0,  0,  0,  0] },
  { tempF: [65, 63, 62, 70, 78, 82, 80, 73], windMph: [ 4,  5,  6, 10, 17, 22, 21, 13], windDirDeg: 150, skyCoverPct: 75, precipPct: [ 0,  5,  5, 10, 20, 35, 30, 10] },
] as const;

function getPatternHour(startedAtMs: number, timeMs: number) {
  const time = DateTime.fromMillis(timeMs, { zone: LAKE.timeZone });
  const firstDay = DateTime.fromMillis(startedAtMs, { zone: LAKE.timeZone }).startOf("day");
  const dayIndex = Math.floor(time.diff(firstDay, "days").days);
  const getDay = (index: number) =>
    WEEKLY_PATTERN.at(index % WEEKLY_PATTERN.length) ?? WEEKLY_PATTERN[0];
  const day = getDay(dayIndex);
  const position = time.hour / KEYFRAME_INTERVAL_HOURS;

  function interpolateKeyframes(field: "tempF" | "windMph" | "precipPct") {
    const keyframes = [...day[field], getDay(dayIndex + 1)[field][0]];
    const [start = 0, end = 0] = keyframes.slice(Math.floor(position));
    return start + (end - start) * (position % 1);
  }

  const precipPct = interpolateKeyframes("precipPct");
  return {
    ...day,
    tempF: interpolateKeyframes("tempF"),
    windMph: interpolateKeyframes("windMph"),
    precipPct,
    thunderPct: Math.max(0, precipPct - 20),
  };
}

/** The weekly pattern, offset so that it starts at the scenario's weather. */
export function getSampleForecastHour({ scenario, startedAtMs }: StubState, timeMs: number) {
  const firstHourMs = floorTime(startedAtMs, HOUR_MS);
  const firstPatternHour = getPatternHour(startedAtMs, firstHourMs);
  const patternHour = getPatternHour(startedAtMs, timeMs);
  const elapsedHours = Math.max(0, timeMs - firstHourMs) / HOUR_MS;
  const scenarioWeight = 1 - Math.min(elapsedHours / BLEND_HOUR_COUNT, 1) ** 2;

  function blendField(field: "tempF" | "windMph" | "precipPct" | "thunderPct") {
    const offset = (scenario.weather[field] ?? firstPatternHour[field]) - firstPatternHour[field];
    return patternHour[field] + offset * scenarioWeight;
  }

  const clampPercent = (percent: number) => Math.min(100, Math.max(0, percent));
  const windMph = Math.max(0, blendField("windMph"));
  const precipPct = clampPercent(blendField("precipPct"));
  return {
    tempF: blendField("tempF"),
    windMph,
    gustMph: windMph * 1.3,
    windDirDeg: scenarioWeight > 0 ? scenario.weather.windDirDeg : patternHour.windDirDeg,
    precipPct,
    thunderPct: clampPercent(blendField("thunderPct")),
    skyCoverPct: Math.max(patternHour.skyCoverPct, precipPct),
  };
}
