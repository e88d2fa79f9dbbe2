import type { WidgetPublisher } from "@/services/widgets/types";
import type { WidgetTimeline } from "@/widgets/timeline";

/** Keeps the last published timeline in memory. */
export class FakeWidgetPublisher implements WidgetPublisher {
  timeline: WidgetTimeline | null = null;

  publish(timeline: WidgetTimeline): Promise<void> {
    this.timeline = timeline;
    return Promise.resolve();
  }
}
