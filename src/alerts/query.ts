import { queryOptions, type QueryClient } from "@tanstack/react-query";
import { listAlertRules, type AlertRule } from "@/api/generated";
import { zAlertRuleList } from "@/api/generated/zod.gen";
import { createQueryPersister } from "@/api/queryPersister";
import { loadAnonId } from "@/device/anonId";

const persister = createQueryPersister(zAlertRuleList);

export const alertRulesQueryOptions = queryOptions({
  queryKey: ["alertRules"],
  queryFn: async () => (await listAlertRules({ auth: loadAnonId })).data,
  persister: persister.persisterFn,
  // The server changes lastFiredAt whenever it sends a notification.
  staleTime: 0,
});

/** Applies a change that the server has confirmed to the cached list and to its stored copy. */
export async function updateCachedRules(
  queryClient: QueryClient,
  getNextRules: (rules: AlertRule[]) => AlertRule[],
): Promise<void> {
  const { queryKey } = alertRulesQueryOptions;
  // A response that is still in flight may predate the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (rules) => rules && getNextRules(rules));
  await persister.persistQueryByKey(queryKey, queryClient).catch(console.warn);
}
