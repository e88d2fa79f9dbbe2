import type { Series } from "../readings/reading.ts";
import { DAY_MS, floorTime, HOUR_MS, type TimeRange } from "../time.ts";
import { getTimeRange } from "./ranges.ts";

/** The part of a series that one fetch covers. Windows are aligned to the Unix epoch. */
export type BackfillWindow<S extends Series = Series> = TimeRange & { series: S };

export type BackfillAttempt = {
  series: Series;
  windowStartMs: number;
  status: "started" | "succeeded" | "failed";
  startedAtMs: number;
  /** After a failure, no window of the series is fetched before this time. Otherwise 0. */
  retryAtMs: number;
};

export type BackfillPlan<S extends Series> = {
  seriesList: S[];
  windowMs: number;
  maxFetchesPerHour: number;
};

const RECENT_WINDOW_AGE_MS = 30 * DAY_MS;
/** A window that has failed this often moves behind the others, so that it cannot block them. */
const FAILURES_PER_DEMOTION = 2;

/** The windows that cover five years, newest first. */
function listWindows<S extends Series>({ seriesList, windowMs }: BackfillPlan<S>, nowMs: number) {
  const oldestStartMs = floorTime(getTimeRange("5y", nowMs).startMs, windowMs);
  const windows: BackfillWindow<S>[] = [];
  for (let startMs = floorTime(nowMs, windowMs); startMs >= oldestStartMs; startMs -= windowMs) {
    const endMs = Math.min(startMs + windowMs, nowMs);
    windows.push(...seriesList.map((series) => ({ series, startMs, endMs })));
  }
  return windows;
}

/** The window to fetch now, given the unexpired `attempts`, or undefined when none is due. */
export function selectNextWindow<S extends Series>(
  plan: BackfillPlan<S>,
  attempts: BackfillAttempt[],
  nowMs: number,
): BackfillWindow<S> | undefined {
  const recentAttempts = attempts.filter(({ startedAtMs }) => startedAtMs > nowMs - HOUR_MS);
  if (recentAttempts.length >= plan.maxFetchesPerHour) return undefined;

  const candidates = listWindows(plan, nowMs).flatMap((window) => {
    const seriesAttempts = attempts.filter(({ series }) => series === window.series);
    if (seriesAttempts.some(({ retryAtMs }) => retryAtMs > nowMs)) return [];
    const statuses = seriesAttempts
      .filter(({ windowStartMs }) => windowStartMs === window.startMs)
      .map(({ status }) => status);
    if (statuses.includes("succeeded")) return [];
    return { window, demotionCount: Math.floor(statuses.length / FAILURES_PER_DEMOTION) };
  });
  return candidates.sort((a, b) => a.demotionCount - b.demotionCount)[0]?.window;
}

/** When to fetch a window again, which takes revised values and fills what the polls missed. */
export function getRefetchTimeMs(window: TimeRange, readingCount: number, nowMs: number): number {
  const isLikelyToChange = readingCount === 0 || nowMs - window.endMs < RECENT_WINDOW_AGE_MS;
  return nowMs + (isLikelyToChange ? DAY_MS : 30 * DAY_MS);
}
