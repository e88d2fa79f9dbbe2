import { DateTime, type DurationLike } from "luxon";
import { LAKE } from "../lake.ts";
import type { TimeRange } from "../time.ts";
import type { HistoryRange } from "./schemas.ts";

export const RANGES: Record<HistoryRange, { step: "hour" | "day"; duration: DurationLike }> = {
  "7d": { step: "hour", duration: { hours: 7 * 24 } },
  "30d": { step: "hour", duration: { hours: 30 * 24 } },
  "1y": { step: "day", duration: { years: 1 } },
  "5y": { step: "day", duration: { years: 5 } },
};

export function toLakeTime(timeMs: number): DateTime {
  return DateTime.fromMillis(timeMs, { zone: LAKE.timeZone });
}

/** The timestamps of the first and the last point that `range` can hold. */
export function getTimeRange(range: HistoryRange, nowMs: number): TimeRange {
  const { step, duration } = RANGES[range];
  const end = toLakeTime(nowMs).startOf(step);
  return { startMs: end.minus(duration).toMillis(), endMs: end.toMillis() };
}
