import { addEventListener } from "expo-linking";
import { useEffect, useState } from "react";
import { refreshStoredConditions } from "@/widgets/sharedConditions";

/** On a weak signal, the reply uses the cache after this long. */
const REFRESH_TIMEOUT_MS = 3000;

/** Refreshes the conditions each time the question is asked. Returns true until that settles. */
export function useVoiceRefresh(): boolean {
  const [isRefreshing, setIsRefreshing] = useState(true);

  useEffect(() => {
    if (!isRefreshing) return;
    const finishRefresh = () => setIsRefreshing(false);
    const timeout = setTimeout(finishRefresh, REFRESH_TIMEOUT_MS);
    refreshStoredConditions().then(finishRefresh, finishRefresh);
    return () => clearTimeout(timeout);
  }, [isRefreshing]);

  // The shortcut's deep link does not remount a sheet that is still open.
  useEffect(() => {
    const subscription = addEventListener("url", () => setIsRefreshing(true));
    return () => subscription.remove();
  }, []);

  return isRefreshing;
}
