import { getTimes } from "suncalc";
import { LAKE } from "@/lake";
import { STANDARD_OFFSET_MS } from "@/time/lakeTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/time/units";

const LOCAL_NOON_UTC_MS = 12 * HOUR_MS + STANDARD_OFFSET_MS;
const TWILIGHT_MS = 75 * MINUTE_MS;

type SunTimes = { sunriseMs: number; sunsetMs: number };
export type SunEvent = { name: "sunrise" | "sunset"; timeMs: number };

const sunTimesByDayIndex = new Map<number, SunTimes>();

function roundToMinute(date: Date | null): number {
  return Math.round(Number(date) / MINUTE_MS) * MINUTE_MS;
}

/** Times are whole minutes, so that a score changes at the minute that the app displays. */
export function getSunTimes(dayIndex: number): SunTimes {
  let sunTimes = sunTimesByDayIndex.get(dayIndex);
  if (!sunTimes) {
    const noon = new Date(dayIndex * DAY_MS + LOCAL_NOON_UTC_MS);
    const { sunrise, sunset } = getTimes(noon, LAKE.dam.latitude, LAKE.dam.longitude);
    sunTimes = { sunriseMs: roundToMinute(sunrise), sunsetMs: roundToMinute(sunset) };
    sunTimesByDayIndex.set(dayIndex, sunTimes);
  }
  return sunTimes;
}

/** The day of the next sunset: today until the sun sets, then tomorrow. */
export function getDaylightDayIndex(timeMs: number): number {
  // Standard midnight is always dark, so a fixed offset suffices and avoids a slow Intl call.
  const dayIndex = Math.floor((timeMs - STANDARD_OFFSET_MS) / DAY_MS);
  return timeMs < getSunTimes(dayIndex).sunsetMs ? dayIndex : dayIndex + 1;
}

export function getNextSunEvent(timeMs: number): SunEvent {
  const { sunriseMs, sunsetMs } = getSunTimes(getDaylightDayIndex(timeMs));
  return timeMs < sunriseMs
    ? { name: "sunrise", timeMs: sunriseMs }
    : { name: "sunset", timeMs: sunsetMs };
}

export function isNightAt(timeMs: number): boolean {
  return getNextSunEvent(timeMs).name === "sunrise";
}

export function isTwilightAt(timeMs: number): boolean {
  return isNightAt(timeMs) && !(isNightAt(timeMs - TWILIGHT_MS) && isNightAt(timeMs + TWILIGHT_MS));
}
