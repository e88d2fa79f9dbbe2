import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";
import { Shoreline } from "@/today/components/Shoreline";
import type { Scene } from "@/today/scene";
import { SPACING } from "@/ui/theme";

// Irrational strides scatter the stars without a visible pattern.
const STARS = Array.from({ length: 42 }, (_, index) => ({
  cx: `${((index * index * Math.SQRT2) % 1) * 100}%`,
  cy: 30 + ((index * Math.PI * Math.E) % 1) * 280,
  r: index % 5 === 0 ? 1.1 : 0.7,
  opacity: 0.3 + (index % 4) * 0.13,
}));

/** Draws its children on the sky, above the lake's far shore. */
export function SkyScene({ scene, children }: PropsWithChildren<{ scene: Scene }>) {
  const insets = useSafeAreaInsets();
  return (
    <View>
      <View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0.15" stopColor={scene.skyTop} />
                <Stop offset="1" stopColor={scene.skyBottom} />
              </LinearGradient>
              <RadialGradient id="sunGlow">
                <Stop offset="0" stopColor="#FFF3D1" stopOpacity="0.5" />
                <Stop offset="0.45" stopColor="#FFF3D1" stopOpacity="0.16" />
                <Stop offset="1" stopColor="#FFF3D1" stopOpacity="0" />
              </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#sky)" />
            {scene.hasSun && <Ellipse cx="102%" cy="58%" rx="150" ry="42%" fill="url(#sunGlow)" />}
            {scene.hasStars &&
              STARS.map((star) => <Circle key={star.cx} {...star} fill="#FFFFFF" />)}
          </Svg>
        </View>
        <View style={[styles.content, { paddingTop: insets.top + SPACING.sm }]}>{children}</View>
      </View>
      <Shoreline scene={scene} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, gap: SPACING.md } });
