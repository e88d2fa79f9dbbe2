import { StyleSheet, View, type ViewProps } from "react-native";
import type { PlaceType } from "@/api/generated";
import { PLACE_TYPE_STYLES } from "@/places/placeTypes";
import { Icon } from "@/ui/Icon";
import { RADIUS } from "@/ui/theme";

type Props = Pick<ViewProps, "style"> & { type: PlaceType; size?: number };

/** The symbol of a place type on a disc of its color. */
export function PlaceIcon({ type, size = 36, style }: Props) {
  const { symbol, pinColor } = PLACE_TYPE_STYLES[type];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: pinColor }, style]}>
      <Icon symbol={symbol} size={Math.round(size * 0.54)} color="onColor" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
