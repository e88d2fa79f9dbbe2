import { StyleSheet, View } from "react-native";
import type { Coordinate } from "@/depth/grid";
import type { DepthLabel } from "@/map/depthLabels";
import { MARKER_SHADOW, MARKER_TEXT_COLOR, MARKER_Z_INDEX } from "@/map/markerStyle";
import type { MapMarker } from "@/services/map/types";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";

export function buildDepthLabelMarker({ coordinate, depthFt }: DepthLabel): MapMarker {
  return {
    id: `depth:${coordinate.latitude},${coordinate.longitude}:${depthFt}`,
    coordinate,
    zIndex: MARKER_Z_INDEX.depthLabel,
    view: (
      <View style={styles.label}>
        <Text variant="captionStrong" allowFontScaling={false} style={styles.labelText}>
          {depthFt} ft
        </Text>
      </View>
    ),
  };
}

/** Marks the point that the Depth sheet describes. */
export function buildDepthPointMarker(coordinate: Coordinate): MapMarker {
  return {
    id: "depth-point",
    coordinate,
    zIndex: MARKER_Z_INDEX.selection,
    view: (
      <View testID="depth-point" style={styles.halo}>
        <View style={styles.ring} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: "rgba(255, 255, 255, 0.75)",
  },
  labelText: { color: MARKER_TEXT_COLOR, fontSize: 11, lineHeight: 16 },
  halo: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: "rgba(255, 255, 255, 0.35)" },
  ring: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: "#FFFFFF",
    backgroundColor: "#1C62AB",
    boxShadow: MARKER_SHADOW,
  },
});
