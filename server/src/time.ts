export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A span of epoch milliseconds. */
export type TimeRange = { startMs: number; endMs: number };

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function floorTime(timeMs: number, stepMs: number): number {
  return Math.floor(timeMs / stepMs) * stepMs;
}
