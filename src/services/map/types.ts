import type { FeatureCollection, Polygon } from "geojson";
import type { ReactElement } from "react";
import type { Coordinate } from "@/depth/grid";

/** `center` appears in the middle of the padded area. At `zoom` 0 the world is 256 pt wide. */
export type MapCamera = { center: Coordinate; zoom: number };

/** The heights that floating controls cover, in points. */
export type MapPadding = { top: number; bottom: number };

/** `fill` and `stroke` are CSS colors that include their alpha. */
export type MapOverlay = FeatureCollection<Polygon, { fill: string; stroke: string }>;

export type MapMarker = {
  /** The native map draws `view` once, so `id` must change whenever `view` or `zIndex` does. */
  id: string;
  coordinate: Coordinate;
  zIndex: number;
  /** Drawn centered on `coordinate`. */
  view: ReactElement;
  /** Without an action, a press on the marker is a press on the map. */
  action?: { label: string; onPress: () => void };
};

export type LakeMapProps = {
  /** The map starts here and moves whenever this is a new object. Gestures move it in between. */
  targetCamera: MapCamera;
  minZoom: number;
  maxZoom: number;
  padding: MapPadding;
  mapStyle: "standard" | "satellite";
  overlay: MapOverlay;
  markers: MapMarker[];
  /** The last position fix, or null to hide the user's position. */
  userLocation: Coordinate | null;
  onPress: (coordinate: Coordinate) => void;
  /** Called when the camera stops moving. */
  onCameraChange: (camera: MapCamera) => void;
};
