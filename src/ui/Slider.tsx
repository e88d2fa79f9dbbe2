import { Slider as NativeSlider, type SliderProps } from "@expo/ui/community/slider";
import { MIN_TARGET_SIZE, useColors } from "@/ui/theme";

/** The platform's slider in the app's colors. */
export function Slider(props: SliderProps & { accessibilityLabel: string }) {
  const colors = useColors();
  return (
    <NativeSlider
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.controlBackground}
      thumbTintColor={colors.primary}
      style={{ minHeight: MIN_TARGET_SIZE }}
      {...props}
    />
  );
}
