import type { Level } from "../conditions/level.ts";
import { toHundredths } from "../lake.ts";
import { HOUR_MS } from "../time.ts";
import type { AlertCondition, AlertRule } from "./schemas.ts";

const MAX_LEVEL_AGE_MS = 2 * HOUR_MS;
const MIN_FIRING_INTERVAL_MS = 12 * HOUR_MS;
const HYSTERESIS_HUNDREDTHS = 25;

/** A met condition fires a rule and a cleared one re-arms it. In between, it keeps its state. */
export function evaluateCondition(
  { kind, thresholdFt }: AlertCondition,
  level: Level,
  nowMs: number,
): { isMet: boolean; isCleared: boolean } {
  const unknown = { isMet: false, isCleared: false };
  if (nowMs - level.observedAtMs > MAX_LEVEL_AGE_MS) return unknown;
  const threshold = toHundredths(thresholdFt);

  if (kind === "change24h") {
    if (level.change24hFt === null) return unknown;
    const change = Math.abs(toHundredths(level.change24hFt));
    // The lower bound lets a threshold that is smaller than the hysteresis re-arm too.
    const clearedChange = Math.max(threshold - HYSTERESIS_HUNDREDTHS, threshold / 2);
    return { isMet: change >= threshold, isCleared: change <= clearedChange };
  }

  const difference = toHundredths(level.levelFt) - threshold;
  const excess = kind === "above" ? difference : -difference;
  return { isMet: excess > 0, isCleared: excess <= -HYSTERESIS_HUNDREDTHS };
}

export function shouldFire(rule: AlertRule, level: Level, nowMs: number): boolean {
  if (!rule.armed || !evaluateCondition(rule, level, nowMs).isMet) return false;
  return !rule.lastFiredAt || nowMs - Date.parse(rule.lastFiredAt) >= MIN_FIRING_INTERVAL_MS;
}
