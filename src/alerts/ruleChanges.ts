import { onlineManager } from "@tanstack/react-query";
import { getProblem, isNoContentStatus } from "@/api/errors";
import {
  createAlertRule,
  deleteAlertRule,
  updateAlertRule,
  type AlertRule,
  type AlertRuleChanges,
  type NewAlertRule,
} from "@/api/generated";
import { zAlertRuleCount } from "@/api/generated/zod.gen";
import { loadAnonId } from "@/device/anonId";

export const MAX_RULE_COUNT = zAlertRuleCount.maxValue!;

export type RuleChange =
  | { type: "create"; id: string; values: Omit<NewAlertRule, "id"> }
  | { type: "update"; id: string; values: AlertRuleChanges }
  | { type: "delete"; id: string };

async function deleteRule(id: string): Promise<null> {
  try {
    await deleteAlertRule({ auth: loadAnonId, path: { id }, validateStatus: isNoContentStatus });
  } catch (error) {
    // After a 404 the rule is gone too, as when the response to an earlier attempt was lost.
    if (getProblem(error)?.status !== 404) throw error;
  }
  return null;
}

/** Resolves to the rule as the server stores it, or to null after a deletion. */
export async function sendRuleChange(change: RuleChange): Promise<AlertRule | null> {
  const { id } = change;
  switch (change.type) {
    case "create":
      return (await createAlertRule({ auth: loadAnonId, body: { id, ...change.values } })).data;
    case "update":
      return (await updateAlertRule({ auth: loadAnonId, path: { id }, body: change.values })).data;
    case "delete":
      return deleteRule(id);
  }
}

/** Replaces, appends or, when `savedRule` is null, removes the rule with this `id`. */
export function applySavedRule(rules: AlertRule[], id: string, savedRule: AlertRule | null) {
  if (savedRule === null) return rules.filter((rule) => rule.id !== id);
  if (!rules.some((rule) => rule.id === id)) return [...rules, savedRule];
  return rules.map((rule) => (rule.id === id ? savedRule : rule));
}

/** Predicts the result of an update or a deletion. A new rule is listed only once it is saved. */
export function applyPendingChange(rules: AlertRule[], change: RuleChange): AlertRule[] {
  return rules.flatMap((rule) => {
    if (rule.id !== change.id) return rule;
    return change.type === "delete" ? [] : { ...rule, ...change.values };
  });
}

export function describeChangeError(error: unknown): string {
  if (!onlineManager.isOnline()) return "You’re offline. Try again when you have a signal.";
  switch (getProblem(error)?.status) {
    case 404:
      return "This alert no longer exists. Add a new one instead.";
    case 409:
      return `You already have ${MAX_RULE_COUNT} alerts. Delete one to add another.`;
    case 429:
      return "That was a lot of changes at once. Try again in a minute.";
    default:
      return "Lake Day isn’t answering right now. Try again in a moment.";
  }
}
