import type { Coordinate } from "@/depth/grid";
import type { MapCamera, MapPadding } from "@/services/map/types";

// Web Mercator as Google Maps defines it. x grows eastward and y southward, in points.
const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type Point = { x: number; y: number };
export type Viewport = { width: number; height: number; padding: MapPadding };

export function projectToWorld({ latitude, longitude }: Coordinate, zoom: number): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const northing = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return { x: (worldSize * longitude) / 360, y: (-worldSize * northing) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const northing = (-y * 2 * Math.PI) / worldSize;
  return {
    latitude: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    longitude: (x * 360) / worldSize,
  };
}

export function getZoomForLongitudeSpan(longitudeSpanDeg: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_SIZE_AT_ZOOM_0 * longitudeSpanDeg));
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE);
  return parallelLengthM / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

/** The coordinate that lies `offset` points from `coordinate` at `zoom`. */
export function offsetCoordinate(coordinate: Coordinate, offset: Point, zoom: number): Coordinate {
  const { x, y } = projectToWorld(coordinate, zoom);
  return unprojectFromWorld({ x: x + offset.x, y: y + offset.y }, zoom);
}

/** The screen position of the camera's center. */
export function getViewportCenter({ width, height, padding }: Viewport): Point {
  return { x: width / 2, y: (padding.top + height - padding.bottom) / 2 };
}

export function projectToScreen(
  coordinate: Coordinate,
  camera: MapCamera,
  viewport: Viewport,
): Point {
  const point = projectToWorld(coordinate, camera.zoom);
  const center = projectToWorld(camera.center, camera.zoom);
  const { x, y } = getViewportCenter(viewport);
  return { x: x + point.x - center.x, y: y + point.y - center.y };
}
