import { useMemo } from "react";
import { useWindowDimensions, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";
import { ChartCursor } from "@/charts/components/ChartCursor";
import { ChartPlot } from "@/charts/components/ChartPlot";
import { useScrubGesture } from "@/charts/hooks/useScrubGesture";
import { buildChartLayout } from "@/charts/layout";
import type { ChartData } from "@/charts/types";
import { SPACING } from "@/ui/theme";
import { useLayoutWidth } from "@/ui/useLayoutWidth";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** A screen reader crosses the whole chart in at most this many actions. */
const MAX_ACCESSIBILITY_STEP_COUNT = 60;

type Props = {
  /** Memoize it: the paths are rebuilt whenever its identity changes. */
  data: ChartData;
  /** Includes the time labels. The chart fills the width of its parent. */
  height: number;
  /** The cursor's index into `data.timesMs`. Charts that share it show the same cursor. */
  selectedIndex: number | null;
  /** Receives the index under the finger, then null on release. Keep its identity stable. */
  onSelectIndex: (index: number | null) => void;
  /** The spoken summary of the chart. */
  accessibilityLabel: string;
  /** The spoken time and values of a point. */
  describePoint: (index: number) => string;
};

/** A line chart over time that is scrubbed by finger or by screen reader. */
export function TimeSeriesChart(props: Props) {
  const { data, height, selectedIndex, onSelectIndex, accessibilityLabel, describePoint } = props;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutWidth(windowWidth - 2 * SPACING.lg);
  const layout = useMemo(
    () => buildChartLayout(data, { width, height }, fontScale),
    [data, width, height, fontScale],
  );
  const { gesture, scrubIndex } = useScrubGesture(layout.geometry.xs, onSelectIndex);
  const cursorIndex = useDerivedValue(() => scrubIndex.get() ?? selectedIndex);
  const lastIndex = data.timesMs.length - 1;

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    if (lastIndex < 0) return;
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    if (selectedIndex === null) return onSelectIndex(direction > 0 ? 0 : lastIndex);
    const stepSize = Math.ceil(lastIndex / MAX_ACCESSIBILITY_STEP_COUNT);
    onSelectIndex(Math.min(lastIndex, Math.max(0, selectedIndex + direction * stepSize)));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={Math.max(1, lastIndex)}
        aria-valuenow={selectedIndex ?? 0}
        aria-valuetext={selectedIndex === null ? "No point selected" : describePoint(selectedIndex)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={onLayout}
        style={{ height }}
      >
        <ChartPlot layout={layout} />
        <ChartCursor geometry={layout.geometry} cursorIndex={cursorIndex} />
      </View>
    </GestureDetector>
  );
}
