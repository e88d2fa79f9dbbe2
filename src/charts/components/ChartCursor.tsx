import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import type { ChartGeometry, SeriesGeometry } from "@/charts/geometry";
import { useColors } from "@/ui/theme";

const MARKER_SIZE = 15;

type CursorIndex = DerivedValue<number | null>;

function Marker({ series, cursorIndex }: { series: SeriesGeometry; cursorIndex: CursorIndex }) {
  const { ys, color } = series;
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => {
    const y = ys[cursorIndex.get() ?? -1] ?? null;
    return { opacity: y === null ? 0 : 1, transform: [{ translateY: y ?? 0 }] };
  });
  const colorStyle = { borderColor: colors[color], backgroundColor: colors.onColor };
  return <Animated.View style={[styles.marker, colorStyle, positionStyle]} />;
}

type Props = { geometry: ChartGeometry; cursorIndex: CursorIndex };

/** A vertical line with a marker on each series, positioned on the UI thread. */
export function ChartCursor({ geometry, cursorIndex }: Props) {
  const { xs, height } = geometry;
  const backgroundColor = useColors().textSecondary;
  const positionStyle = useAnimatedStyle(() => {
    const x = xs[cursorIndex.get() ?? -1] ?? null;
    return { opacity: x === null ? 0 : 1, transform: [{ translateX: x ?? 0 }] };
  });
  return (
    <Animated.View style={[styles.line, { height, backgroundColor }, positionStyle]}>
      {geometry.series.map((series, index) => (
        <Marker key={index} series={series} cursorIndex={cursorIndex} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute", left: -0.5, width: 1, pointerEvents: "none" },
  marker: {
    position: "absolute",
    top: -MARKER_SIZE / 2,
    left: (1 - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
