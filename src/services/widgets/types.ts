import type { WidgetTimeline } from "@/widgets/timeline";

export type WidgetPublisher = {
  /** Replaces what the home screen widgets show and what the voice shortcut says. */
  publish: (timeline: WidgetTimeline) => Promise<void>;
};
