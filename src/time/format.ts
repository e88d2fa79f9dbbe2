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
/** "Wednesday, May 12" */
export const formatWeekdayDate = createTimeFormatter({
  weekday: "long",
  month: "short",
  day: "numeric",
});
/** "May 12, 2027" */
export const formatDate = createTimeFormatter({ month: "short", day: "numeric", year: "numeric" });

/** "1 PM" on the hour, otherwise "1:30 PM". */
export function formatHour(timeMs: number): string {
  return formatClockTime(timeMs).replace(":00", "");
}

/** "5–8 PM", "7 AM–2 PM". Both times must be on one day. */
export function formatHourRange(startMs: number, endMs: number): string {
  const start = formatHour(startMs);
  const end = formatHour(endMs);
  const endPeriod = end.slice(end.indexOf(" "));
  return `${start.replace(endPeriod, "")}–${end}`;
}

/** Keeps each time in `text` on one line with its AM or PM. */
export function preventTimeWrapping(text: string): string {
  return text.replace(/ (?=[AP]M\b)/g, "\u00A0");
}

/** "today", "tomorrow", otherwise "Wednesday". */
export function formatRelativeDay(timeMs: number, nowMs: number): string {
  const dayCount = getLakeDayIndex(timeMs) - getLakeDayIndex(nowMs);
  return ["today", "tomorrow"][dayCount] ?? formatWeekday(timeMs);
}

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
