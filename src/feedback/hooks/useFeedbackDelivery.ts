import { useQuery, type QueryClient } from "@tanstack/react-query";
import { deliverQueuedFeedback } from "@/feedback/queue";
import { MINUTE_MS } from "@/time/units";

export const DELIVERY_QUERY_KEY = ["feedbackDelivery"];
/** The server's rate limit resets within the same interval. */
const RETRY_INTERVAL_MS = MINUTE_MS;

/** Sends the queue at launch, on reconnect, on return to the app, and until it is empty. */
export function useFeedbackDelivery(): void {
  useQuery({
    queryKey: DELIVERY_QUERY_KEY,
    queryFn: ({ signal }) => deliverQueuedFeedback(signal),
    refetchOnWindowFocus: "always",
    refetchInterval: ({ state: { data: queuedCount } }) => queuedCount !== 0 && RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

/** Replaces any delivery in progress, which has not read the newest item. */
export function restartFeedbackDelivery(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: DELIVERY_QUERY_KEY });
}
