import { classifyForecastSky } from "@/conditions/sky";
import { isAlertInEffect } from "@/conditions/weatherAlerts";
import { listForecastHours, type Outlook } from "@/outlook/outlook";
import type { Assessment, Weather } from "@/scoring/assessment";
import { getLakeDayStartMs } from "@/time/lakeTime";
import { HOUR_MS } from "@/time/units";

/** A forecast that ends before 2 PM has not reached the day's high. */
const HIGH_TO_MIDNIGHT_MS = 10 * HOUR_MS;

export type ValueRange = { min: number; max: number };
export type DaySummary = ReturnType<typeof summarizeDay>;

/** Null when every value is missing. */
export function getValueRange(values: (number | null)[]): ValueRange | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : { min: Math.min(...numbers), max: Math.max(...numbers) };
}

export function getWeatherRange(hours: Assessment[], field: keyof Weather): ValueRange | null {
  return getValueRange(hours.map(({ weather }) => weather[field]));
}

/** "4–9", or "5" when both ends are equal. */
export function formatValueRange({ min, max }: ValueRange): string {
  return min === max ? String(min) : `${min}–${max}`;
}

function computeMean(values: number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;
}

/** The weather in the forecast hours that remain of a calendar day at the lake. */
export function summarizeDay(outlook: Outlook, dayIndex: number) {
  const startMs = getLakeDayStartMs(dayIndex);
  const endMs = getLakeDayStartMs(dayIndex + 1);
  const hours = listForecastHours(outlook, startMs, endMs);
  const daylightHours = hours.filter(({ isNight }) => !isNight);
  const { observation } = outlook;
  const isObservedDay = observation !== null && observation.timeMs >= startMs;
  const tempF = getWeatherRange(isObservedDay ? [observation, ...hours] : hours, "tempF");
  const hasAfternoon = hours.some(({ timeMs }) => timeMs >= endMs - HIGH_TO_MIDNIGHT_MS);
  return {
    highF: tempF && hasAfternoon ? tempF.max : null,
    lowF: tempF?.min ?? null,
    precipPct: getWeatherRange(hours, "precipPct")?.max ?? null,
    thunderPct: getWeatherRange(hours, "thunderPct")?.max ?? null,
    sky: classifyForecastSky({
      skyCoverPct: computeMean(daylightHours.flatMap(({ skyCoverPct }) => skyCoverPct ?? [])),
      precipPct: getWeatherRange(daylightHours, "precipPct")?.max ?? null,
      thunderPct: getWeatherRange(daylightHours, "thunderPct")?.max ?? null,
      tempF: tempF?.max ?? null,
    }),
    hours,
    alerts: outlook.weatherAlerts.filter((alert) => isAlertInEffect(alert, startMs, endMs)),
  };
}
