import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import type { Scene } from "@/today/scene";
import { useColors } from "@/ui/theme";
import { useLoopProgress } from "@/ui/useLoopProgress";

const HEIGHT = 170;
const WATERLINE_Y = 66;
/** The first cards float on this much of the water. */
const CARD_OVERLAP = 80;
const CANVAS = { width: "100%", height: HEIGHT, viewBox: `0 0 390 ${HEIGHT}` } as const;

const HILLS_PATH = "M60 47q55-9 115-1t115-2t100 3V67H60Z";
const BLUFF_PATH = "M0 36H78l10 5 3 9 7 4 6 13H0Z";
const STRATA_PATH = "M0 46H52M22 52H86M0 58H40M54 60H94";
const BLUFF_TREES_PATH =
  "M0 21q7-6 14-1q7-6 15 0q8-4 14 2q8-3 13 3q8-2 12 4q8-1 11 5q7 1 8 8Q40 36 0 40Z";
const POINT_TREES_PATH = "M280 67q26-9 46-13q3-7 10-5q4-7 12-4q4-7 12-4q5-7 13-3q8-7 17-3V67Z";
const RIPPLES_PATH = "M40 77H96M128 72H176M150 83H180M208 79H250M298 75H336";

/** Belton Lake's limestone bluffs, with water that fades into the screen. */
export function Shoreline({ scene }: { scene: Scene }) {
  const { screenBackground } = useColors();
  const progress = useLoopProgress(9000);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: 10 * Math.sin(2 * Math.PI * progress.get()) }],
  }));

  return (
    <View aria-hidden style={styles.container}>
      <Svg {...CANVAS} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="horizon" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={scene.horizon} stopOpacity="0" />
            <Stop offset="0.25" stopColor={scene.horizon} stopOpacity="0.2" />
            <Stop offset="0.75" stopColor={scene.horizon} />
          </LinearGradient>
          <LinearGradient id="shoreWater" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={scene.water} />
            <Stop offset="0.97" stopColor={screenBackground} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height={WATERLINE_Y} fill={scene.skyBottom} />
        <Rect width="390" height={WATERLINE_Y} fill="url(#horizon)" />
        <Path d={HILLS_PATH} fill={scene.hills} />
        <Path d={BLUFF_PATH} fill={scene.bluff} />
        <Path d={STRATA_PATH} stroke="#000000" strokeOpacity="0.14" />
        <Path d={BLUFF_TREES_PATH} fill={scene.trees} />
        <Path d={POINT_TREES_PATH} fill={scene.trees} />
        <Rect y={WATERLINE_Y} width="390" height={HEIGHT - WATERLINE_Y} fill="url(#shoreWater)" />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
        <Svg {...CANVAS} preserveAspectRatio="none">
          <Path
            d={RIPPLES_PATH}
            stroke="#FFFFFF"
            strokeOpacity="0.35"
            strokeWidth="1.5"
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The 1 pt overlap with the sky hides the seam that pixel rounding would leave.
  container: { marginTop: -1, marginBottom: -CARD_OVERLAP, overflow: "hidden" },
});
