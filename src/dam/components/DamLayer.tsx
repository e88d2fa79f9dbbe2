import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";
import { CANVAS_HEIGHT, CANVAS_WIDTH } from "@/dam/geometry";

/** One layer of the cross-section. Moving parts have their own, so that the rest is drawn once. */
export function DamLayer({ children }: PropsWithChildren) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
