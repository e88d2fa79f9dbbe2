import { selectionAsync } from "expo-haptics";
import { useMemo } from "react";
import { useCompetingGestures, usePanGesture } from "react-native-gesture-handler";
import type { PanGestureConfig } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { findNearestIndex } from "@/charts/findNearestIndex";

/** Below the distance at which a scroll view takes the touch: 8 dp on Android, 10 pt on iOS. */
const DIRECTION_THRESHOLD = 6;
const LONG_PRESS_MS = 200;
/** Points closer than this share a haptic, which would otherwise be a continuous vibration. */
const HAPTIC_SPACING = 8;

/**
 * Tracks the index of the point under the finger on the UI thread. A horizontal drag or a long
 * press activates the gesture; a vertical drag is left to the enclosing scroll view.
 */
export function useScrubGesture(
  xs: readonly number[],
  onSelectIndex: (index: number | null) => void,
) {
  const scrubIndex = useSharedValue<number | null>(null);
  const lastHapticX = useSharedValue(-Infinity);

  const configs = useMemo(() => {
    function reportIndex(index: number, hasHaptic: boolean) {
      onSelectIndex(index);
      if (hasHaptic) void selectionAsync();
    }

    function selectPoint(event: { x: number }) {
      "worklet";
      const index = findNearestIndex(xs, event.x);
      const x = xs[index];
      if (x === undefined || index === scrubIndex.get()) return;
      scrubIndex.set(index);
      const hasHaptic = Math.abs(x - lastHapticX.get()) >= HAPTIC_SPACING;
      if (hasHaptic) lastHapticX.set(x);
      scheduleOnRN(reportIndex, index, hasHaptic);
    }

    function clearSelection() {
      "worklet";
      scrubIndex.set(null);
      lastHapticX.set(-Infinity);
      scheduleOnRN(onSelectIndex, null);
    }

    const callbacks = {
      onActivate: selectPoint,
      onUpdate: selectPoint,
      onDeactivate: clearSelection,
    };
    return {
      drag: {
        ...callbacks,
        activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
        failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
        testID: "chart-drag",
      },
      longPress: { ...callbacks, activateAfterLongPress: LONG_PRESS_MS },
    } satisfies Record<string, PanGestureConfig>;
  }, [xs, onSelectIndex, scrubIndex, lastHapticX]);

  const gesture = useCompetingGestures(
    usePanGesture(configs.drag),
    usePanGesture(configs.longPress),
  );
  return { gesture, scrubIndex };
}
