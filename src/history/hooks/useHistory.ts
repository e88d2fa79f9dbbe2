import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import { getHistory, type HistoryRange } from "@/api/generated";
import { zHistory } from "@/api/generated/zod.gen";
import { createQueryPersister } from "@/api/queryPersister";
import { buildTimeline } from "@/history/timeline";
import { MINUTE_MS } from "@/time/units";

/** The server polls the gauges at the same interval. */
const POLL_INTERVAL_MS = 15 * MINUTE_MS;

const historyPersister = createQueryPersister(zHistory);

/** Loads `range` while the screen is focused. Each range is cached under its own key. */
export function useHistory(range: HistoryRange) {
  const query = useQuery({
    queryKey: ["history", range],
    queryFn: async () => (await getHistory({ query: { range } })).data,
    persister: historyPersister.persisterFn,
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
  const { data, dataUpdatedAt } = query;
  const timeline = useMemo(
    () => data && buildTimeline(data, range, dataUpdatedAt),
    [data, range, dataUpdatedAt],
  );
  return { query, timeline };
}
