import { Children, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/ui/theme";

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Lays its children out in two columns, or in one when text is large. */
export function TwoColumnGrid({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? "100%" : "40%";
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1 },
});
