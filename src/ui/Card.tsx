import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SHADOWS, SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = Pick<
  ViewProps,
  "children" | "style" | "onLayout" | "aria-label" | "accessibilityHint" | "testID"
> & { onPress?: () => void };

export function Card({ style, onPress, ...props }: Props) {
  const cardStyle = [styles.card, { backgroundColor: useColors().cardBackground }, style];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderCurve: "continuous",
    boxShadow: SHADOWS.card,
    overflow: "hidden",
  },
});
