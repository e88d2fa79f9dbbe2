import { getOutlook } from "@/outlook/outlook";
import { assessPresent } from "@/scoring/assessment";
import { buildConditions, buildForecastHour, NOW } from "../support/conditions";

const HOUR_MS = 3_600_000;

const lakeClock = new Intl.DateTimeFormat("en-US", {
  timeZone: "America/Chicago",
  weekday: "short",
  hour: "numeric",
  hourCycle: "h23",
});

/** Overall 83. Fishing 88, skiing 76, boating 100, kayaking 68. */
export const BREEZY = { windMph: 18, waveFt: 0.8424 };
/** Overall 32. */
export const WINDY = { windMph: 25, waveFt: 1.625 };

/** Calm until 1 PM on Saturday, then windy until midnight. */
export const getFrontWeather = (hour, weekday) => weekday === "Sat" && hour >= 13 && WINDY;

/**
 * Conditions values fetched at `time`, with a 168-hour forecast that scores 100 by day.
 * `getWeather(hour, weekday)` overrides the values of an hour on the lake's clock.
 */
export function buildForecastValues(getWeather = () => ({}), { time = NOW, ...values } = {}) {
  const firstHourMs = Math.floor(Date.parse(time) / HOUR_MS) * HOUR_MS;
  const hourlyForecast = Array.from({ length: 168 }, (_, hourIndex) => {
    const start = new Date(firstHourMs + hourIndex * HOUR_MS);
    const [weekday, hour] = lakeClock.format(start).split(/,? /);
    return buildForecastHour(start.toISOString(), getWeather(Number(hour), weekday) || {});
  });
  return { fetchedAt: time, hourlyForecast, ...values };
}

/** The outlook of `buildForecastValues` as seen at `viewTime`, which defaults to the fetch time. */
export function buildOutlook(getWeather, { time = NOW, viewTime = time, ...values } = {}) {
  const conditions = buildConditions(buildForecastValues(getWeather, { time, ...values }));
  return getOutlook(conditions, assessPresent(conditions, Date.parse(viewTime)));
}

export const getDayIndex = (isoDate) => Date.parse(isoDate) / (24 * HOUR_MS);
