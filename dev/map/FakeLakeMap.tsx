import { useState, type PropsWithChildren } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { projectToScreen, type Point } from "@/map/projection";
import type { LakeMapProps } from "@/services/map/types";
import { useIsDarkMode } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { FakeOverlay } from "./FakeOverlay";
import { useFakeCamera } from "./useFakeCamera";

/** Flat colors replace Google's tiles. */
const TILE_COLORS = {
  standard: { light: "#EEF0E6", dark: "#0A1116" },
  satellite: { light: "#414D33", dark: "#414D33" },
};
const ANCHOR_SIZE = 120;

/** An SVG map with the props of the native one. It draws only what it is given. */
export function FakeLakeMap(props: LakeMapProps) {
  const { padding, mapStyle, overlay, markers, userLocation } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = { ...size, padding };
  const { camera, gesture, wheelHandlers } = useFakeCamera(props, viewport);
  const backgroundColor = TILE_COLORS[mapStyle][useIsDarkMode() ? "dark" : "light"];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View
      testID="lake-map"
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor }]}
      {...wheelHandlers}
    >
      <FakeOverlay overlay={overlay} camera={camera} viewport={viewport} />
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {markers.map(({ id, coordinate, zIndex, view, action }) => (
        <Anchor key={id} point={projectToScreen(coordinate, camera, viewport)} zIndex={zIndex}>
          {action ? (
            <Touchable aria-label={action.label} onPress={action.onPress}>
              {view}
            </Touchable>
          ) : (
            <View style={styles.decoration}>{view}</View>
          )}
        </Anchor>
      ))}
      {userLocation && (
        <Anchor point={projectToScreen(userLocation, camera, viewport)} zIndex={100}>
          <View accessible role="img" aria-label="Your location" style={styles.userLocation} />
        </Anchor>
      )}
    </View>
  );
}

/** Centers its child on `point`. */
function Anchor({ point, zIndex, children }: PropsWithChildren<{ point: Point; zIndex: number }>) {
  return <View style={[styles.anchor, { left: point.x, top: point.y, zIndex }]}>{children}</View>;
}

const styles = StyleSheet.create({
  map: { position: "absolute", inset: 0, overflow: "hidden" },
  anchor: {
    position: "absolute",
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  decoration: { pointerEvents: "none" },
  userLocation: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: "#FFFFFF",
    backgroundColor: "#1A73E8",
    boxShadow: "0 0 0 12px rgba(26, 115, 232, 0.25)",
  },
});
