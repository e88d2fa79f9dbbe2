import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, useColors } from "@/ui/theme";

export type BadgeProps = { label: string; tone: "good" | "fair" | "poor" | "primary" };

export function Badge({ label, tone }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Background`] }]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
