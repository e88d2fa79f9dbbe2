import type { Level } from "../conditions/level.ts";
import { LAKE, toHundredths } from "../lake.ts";
import type { AlertCondition } from "./schemas.ts";

function roundToTenths(hundredths: number): number {
  return 10 * Math.round(Math.abs(hundredths) / 10);
}

/** Formats the absolute value. */
function formatFeet(hundredths: number, decimalCount: 1 | 2): string {
  const rounded = decimalCount === 1 ? roundToTenths(hundredths) : Math.abs(hundredths);
  return `${(rounded / 100).toFixed(decimalCount)} ft`;
}

function describePoolDifference(levelHundredths: number, decimalCount: 1 | 2): string {
  const difference = levelHundredths - toHundredths(LAKE.poolFt);
  const distance = formatFeet(difference, decimalCount);
  if (parseFloat(distance) === 0) return "at pool";
  return `${distance} ${difference < 0 ? "below" : "above"} pool`;
}

/** The text for a condition that `level` meets. */
export function buildNotification(
  { kind, thresholdFt }: AlertCondition,
  level: Level,
): { title: string; body: string } {
  const threshold = toHundredths(thresholdFt);
  const current = toHundredths(level.levelFt);
  const describeLevel = (decimalCount: 1 | 2) =>
    `Now ${formatFeet(current, decimalCount)}, ${describePoolDifference(current, decimalCount)}.`;

  if (kind === "change24h") {
    const change = toHundredths(level.change24hFt ?? 0);
    return {
      title: `${LAKE.name} ${change < 0 ? "fell" : "rose"} ${formatFeet(change, 1)} in 24 hours`,
      body: describeLevel(1),
    };
  }

  const thresholdDecimalCount = threshold % 10 === 0 ? 1 : 2;
  return {
    title: `${LAKE.name} is ${kind} ${formatFeet(threshold, thresholdDecimalCount)}`,
    // With one decimal, a level of 592.98 would read "below 593.0 ft. Now 593.0 ft".
    body: describeLevel(roundToTenths(current) === threshold ? 2 : thresholdDecimalCount),
  };
}
