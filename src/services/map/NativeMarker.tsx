import { useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import type { LakeMapProps, MapMarker } from "@/services/map/types";

/** Time for a marker's view to lay out and load its symbol before the map stops redrawing it. */
const VIEW_TRACKING_DURATION_MS = 700;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type Props = { marker: MapMarker; onPressMap: LakeMapProps["onPress"] };

export function NativeMarker({ marker, onPressMap }: Props) {
  const { id, coordinate, zIndex, view, action } = marker;
  const [isTrackingView, setIsTrackingView] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      identifier={id}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTrackingView}
      accessibilityLabel={action?.label}
      tappable={action !== undefined}
      // Android ignores `tappable`, so a marker without an action forwards its press.
      onPress={() => (action ? action.onPress() : onPressMap(coordinate))}
    >
      <View collapsable={false}>{view}</View>
    </Marker>
  );
}
