import type { ContourLabel } from "@/depth/contours";
import { estimateDepth } from "@/depth/estimate";
import type { Coordinate } from "@/depth/grid";
import { getMetersPerPoint, projectToScreen, type Viewport } from "@/map/projection";
import type { MapCamera } from "@/services/map/types";

const MIN_LABEL_ZOOM_LEVEL = 14;
const MIN_LABEL_SPACING = 56;

export type DepthLabel = { coordinate: Coordinate; depthFt: number };

/** The labels of the submerged contours on screen. Zooming in reveals more of them. */
export function selectDepthLabels(
  anchors: ContourLabel[],
  levelFt: number,
  camera: MapCamera,
  viewport: Viewport,
): DepthLabel[] {
  const zoomLevel = Math.round(camera.zoom);
  if (zoomLevel < MIN_LABEL_ZOOM_LEVEL) return [];
  const minSpacingM = MIN_LABEL_SPACING * getMetersPerPoint(camera.center.latitude, zoomLevel);

  return anchors
    .filter(({ spacingM }) => spacingM >= minSpacingM)
    .flatMap(({ latitude, longitude, elevationFt }) => {
      const coordinate = { latitude, longitude };
      const { x, y } = projectToScreen(coordinate, camera, viewport);
      const isOnScreen = x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
      const estimate = estimateDepth(elevationFt, levelFt);
      return isOnScreen && estimate.kind === "depth"
        ? { coordinate, depthFt: estimate.depthFt }
        : [];
    });
}
