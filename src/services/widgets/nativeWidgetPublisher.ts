import { setEntityCatalogAsync } from "expo-app-intents";
import { createURL } from "expo-linking";
import type { WidgetPublisher } from "@/services/widgets/types";
import { buildDialStrokes } from "@/widgets/dial";
import { lakeDayWidget } from "@/widgets/ios/lakeDayWidget";

/** app-intents/CheckLakeDayIntent.swift reads this catalog. */
const REPLY_CATALOG_KIND = "spokenReply";

/** The iOS publisher. WidgetKit and Siri select the current entry without starting the app's JS. */
export const nativeWidgetPublisher: WidgetPublisher = {
  async publish(timeline) {
    const url = createURL("/");
    lakeDayWidget.updateTimeline(
      timeline.map(({ startMs, content }) => ({
        date: new Date(startMs),
        props: { content, url, dialStrokes: buildDialStrokes(content) },
      })),
    );
    await setEntityCatalogAsync(
      REPLY_CATALOG_KIND,
      timeline.map(({ startMs, spokenReply }) => ({
        id: String(startMs),
        title: spokenReply,
        metadata: { startMs: String(startMs) },
      })),
    );
  },
};
