import { StyleSheet, View } from "react-native";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useColors, type ColorName } from "@/ui/theme";

export type LegendItem = { label: string; color: ColorName; opacity?: number };

export const LOWER_BAND_ITEMS: LegendItem[] = [
  { label: "Fair", color: "fairFill" },
  { label: "Poor or unsafe", color: "poorFill" },
];

/** Names the fill colors of a graphic whose spoken summary already gives its meaning. */
export function Legend({ items }: { items: LegendItem[] }) {
  const colors = useColors();
  return (
    <Row aria-hidden gap="md" wrap>
      {items.map(({ label, color, opacity }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: 4 } });
