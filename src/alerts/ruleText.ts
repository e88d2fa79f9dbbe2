import { isConditionMet, type AlertCondition, type LatestLevel } from "@/alerts/condition";
import { formatThreshold } from "@/alerts/threshold";
import type { AlertRule } from "@/api/generated";
import { formatFeet } from "@/format";
import { subtractFeet } from "@/lake";
import { formatTimestamp } from "@/time/format";
import { HOUR_MS } from "@/time/units";

/** The server's minimum interval between two notifications of one rule. */
const MIN_NOTIFICATION_INTERVAL_MS = 12 * HOUR_MS;

/** "Below 590.0 ft" */
export function formatRuleTitle({ kind, thresholdFt }: AlertCondition): string {
  const threshold = `${formatThreshold(thresholdFt)} ft`;
  if (kind === "change24h") return `Changes ${threshold} in 24 hours`;
  return `${kind === "above" ? "Above" : "Below"} ${threshold}`;
}

/** "The lake is at 592.0 ft" */
export function describeLatestLevel({ levelFt, isStale }: LatestLevel): string {
  return `The lake ${isStale ? "was last" : "is"} at ${formatFeet(levelFt)} ft`;
}

/** "2.0 ft" from a current level to a level threshold. Null when unknown or rounded to zero. */
function formatDistance({ kind, thresholdFt }: AlertCondition, level: LatestLevel | null) {
  if (kind === "change24h" || level === null || level.isStale) return null;
  const distance = formatFeet(Math.abs(subtractFeet(thresholdFt, level.levelFt)));
  return distance === "0.0" ? null : `${distance} ft`;
}

/** The line below a rule's title in the list. */
export function describeRuleStatus(rule: AlertRule, level: LatestLevel | null, nowMs: number) {
  if (!rule.enabled) return "Off";
  if (rule.lastFiredAt !== null) {
    return `Last sent ${formatTimestamp(Date.parse(rule.lastFiredAt), nowMs)}`;
  }
  if (isConditionMet(rule, level)) return "Reached now";
  const distance = formatDistance(rule, level);
  return distance === null ? "On" : `${distance} to go`;
}

/** What will happen once a rule is saved with this condition. */
export function describeSaveOutcome(
  rule: AlertCondition & Pick<AlertRule, "lastFiredAt">,
  level: LatestLevel | null,
  nowMs: number,
): string {
  const { kind, lastFiredAt } = rule;
  const threshold = `${formatThreshold(rule.thresholdFt)} ft`;

  if (isConditionMet(rule, level)) {
    const state = kind === "change24h" ? "has already moved" : `is already ${kind}`;
    const earliestMs = lastFiredAt ? Date.parse(lastFiredAt) + MIN_NOTIFICATION_INTERVAL_MS : nowMs;
    const consequence =
      earliestMs > nowMs
        ? `but this alert can’t repeat before ${formatTimestamp(earliestMs, nowMs)}`
        : "so you’ll be notified at the next check";
    return `The lake ${state} ${threshold}, ${consequence}.`;
  }

  const prefix = "You’ll get one notification if the lake";
  if (kind === "change24h") return `${prefix} rises or drops ${threshold} in 24 hours.`;
  const distance = formatDistance(rule, level);
  const extent = distance === null ? `${kind} ${threshold}` : `another ${distance}`;
  return `${prefix} ${kind === "above" ? "rises" : "drops"} ${extent}.`;
}
