import { useState } from "react";

/** RefreshControl props whose spinner follows the user's pull and not background refreshes. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
