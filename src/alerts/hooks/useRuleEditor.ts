import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router } from "expo-router";
import { useState } from "react";
import type { AlertCondition } from "@/alerts/condition";
import { useRuleMutation } from "@/alerts/hooks/useAlertRules";
import { describeChangeError } from "@/alerts/ruleChanges";
import { useNotificationPermission } from "@/device/hooks/useNotificationPermission";

/** Alert Edit's actions, which close the sheet on success. Without `ruleId`, it creates a rule. */
export function useRuleEditor(ruleId: string | undefined) {
  // Every attempt sends the same ID, so a retry after a lost response updates the stored rule.
  const [id] = useState(() => ruleId ?? randomUUID());
  const { mutate, variables, isPending, error } = useRuleMutation();
  const { requestPermission } = useNotificationPermission();

  function completeSave() {
    router.back();
    void notificationAsync(NotificationFeedbackType.Success);
    requestPermission().catch(console.warn);
  }

  function saveRule(condition: AlertCondition) {
    mutate(
      ruleId === undefined
        ? { type: "create", id, values: condition }
        : { type: "update", id, values: { ...condition, enabled: true } },
      { onSuccess: completeSave },
    );
  }

  function deleteRule() {
    mutate({ type: "delete", id }, { onSuccess: () => router.back() });
  }

  const action = variables?.type === "delete" ? "delete" : "save";
  return {
    saveRule,
    deleteRule,
    pendingAction: isPending ? action : null,
    errorMessage: error && `Couldn’t ${action}. ${describeChangeError(error)}`,
  };
}
