import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useNotificationPermission } from "@/device/hooks/useNotificationPermission";
import { registeredTokenStore, sendDeviceRegistration } from "@/device/registration";
import { useServices } from "@/services/context";
import { usePersistedStore } from "@/storage/persistedStore";
import { DAY_MS, MINUTE_MS } from "@/time/units";

const QUERY_KEY = ["deviceRegistration"];
const RETRY_INTERVAL_MS = MINUTE_MS;

function useRegistrationQueryOptions() {
  const { pushGateway } = useServices();
  const { permission } = useNotificationPermission();
  return queryOptions({
    queryKey: [...QUERY_KEY, permission],
    queryFn: ({ signal }) => sendDeviceRegistration(pushGateway, signal),
    enabled: permission !== undefined,
    staleTime: DAY_MS,
    // A return to an earlier permission must register again, not reuse that result.
    gcTime: 0,
  });
}

/** Registers at launch and after a change of token or permission, and retries a failure. */
export function useDeviceRegistration(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  useQuery({
    ...useRegistrationQueryOptions(),
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
  useEffect(
    () => pushGateway.observeToken(() => void queryClient.resetQueries({ queryKey: QUERY_KEY })),
    [pushGateway, queryClient],
  );
}

/** Whether registration has been attempted and the server still lacks this phone's token. */
export function useIsPushTokenMissing(): boolean {
  const { isFetched } = useQuery(useRegistrationQueryOptions());
  const { value, isLoaded } = usePersistedStore(registeredTokenStore);
  return isFetched && isLoaded && value.pushToken === null;
}
