import { FlexWidget, type HexColor } from "react-native-android-widget";
import { RADIUS } from "@/ui/theme";
import { MediumLayout, MessageLayout, SmallLayout } from "@/widgets/android/layouts";
import type { WidgetContent } from "@/widgets/content";

/** Lengths are dp. */
type Size = { width: number; height: number };

const SMALL_SIZE: Size = { width: 158, height: 150 };
const MEDIUM_SIZE: Size = { width: 338, height: 150 };
const MIN_MEDIUM_WIDTH = 250;

/** Selects the layout by width, so that either widget can be resized into the other. */
export function renderAndroidWidget(content: WidgetContent, size: Size, url: string) {
  const isMedium = size.width >= MIN_MEDIUM_WIDTH;
  const referenceSize = isMedium ? MEDIUM_SIZE : SMALL_SIZE;
  const scale = Math.min(size.width / referenceSize.width, size.height / referenceSize.height);
  const ScoreLayout = isMedium ? MediumLayout : SmallLayout;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "center",
        paddingHorizontal: 14 * scale,
        borderRadius: RADIUS.card,
        backgroundGradient: {
          from: content.background.top as HexColor,
          to: content.background.bottom as HexColor,
          orientation: "TOP_BOTTOM",
        },
      }}
    >
      {content.kind === "message" ? (
        <MessageLayout content={content} scale={scale} isMedium={isMedium} />
      ) : (
        <ScoreLayout content={content} scale={scale} />
      )}
    </FlexWidget>
  );
}
