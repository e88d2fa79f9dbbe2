import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { PlotLabel } from "@/charts/components/PlotLabel";
import { ReferenceLine } from "@/charts/components/ReferenceLine";
import { SeriesPaths } from "@/charts/components/SeriesPaths";
import { useHistory } from "@/history/hooks/useHistory";
import { describeSeries, hasValues, LEVEL_SERIES } from "@/history/series";
import { buildSparkline } from "@/history/sparkline";
import { SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useLayoutWidth } from "@/ui/useLayoutWidth";

const HEIGHT = 78;

/** Seven days of levels along the bottom edge of a card. Without any, it renders nothing. */
export const LevelSparkline = memo(function LevelSparkline() {
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutWidth(windowWidth - 2 * SPACING.lg);
  const { timeline } = useHistory("7d");
  if (!timeline || !hasValues(timeline, "level")) return null;

  const size = { width, height: HEIGHT };
  const { series, marker, referenceLine } = buildSparkline(timeline, size, fontScale);
  return (
    <Touchable
      aria-label={describeSeries(LEVEL_SERIES, timeline)}
      accessibilityHint="Opens History"
      onPress={() => router.navigate("/history")}
      onLayout={onLayout}
      style={styles.sparkline}
    >
      <Svg {...size}>
        <ReferenceLine y={referenceLine.y} width={width} />
        <SeriesPaths series={series} />
        <Circle
          {...marker}
          r={5.5}
          fill={colors.water}
          stroke={colors.cardBackground}
          strokeWidth={2}
        />
      </Svg>
      <PlotLabel label={referenceLine} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  sparkline: { margin: -SPACING.lg, marginTop: -SPACING.xs },
});
