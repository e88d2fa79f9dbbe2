import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { DamLayer } from "@/dam/components/DamLayer";
import { CANVAS_HEIGHT, CANVAS_WIDTH, DAM_CENTER_X, getElevationY } from "@/dam/geometry";
import type { DamPalette } from "@/dam/palette";
import { useLayoutWidth } from "@/ui/useLayoutWidth";
import { useLoopProgress } from "@/ui/useLoopProgress";
import { buildWavePath } from "@/ui/wavePath";

const WAVELENGTH = 44;

/** The lake at `levelFt`. It is clipped at the dam's center, behind the embankment. */
export function Reservoir({ levelFt, palette }: { levelFt: number; palette: DamPalette }) {
  const { width, onLayout } = useLayoutWidth(DAM_CENTER_X);
  const scale = width / DAM_CENTER_X;
  const progress = useLoopProgress(4000);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * WAVELENGTH * scale }],
  }));
  const path = buildWavePath({
    width: CANVAS_WIDTH,
    surfaceY: getElevationY(levelFt),
    bottomY: CANVAS_HEIGHT,
    wavelength: WAVELENGTH,
    amplitude: 1.6,
  });

  return (
    <View style={styles.clip} onLayout={onLayout}>
      <Animated.View style={[{ flex: 1, width: CANVAS_WIDTH * scale }, driftStyle]}>
        <DamLayer>
          <Defs>
            <LinearGradient id="reservoir" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.waterTop} />
              <Stop offset="0.8" stopColor={palette.waterBottom} />
            </LinearGradient>
          </Defs>
          <Path d={path} fill={palette.river} opacity={0.45} transform="translate(-18 -1)" />
          <Path d={path} fill="url(#reservoir)" />
        </DamLayer>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: "absolute",
    width: `${(100 * DAM_CENTER_X) / CANVAS_WIDTH}%`,
    height: "100%",
    overflow: "hidden",
  },
});
