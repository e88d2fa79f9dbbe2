import { StyleSheet, View } from "react-native";
import type { PlaceType } from "@/api/generated";
import { MARKER_SHADOW, MARKER_TEXT_COLOR } from "@/map/markerStyle";
import { PlaceIcon } from "@/places/components/PlaceIcon";
import { Text } from "@/ui/Text";
import { RADIUS, useColors } from "@/ui/theme";

/** A marker is drawn into a bitmap of its own size, which must include the shadow and badge. */
const FRAME_PADDING = 8;

type Props = { type: PlaceType; placeCount?: number; isSelected?: boolean };

export function PlacePin({ type, placeCount = 1, isSelected }: Props) {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <PlaceIcon
        type={type}
        size={isSelected ? 46 : 30}
        style={[styles.disc, { borderColor: colors.onColor }]}
      />
      {placeCount > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.onColor }]}>
          <Text
            variant="captionStrong"
            allowFontScaling={false}
            align="center"
            style={styles.count}
          >
            {placeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_PADDING },
  disc: { borderWidth: 2, boxShadow: MARKER_SHADOW },
  badge: {
    position: "absolute",
    top: 1,
    right: 1,
    minWidth: 17,
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
  },
  count: { color: MARKER_TEXT_COLOR, fontSize: 12, lineHeight: 17 },
});
