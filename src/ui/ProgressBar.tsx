import { StyleSheet, View } from "react-native";
import { RADIUS, useColors, type ColorName } from "@/ui/theme";

type Props = { percent: number; color: ColorName; height?: number };

/** A decorative bar. The value must also be shown as text. */
export function ProgressBar({ percent, color, height = 6 }: Props) {
  const colors = useColors();
  const width = `${Math.min(percent, 100)}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.controlBackground }]}>
      <View
        style={[styles.bar, { width, minWidth: height, height, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.pill } });
