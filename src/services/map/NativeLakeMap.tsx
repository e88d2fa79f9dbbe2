import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import MapView, {
  Geojson,
  PROVIDER_GOOGLE,
  type MapPressEvent,
  type Region,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { getZoomForLongitudeSpan } from "@/map/projection";
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from "@/services/map/googleMapStyles";
import { NativeMarker } from "@/services/map/NativeMarker";
import type { LakeMapProps } from "@/services/map/types";
import { useIsDarkMode } from "@/ui/theme";

// Geojson converts every vertex each time it renders.
const MemoizedGeojson = memo(Geojson);

export function NativeLakeMap(props: LakeMapProps) {
  const { targetCamera, onPress, onCameraChange } = props;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState({ ...targetCamera, heading: 0, pitch: 0 });
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const isDarkMode = useIsDarkMode();
  const { width } = useWindowDimensions();

  useEffect(() => {
    // Android drops camera commands until the map is ready.
    if (!isReady) return;
    if (isMotionReduced) mapRef.current?.setCamera(targetCamera);
    else mapRef.current?.animateCamera(targetCamera);
  }, [isReady, isMotionReduced, targetCamera]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== "marker-press") onPress(nativeEvent.coordinate);
  }

  function handleRegionChange({ latitude, longitude, longitudeDelta }: Region) {
    // A map that has not been laid out reports an empty region.
    if (longitudeDelta <= 0) return;
    const zoom = getZoomForLongitudeSpan(longitudeDelta, width);
    onCameraChange({ center: { latitude, longitude }, zoom });
  }

  return (
    <MapView
      ref={mapRef}
      testID="lake-map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      minZoomLevel={props.minZoom}
      maxZoomLevel={props.maxZoom}
      mapPadding={{ ...props.padding, left: 0, right: 0 }}
      mapType={props.mapStyle}
      customMapStyle={isDarkMode ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      // The SDK's own dot keeps following the user after the first fix.
      showsUserLocation={props.userLocation !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
    >
      <MemoizedGeojson geojson={props.overlay} strokeWidth={0.5} tappable={false} />
      {props.markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} onPressMap={onPress} />
      ))}
    </MapView>
  );
}
