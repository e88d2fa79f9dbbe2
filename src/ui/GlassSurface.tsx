import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { View, type ViewProps } from "react-native";
import { SHADOWS, useColors } from "@/ui/theme";

/** The background of a floating control: Liquid Glass from iOS 26, otherwise a raised card. */
export function GlassSurface({ style, ...props }: ViewProps) {
  const backgroundColor = useColors().cardBackground;
  return isLiquidGlassAvailable() ? (
    <GlassView style={style} {...props} />
  ) : (
    <View style={[{ backgroundColor, boxShadow: SHADOWS.floating }, style]} {...props} />
  );
}
