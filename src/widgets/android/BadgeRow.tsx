import type { PropsWithChildren } from "react";
import { FlexWidget } from "react-native-android-widget";
import { WidgetText } from "@/widgets/android/WidgetText";

/** A row that ends in `badge`, unless that is empty. */
export function BadgeRow({
  badge,
  scale,
  children,
}: PropsWithChildren<{ badge: string; scale: number }>) {
  return (
    <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center" }}>
      <FlexWidget style={{ width: 0, flex: 1 }}>{children}</FlexWidget>
      {badge !== "" && (
        <FlexWidget
          style={{
            paddingHorizontal: 6 * scale,
            paddingVertical: scale,
            borderRadius: 9 * scale,
            backgroundColor: "#00000040",
          }}
        >
          <WidgetText text={badge} size={11 * scale} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
