import type { HistoryRange } from "@/api/generated";
import { DAY_MS, HOUR_MS } from "@/time/units";

/** `stepMs` is the interval between the server's points. */
export const RANGES: Record<HistoryRange, { label: string; stepMs: number; stepCount: number }> = {
  "7d": { label: "7 days", stepMs: HOUR_MS, stepCount: 7 * 24 },
  "30d": { label: "30 days", stepMs: HOUR_MS, stepCount: 30 * 24 },
  "1y": { label: "1 year", stepMs: DAY_MS, stepCount: 365 },
  "5y": { label: "5 years", stepMs: DAY_MS, stepCount: 1826 },
};

export function isHourlyRange(range: HistoryRange): boolean {
  return RANGES[range].stepMs === HOUR_MS;
}
