import type { Conditions } from "@/api/generated";
import { findSourceStatus, formatObservedAt, isStale } from "@/conditions/freshness";
import { describeLevelChange } from "@/conditions/level";
import { formatFeet } from "@/format";
import { LAKE, subtractFeet } from "@/lake";
import { formatMonthDay, formatWeekday } from "@/time/format";
import { getLakeDayIndex } from "@/time/lakeTime";
import { HOUR_MS } from "@/time/units";

export function hasDamValues({ inflowCfs, outflowCfs, storagePct }: Conditions): boolean {
  return inflowCfs !== null || outflowCfs !== null || storagePct !== null;
}

export function isDamDataAvailable(conditions: Conditions): boolean {
  return findSourceStatus(conditions, "usace")?.status !== "error" && hasDamValues(conditions);
}

/** The trend is the measured change. Net flow compares different days, so it can disagree. */
export function describeLakeTrend(conditions: Conditions, nowMs: number): string | undefined {
  const { levelFt, levelChange24hFt, observedAt } = conditions;
  if (levelFt === null) return undefined;
  if (levelChange24hFt === null || isStale(observedAt.levelFt, nowMs)) {
    return `Lake level ${formatFeet(levelFt)} ft as of ${formatObservedAt(observedAt.levelFt, nowMs)}`;
  }
  const preposition = levelChange24hFt === 0 ? "over" : "in";
  return `The lake is ${describeLevelChange(levelChange24hFt)} ${preposition} 24 hours`;
}

/** Inflow is stamped at the midnight that ends the day it averages. */
export function describeInflowDay(observedAt: string | null, nowMs: number): string | undefined {
  if (observedAt === null) return undefined;
  const middayMs = Date.parse(observedAt) - 12 * HOUR_MS;
  const ageDays = getLakeDayIndex(nowMs) - getLakeDayIndex(middayMs);
  if (ageDays === 1) return "Yesterday’s average";
  return ageDays <= 6
    ? `${formatWeekday(middayMs)}’s average`
    : `${formatMonthDay(middayMs)} average`;
}

/** Returns null at or below pool, where the spillway is of no interest. */
export function describeSpillwayDistance(levelFt: number): string | null {
  if (subtractFeet(levelFt, LAKE.poolFt) <= 0) return null;
  const distanceFt = subtractFeet(LAKE.spillwayFt, levelFt);
  return `${formatFeet(Math.abs(distanceFt))} ft ${distanceFt < 0 ? "over" : "below"} the spillway`;
}
