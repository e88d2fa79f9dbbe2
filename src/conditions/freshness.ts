import type { Conditions, SourceStatus } from "@/api/generated";
import { formatTimestamp } from "@/time/format";
import { HOUR_MS, MINUTE_MS } from "@/time/units";

export const STALE_AFTER_MS = 2 * HOUR_MS;
export const WARNING_CHECK_OVERDUE_MS = 30 * MINUTE_MS;

export function isStale(observedAt: string | null, nowMs: number): boolean {
  return observedAt !== null && nowMs - Date.parse(observedAt) > STALE_AFTER_MS;
}

/** The observation times of the level and the wind, which decide how current Today is. */
function listReadingTimes({ observedAt }: Conditions): string[] {
  return [observedAt.levelFt, observedAt.windMph].filter((time) => time !== null);
}

export function findOldestStaleTimeMs(times: (string | null)[], nowMs: number): number | null {
  const staleTimes = times.filter((time) => time !== null).filter((time) => isStale(time, nowMs));
  return staleTimes.length > 0 ? Math.min(...staleTimes.map(Date.parse)) : null;
}

/** The time of the oldest stale reading, or null when neither the level nor the wind is stale. */
export function getStaleReadingTimeMs(conditions: Conditions, nowMs: number): number | null {
  return findOldestStaleTimeMs(listReadingTimes(conditions), nowMs);
}

export function getLatestReadingTimeMs(conditions: Conditions): number | null {
  const times = listReadingTimes(conditions);
  return times.length > 0 ? Math.max(...times.map(Date.parse)) : null;
}

export function formatObservedAt(observedAt: string | null, nowMs: number): string | undefined {
  return observedAt === null ? undefined : formatTimestamp(Date.parse(observedAt), nowMs);
}

export function findSourceStatus(conditions: Conditions, source: SourceStatus["source"]) {
  return conditions.sourceStatuses.find((status) => status.source === source);
}

/** A notice that warnings may be missing, or null while the last NWS alerts check is recent. */
export function describeOverdueWarningCheck(conditions: Conditions, nowMs: number): string | null {
  const checkedAt = findSourceStatus(conditions, "nwsAlerts")?.lastSuccessAt;
  if (!checkedAt) return "Warnings haven’t been checked yet";
  const checkedAtMs = Date.parse(checkedAt);
  if (nowMs - checkedAtMs <= WARNING_CHECK_OVERDUE_MS) return null;
  const timestamp = formatTimestamp(checkedAtMs, nowMs);
  const isClockTime = /^\d/.test(timestamp);
  return `Warnings last checked ${isClockTime ? "at " : ""}${timestamp}`;
}
