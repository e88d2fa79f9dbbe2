import { getBounds } from "geolib";
import type { Coordinate } from "@/depth/grid";
import {
  getViewportCenter,
  offsetCoordinate,
  projectToScreen,
  projectToWorld,
  unprojectFromWorld,
  type Viewport,
} from "@/map/projection";
import type { MapCamera } from "@/services/map/types";

export const MIN_ZOOM = 9;
export const MAX_ZOOM = 17;
/** The least zoom at which the map shows a selected place or the user. */
export const DETAIL_ZOOM = 13.2;

/** A point this close to a control, a sheet or the screen's edge counts as covered. */
const VISIBILITY_MARGIN = 28;

/** Keeps the outermost pins clear of the controls. */
const FIT_MARGIN = 16;

export function fitCameraToCoordinates(coordinates: Coordinate[], viewport: Viewport): MapCamera {
  const { width, height, padding } = viewport;
  const { minLat, maxLat, minLng, maxLng } = getBounds(coordinates);
  const min = projectToWorld({ latitude: maxLat, longitude: minLng }, 0);
  const max = projectToWorld({ latitude: minLat, longitude: maxLng }, 0);
  const paddedHeight = Math.max(1, height - padding.top - padding.bottom - 2 * FIT_MARGIN);
  const scale = Math.min(width / (max.x - min.x), paddedHeight / (max.y - min.y));
  return {
    center: unprojectFromWorld({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0),
    zoom: Math.max(MIN_ZOOM, Math.log2(scale)),
  };
}

/** The camera that puts `target.center` midway between the top controls and `sheetTop`. */
export function centerCameraAboveSheet(
  target: MapCamera,
  viewport: Viewport,
  sheetTop: number,
): MapCamera {
  const targetY = (viewport.padding.top + sheetTop) / 2;
  const offset = { x: 0, y: Math.max(0, getViewportCenter(viewport).y - targetY) };
  return { ...target, center: offsetCoordinate(target.center, offset, target.zoom) };
}

export function isVisibleAboveSheet(
  coordinate: Coordinate,
  camera: MapCamera,
  viewport: Viewport,
  sheetTop: number,
): boolean {
  const { x, y } = projectToScreen(coordinate, camera, viewport);
  const edgeDistances = [x, viewport.width - x, y - viewport.padding.top, sheetTop - y];
  return Math.min(...edgeDistances) >= VISIBILITY_MARGIN;
}
