import type { PropsWithChildren } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Card } from "@/ui/Card";
import { SPACING, useColors } from "@/ui/theme";
import { useLoopProgress } from "@/ui/useLoopProgress";

/** Groups placeholders into one "Loading" element for screen readers. */
export function Skeleton({ children }: PropsWithChildren) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ gap: SPACING.md }}>
      {children}
    </View>
  );
}

export function SkeletonBlock({ width, height }: { width?: DimensionValue; height: number }) {
  const backgroundColor = useColors().controlBackground;
  const progress = useLoopProgress(1600);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.75 + 0.25 * Math.cos(2 * Math.PI * progress.get()),
  }));
  return (
    <Animated.View style={[{ width, height, borderRadius: 8, backgroundColor }, pulseStyle]} />
  );
}

/** The placeholder of a card with a header, a figure and a line of detail. */
export function SkeletonCard() {
  return (
    <Card>
      <SkeletonBlock width="55%" height={16} />
      <SkeletonBlock width="35%" height={30} />
      <SkeletonBlock height={8} />
    </Card>
  );
}
