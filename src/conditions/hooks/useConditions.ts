import { useQuery } from "@tanstack/react-query";
import type { Conditions } from "@/api/generated";
import { conditionsQueryOptions } from "@/conditions/query";
import { MINUTE_MS } from "@/time/units";

/** The server checks for NWS warnings at the same interval. */
const POLL_INTERVAL_MS = 2 * MINUTE_MS;
const PENDING_SOURCE_POLL_INTERVAL_MS = 5000;

function getPollIntervalMs(conditions: Conditions | undefined): number {
  const isSourcePending = conditions?.sourceStatuses.some(({ status }) => status === "pending");
  return isSourcePending ? PENDING_SOURCE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

export function useConditions() {
  return useQuery(conditionsQueryOptions);
}

/** Refreshes the conditions while the app is in the foreground. The root layout calls it once. */
export function useConditionsPolling(): void {
  useQuery({
    ...conditionsQueryOptions,
    refetchInterval: (query) => getPollIntervalMs(query.state.data),
    notifyOnChangeProps: [],
  });
}
