import { useEffect, useState } from "react";
import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { getViewportCenter, offsetCoordinate, type Point, type Viewport } from "@/map/projection";
import type { LakeMapProps } from "@/services/map/types";

const IDLE_DELAY_MS = 120;
const MAX_TAP_DISTANCE = 8;
const MAX_DOUBLE_TAP_DELAY_MS = 220;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** The fake map's camera and the gestures that move it. */
export function useFakeCamera(props: LakeMapProps, viewport: Viewport) {
  const { targetCamera, minZoom, maxZoom, onPress, onCameraChange } = props;
  const [camera, setCamera] = useState(targetCamera);
  const [previousTarget, setPreviousTarget] = useState(targetCamera);
  if (targetCamera !== previousTarget) {
    setPreviousTarget(targetCamera);
    setCamera(targetCamera);
  }

  useEffect(() => {
    const timeout = setTimeout(() => onCameraChange(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [camera, onCameraChange]);

  function getCenterOffset({ x, y }: Point): Point {
    const center = getViewportCenter(viewport);
    return { x: x - center.x, y: y - center.y };
  }

  function panCamera(offset: Point) {
    setCamera(({ center, zoom }) => ({ center: offsetCoordinate(center, offset, zoom), zoom }));
  }

  /** Keeps the coordinate under `focalPoint` in position. */
  function zoomCamera(zoomChange: number, focalPoint: Point) {
    const { x, y } = getCenterOffset(focalPoint);
    setCamera((previous) => {
      const zoom = Math.min(maxZoom, Math.max(minZoom, previous.zoom + zoomChange));
      const focalCoordinate = offsetCoordinate(previous.center, { x, y }, previous.zoom);
      return { center: offsetCoordinate(focalCoordinate, { x: -x, y: -y }, zoom), zoom };
    });
  }

  function handleWheel({ deltaY, clientX, clientY, currentTarget }: React.WheelEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    zoomCamera(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, { x: clientX - left, y: clientY - top });
  }

  const pan = usePanGesture({
    runOnJS: true,
    onUpdate: ({ changeX, changeY }) => panCamera({ x: -changeX, y: -changeY }),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoomCamera(Math.log2(scaleChange), { x: focalX, y: focalY }),
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    numberOfTaps: 2,
    onActivate: (point) => zoomCamera(1, point),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (point) =>
      onPress(offsetCoordinate(camera.center, getCenterOffset(point), camera.zoom)),
  });
  const gesture = useSimultaneousGestures(pan, pinch, useExclusiveGestures(doubleTap, tap));

  return { camera, gesture, wheelHandlers: { onWheel: handleWheel } };
}
