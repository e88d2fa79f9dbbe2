import { StyleSheet, View } from "react-native";
import { useConditions } from "@/conditions/hooks/useConditions";
import { useNow } from "@/time/useNow";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { FIXED_COLORS, RADIUS, SHADOWS, type TYPOGRAPHY } from "@/ui/theme";
import { buildScoreContent, NO_DATA_CONTENT, type ScoreContent } from "@/widgets/content";
import { buildSnapshot } from "@/widgets/snapshot";

const PREVIEW_SIZE = 158;

type PreviewTextProps = { variant: keyof typeof TYPOGRAPHY; color?: string; children: string };

/** Like the real widget's text, it ignores the system's font scale. */
function PreviewText({ color = FIXED_COLORS.onColor, ...props }: PreviewTextProps) {
  return <Text allowFontScaling={false} style={{ color }} {...props} />;
}

function ScorePreview({ content }: { content: ScoreContent }) {
  const fill = { width: `${content.gaugePercent}%`, backgroundColor: content.gaugeColor } as const;
  return (
    <>
      <PreviewText variant="captionStrong">{content.title}</PreviewText>
      <View>
        <Row align="baseline" gap="xs">
          <PreviewText variant="largeTitle">{content.scoreText}</PreviewText>
          <PreviewText variant="label">{content.ratingLabel}</PreviewText>
        </Row>
        <View style={styles.bar}>
          <View style={[styles.bar, fill]} />
        </View>
      </View>
      <View>
        <Row justify="space-between" gap="xs">
          <PreviewText variant="label">{content.levelText}</PreviewText>
          <PreviewText variant="caption">{content.badge}</PreviewText>
        </Row>
        <PreviewText variant="caption">{content.timestampText}</PreviewText>
      </View>
    </>
  );
}

/** An illustration of the small widget, with the content that it shows now. */
export function WidgetPreview() {
  const conditions = useConditions().data;
  const nowMs = useNow();
  const content = conditions
    ? buildScoreContent(buildSnapshot(conditions, nowMs))
    : NO_DATA_CONTENT;
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview. ${content.accessibilityLabel}`}
      style={[styles.widget, { backgroundColor: content.background.top }]}
    >
      {content.kind === "score" ? (
        <ScorePreview content={content} />
      ) : (
        <>
          <Icon symbol={content.symbol} size={28} color="onColor" />
          <PreviewText variant="label">{content.headline}</PreviewText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    justifyContent: "space-between",
    padding: 15,
    borderRadius: RADIUS.card,
    borderCurve: "continuous",
    boxShadow: SHADOWS.floating,
  },
  bar: { height: 5, borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.skyOverlay },
});
