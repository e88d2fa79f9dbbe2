import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import type { SymbolName } from "@/ui/symbols";
import { MIN_TARGET_SIZE, RADIUS, useColors, type ColorName } from "@/ui/theme";

type Props = { symbol: SymbolName; size?: number; color?: ColorName; background?: ColorName };

export function IconCircle(props: Props) {
  const { symbol, size = MIN_TARGET_SIZE, color, background = "controlBackground" } = props;
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon symbol={symbol} size={Math.max(20, Math.round(size * 0.45))} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
