import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { DRY_COLOR, getBandDepthFt, getDepthColor } from "@/map/depthOverlay";
import type { DepthLayer } from "@/map/hooks/useDepthLayer";
import { GlassSurface } from "@/ui/GlassSurface";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING } from "@/ui/theme";

const BAR_WIDTH = 146;
const BAR_HEIGHT = 8;
const GRADIENT_OFFSETS = [0, 0.2, 0.45, 0.7, 1];
/** A taller legend would cover Google's logo. */
const MAX_FONT_SCALE = 1.3;

export function DepthLegend({ layer }: { layer: DepthLayer }) {
  const { contours, levelFt, isLevelKnown } = layer;
  if (!contours) return null;

  const depthsFt = contours.bands.features.map((band) => getBandDepthFt(band, levelFt));
  const maxDepthFt = Math.max(10, Math.ceil(Math.max(...depthsFt) / 10) * 10);
  const hasDryBands = depthsFt.some((depthFt) => depthFt <= 0);
  const title = isLevelKnown ? "Estimated depth" : "Depth at pool";
  const summary = `${title}: light blue at 0 feet to dark blue at ${maxDepthFt} feet.`;

  return (
    <GlassSurface
      accessible
      role="img"
      aria-label={hasDryBands ? `${summary} Dry lakebed is tan.` : summary}
      style={styles.legend}
    >
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}, ft
      </Text>
      <Row gap="sm">
        {hasDryBands && (
          <View>
            <View style={styles.drySwatch} />
            <Tick label="Dry" />
          </View>
        )}
        <View>
          <Svg width={BAR_WIDTH} height={BAR_HEIGHT}>
            <Defs>
              <LinearGradient id="depth-legend" x1={0} x2={1} y1={0} y2={0}>
                {GRADIENT_OFFSETS.map((offset) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor={getDepthColor(offset * maxDepthFt)}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              width={BAR_WIDTH}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill="url(#depth-legend)"
            />
          </Svg>
          <Row justify="space-between">
            {[0, maxDepthFt / 2, maxDepthFt].map((depthFt) => (
              <Tick key={depthFt} label={depthFt} />
            ))}
          </Row>
        </View>
      </Row>
    </GlassSurface>
  );
}

function Tick({ label }: { label: string | number }) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.tick}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  legend: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  drySwatch: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: DRY_COLOR },
  tick: { marginTop: 2 },
});
