import { StyleSheet, View } from "react-native";
import type { SegmentedControlProps } from "@/services/types";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, RADIUS, SHADOWS, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** Resembles the segmented control of iOS. Each segment has the role "radio". */
export function PreviewSegmentedControl(props: SegmentedControlProps) {
  const { accessibilityLabel, labels, selectedIndex, onSelectIndex } = props;
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.cardBackground, boxShadow: SHADOWS.card };
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.controlBackground }]}
    >
      {labels.map((label, index) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelectIndex(index)}
          style={[styles.segment, index === selectedIndex && selectedStyle]}
        >
          <Text variant="label" color={index === selectedIndex ? "textPrimary" : "textSecondary"}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: MIN_TARGET_SIZE, padding: 3, borderRadius: RADIUS.pill },
  segment: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
