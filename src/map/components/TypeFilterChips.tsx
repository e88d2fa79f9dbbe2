import { ScrollView, StyleSheet } from "react-native";
import type { PlaceType } from "@/api/generated";
import { PLACE_TYPE_STYLES, PLACE_TYPES } from "@/places/placeTypes";
import { GlassSurface } from "@/ui/GlassSurface";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { MIN_TARGET_SIZE, SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = { value: PlaceType | null; onChange: (type: PlaceType | null) => void };

/** null stands for every type. */
export function TypeFilterChips({ value, onChange }: Props) {
  const selectedStyle = { backgroundColor: useColors().textPrimary };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Place type"
      keyboardShouldPersistTaps="always"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {[null, ...PLACE_TYPES].map((type) => {
        const typeStyle = type && PLACE_TYPE_STYLES[type];
        const isSelected = type === value;
        return (
          <GlassSurface key={type} style={styles.surface}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.surface, styles.chip, isSelected && selectedStyle]}
            >
              {typeStyle && (
                <Icon
                  symbol={typeStyle.symbol}
                  size={17}
                  color="cardBackground"
                  tintColor={isSelected ? undefined : typeStyle.pinColor}
                />
              )}
              <Text variant="label" color={isSelected ? "cardBackground" : "textPrimary"}>
                {typeStyle?.pluralLabel ?? "All"}
              </Text>
            </Touchable>
          </GlassSurface>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the chips' shadows, and the margins cancel the excess.
  scrollView: { flexGrow: 0, flexShrink: 0, marginBottom: -SPACING.sm },
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  surface: { borderRadius: MIN_TARGET_SIZE / 2 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    minWidth: 54,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
