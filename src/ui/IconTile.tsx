import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import type { SymbolName } from "@/ui/symbols";

const TILE_COLORS = {
  blue: "#0A6FB0",
  orange: "#D9620F",
  purple: "#7A4FD0",
  green: "#23874B",
  gray: "#526675",
} as const;

export type IconTileProps = { symbol: SymbolName; color: keyof typeof TILE_COLORS };

/** A white symbol on a colored square, which leads a list row. */
export function IconTile({ symbol, color }: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor: TILE_COLORS[color] }]}>
      <Icon symbol={symbol} color="onColor" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderCurve: "continuous",
  },
});
