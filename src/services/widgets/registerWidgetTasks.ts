import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { registerWidgetTaskHandler } from "react-native-android-widget";
import type { Conditions } from "@/api/generated";
import type { WidgetPublisher } from "@/services/widgets/types";
import { readStoredConditions, refreshStoredConditions } from "@/widgets/sharedConditions";
import { buildWidgetTimeline } from "@/widgets/timeline";

const TASK_NAME = "refresh-widgets";
const TASK_INTERVAL_MINUTES = 30;

/** Call at the top level of the entry point, because a headless launch mounts no component. */
export function registerWidgetTasks(publisher: WidgetPublisher): void {
  function publishConditions(conditions: Conditions | undefined) {
    return publisher.publish(buildWidgetTimeline(conditions, Date.now()));
  }

  defineTask(TASK_NAME, async () => {
    const conditions = await refreshStoredConditions().catch(() => undefined);
    await publishConditions(conditions ?? (await readStoredConditions()));
    return conditions ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES }).catch(console.warn);

  // Only Android calls this handler. It draws before the request, which can take 10 seconds.
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction === "WIDGET_DELETED") return;
    await publishConditions(await readStoredConditions());
    if (widgetAction === "WIDGET_RESIZED") return;
    await refreshStoredConditions().then(publishConditions, () => undefined);
  });
}
