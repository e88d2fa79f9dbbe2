import type { AlertRule, Conditions } from "@/api/generated";
import { isStale } from "@/conditions/freshness";
import { subtractFeet } from "@/lake";

export type AlertCondition = Pick<AlertRule, "kind" | "thresholdFt">;

export type LatestLevel = { levelFt: number; change24hFt: number | null; isStale: boolean };

export function getLatestLevel(conditions: Conditions, nowMs: number): LatestLevel | null {
  const { levelFt, levelChange24hFt, observedAt } = conditions;
  if (levelFt === null) return null;
  return { levelFt, change24hFt: levelChange24hFt, isStale: isStale(observedAt.levelFt, nowMs) };
}

/** Predicts the server's next check, for display. A missing or stale level meets no condition. */
export function isConditionMet({ kind, thresholdFt }: AlertCondition, level: LatestLevel | null) {
  if (level === null || level.isStale) return false;
  const { levelFt, change24hFt } = level;
  switch (kind) {
    case "above":
      return subtractFeet(levelFt, thresholdFt) > 0;
    case "below":
      return subtractFeet(levelFt, thresholdFt) < 0;
    case "change24h":
      return change24hFt !== null && subtractFeet(Math.abs(change24hFt), thresholdFt) >= 0;
  }
}
