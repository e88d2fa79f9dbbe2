import { LAKE } from "@/lake";
import { DAY_MS, HOUR_MS } from "@/time/units";

/** Central Standard Time is this far behind UTC. */
export const STANDARD_OFFSET_MS = 6 * HOUR_MS;

const hourFormatter = new Intl.DateTimeFormat("en-US", {
  timeZone: LAKE.timeZone,
  hour: "numeric",
  hour12: false,
});

/** The hour of the day at the lake, 0 to 23. */
export function getLakeHour(timeMs: number): number {
  // Some engines format midnight as 24.
  return Number.parseInt(hourFormatter.format(timeMs), 10) % 24;
}

/** The calendar date at the lake, as a count of days since 1970-01-01. */
export function getLakeDayIndex(timeMs: number): number {
  const utcHour = Math.floor(timeMs / HOUR_MS) % 24;
  // The lake is behind UTC, so a later hour there belongs to the previous date.
  return Math.floor(timeMs / DAY_MS) - (getLakeHour(timeMs) > utcHour ? 1 : 0);
}

/** Midnight at the lake. The next one is 23 or 25 hours later when the clocks change. */
export function getLakeDayStartMs(dayIndex: number): number {
  const standardMidnightMs = dayIndex * DAY_MS + STANDARD_OFFSET_MS;
  return standardMidnightMs - getLakeHour(standardMidnightMs) * HOUR_MS;
}

/** "2027-05-15" */
export function formatIsoDate(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}
