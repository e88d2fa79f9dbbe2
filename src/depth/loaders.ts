import { decodeContours, type ContourAsset, type ContourLayer } from "@/depth/contours";
import type { DepthGrid } from "@/depth/grid";
import { decodeGrid, type GridAsset } from "@/depth/gridAsset";

// Metro evaluates a module on its first require, so these assets cost nothing at startup.
let depthGrid: DepthGrid | undefined;
let contourLayer: ContourLayer | undefined;

/** Decodes the bundled grid on the first call and returns the same object afterward. */
export function loadDepthGrid(): DepthGrid {
  return (depthGrid ??= decodeGrid(require("@/assets/lake/grid.json") as GridAsset));
}

/** Decodes the bundled contours on the first call and returns the same object afterward. */
export function loadContourLayer(): ContourLayer {
  return (contourLayer ??= decodeContours(require("@/assets/lake/contours.json") as ContourAsset));
}
