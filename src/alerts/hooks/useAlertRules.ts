import { useMutation, useMutationState, useQuery, useQueryClient } from "@tanstack/react-query";
import { alertRulesQueryOptions, updateCachedRules } from "@/alerts/query";
import {
  applyPendingChange,
  applySavedRule,
  sendRuleChange,
  type RuleChange,
} from "@/alerts/ruleChanges";

const MUTATION_KEY = ["alertRuleChange"];

/**
 * `rules` is the confirmed list with every pending change applied. The cache never holds a pending
 * change, so one that fails rolls back without affecting the others.
 */
export function useAlertRules() {
  const query = useQuery(alertRulesQueryOptions);
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: "pending" },
    select: ({ state }) => state.variables as RuleChange,
  });
  return { query, rules: pendingChanges.reduce(applyPendingChange, query.data ?? []) };
}

/** `onError` receives every failure, while the mutation's `error` follows only the last change. */
export function useRuleMutation(onError?: (error: Error, change: RuleChange) => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Changes in one scope are sent in sequence, so the server ends with the user's last choice.
    scope: { id: "alertRules" },
    mutationFn: sendRuleChange,
    onSuccess: (savedRule, { id }) =>
      updateCachedRules(queryClient, (rules) => applySavedRule(rules, id, savedRule)),
    onError,
    // The server may have applied a change whose response was lost.
    onSettled: () => void queryClient.invalidateQueries(alertRulesQueryOptions),
  });
}
