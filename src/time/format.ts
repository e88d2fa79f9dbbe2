import { LAKE } from "@/lake";
import { getLakeDayIndex } from "@/time/lakeTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/time/units";

/** Returns a function that formats epoch milliseconds in the lake's time zone. */
export function createTimeFormatter(options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat("en-US", { timeZone: LAKE.timeZone, ...options });
  // Some ICU versions put a narrow no-break space before AM and PM.
  return (timeMs: number) => formatter.format(timeMs).replace(/\s/g, " ");
}

/** "9:35 AM" */
export const formatClockTime = createTimeFormatter({ hour: "numeric", minute: "2-digit" });
/** "Saturday" */
export const formatWeekday = createTimeFormatter({ weekday: "long" });
/** "Sat" */
export const formatShortWeekday = createTimeFormatter({ weekday: "short" });
/** "May 12" */
export const formatMonthDay = createTimeFormatter({ month: "short", day: "numeric" });
/** "May 12, 2027" */
export const formatDate = createTimeFormatter({ month: "short", day: "numeric", year: "numeric" });

/** "9:35 AM" today, "Fri 6:00 PM" within six days, otherwise "May 12". */
export function formatTimestamp(timeMs: number, nowMs: number): string {
  const dayCount = Math.abs(getLakeDayIndex(timeMs) - getLakeDayIndex(nowMs));
  if (dayCount === 0) return formatClockTime(timeMs);
  if (dayCount <= 6) return `${formatShortWeekday(timeMs)} ${formatClockTime(timeMs)}`;
  return dayCount < 300 ? formatMonthDay(timeMs) : formatDate(timeMs);
}

function formatCount(count: number, unit: string): string {
  const wholeCount = Math.floor(count);
  return `${wholeCount} ${unit}${wholeCount === 1 ? "" : "s"}`;
}

/** "45 minutes", "5 hours", "3 days" */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return formatCount(durationMs / MINUTE_MS, "minute");
  if (durationMs < 2 * DAY_MS) return formatCount(durationMs / HOUR_MS, "hour");
  return formatCount(durationMs / DAY_MS, "day");
}
