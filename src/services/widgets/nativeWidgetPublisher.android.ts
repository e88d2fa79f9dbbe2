import { createURL } from "expo-linking";
import { requestWidgetUpdate } from "react-native-android-widget";
import type { WidgetPublisher } from "@/services/widgets/types";
import { renderAndroidWidget } from "@/widgets/android/renderAndroidWidget";

/** The names of the receivers in app.config.ts. */
const WIDGET_NAMES = ["LakeDaySmall", "LakeDayMedium"];

/** Android widgets have no timeline. Each periodic update publishes again. */
export const nativeWidgetPublisher: WidgetPublisher = {
  async publish([{ content }]) {
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (size) => renderAndroidWidget(content, size, createURL("/")),
      });
    }
  },
};
