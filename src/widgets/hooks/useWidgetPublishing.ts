import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useConditions } from "@/conditions/hooks/useConditions";
import { conditionsQueryOptions } from "@/conditions/query";
import { useServices } from "@/services/context";
import { observeRefreshedConditions } from "@/widgets/sharedConditions";
import { buildWidgetTimeline } from "@/widgets/timeline";

/** Lets the screen draw new conditions before the timeline is computed. */
const PUBLISH_DELAY_MS = 250;

/** Keeps the widgets, the voice shortcut and the app's screens on the same conditions. */
export function useWidgetPublishing(): void {
  const { widgetPublisher } = useServices();
  const queryClient = useQueryClient();
  const { data: conditions, dataUpdatedAt } = useConditions();

  useEffect(() => {
    if (!conditions) return;
    // An exception that escapes a timer would terminate the app.
    async function publishTimeline() {
      await widgetPublisher.publish(buildWidgetTimeline(conditions, Date.now()));
    }
    const timeout = setTimeout(() => void publishTimeline().catch(console.warn), PUBLISH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [conditions, dataUpdatedAt, widgetPublisher]);

  // Without this, an app that resumes offline would show older conditions than its widget.
  useEffect(
    () =>
      observeRefreshedConditions((refreshedConditions) => {
        queryClient.setQueryData(conditionsQueryOptions.queryKey, refreshedConditions);
      }),
    [queryClient],
  );
}
