export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function floorTime(timeMs: number, stepMs: number): number {
  return Math.floor(timeMs / stepMs) * stepMs;
}

/** The times an hour apart from `startMs` until, but excluding, `endMs`. */
export function listHourlyTimes(startMs: number, endMs: number): number[] {
  const length = Math.ceil((endMs - startMs) / HOUR_MS);
  return Array.from({ length }, (_, hourIndex) => startMs + hourIndex * HOUR_MS);
}
