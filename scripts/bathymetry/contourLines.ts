import { contours } from "d3-contour";
import { MICRODEGREES_PER_DEGREE } from "@/depth/contours";
import { toCoordinate, type GridLayout } from "@/depth/grid";
import { LAKE } from "@/lake";
import { computeSignedArea, type Point, type Ring } from "./geometry";
import { getValue, type Raster } from "./raster";
import type { LakeMask } from "./shoreline";

export const INTERVAL_FT = 5;
/** Limiting the drawn slope keeps every contour inside the shoreline and apart from the next. */
const MAX_BANK_SLOPE_FT_PER_M = 2;
/** A threshold that equals a cell's value would make rings touch at that cell. */
const THRESHOLD_OFFSET_FT = 0.03;

export type ContourLine = {
  elevationFt: number;
  /** True around deeper water; false around a shoal or an island. */
  isDepression: boolean;
  /** Counterclockwise, in integer microdegrees, so that geometric tests on it are exact. */
  ring: Ring;
  areaM2: number;
};

function toMicrodegrees(layout: GridLayout, [x, y]: Point): Point {
  const { latitude, longitude } = toCoordinate(layout, { x, y });
  return [
    Math.round(longitude * MICRODEGREES_PER_DEGREE),
    Math.round(latitude * MICRODEGREES_PER_DEGREE),
  ];
}

/** The lines around the cells of `raster` that exceed `depthFt`. */
function traceLevel(layout: GridLayout, raster: Raster, depthFt: number): ContourLine[] {
  const polygons = contours()
    .size([layout.cols, layout.rows])
    .contour(Array.from(raster), depthFt + THRESHOLD_OFFSET_FT).coordinates as Ring[][];
  return polygons.flatMap((rings) =>
    rings.map((gridRing, ringIndex) => {
      const signedAreaM2 = computeSignedArea(gridRing) * layout.cellSizeM ** 2;
      const ring = gridRing.map((point) => toMicrodegrees(layout, point));
      return {
        elevationFt: LAKE.poolFt - depthFt,
        isDepression: ringIndex === 0,
        ring: signedAreaM2 > 0 ? ring : ring.toReversed(),
        areaM2: Math.abs(signedAreaM2),
      };
    }),
  );
}

/** Traces the shoreline and each contour below pool. Cells without data are outlined like land. */
export function traceContourLines(lake: LakeMask, elevationsFt: Raster): ContourLine[] {
  const { layout, shoreDistancesM } = lake;
  // Signed distances locate the shoreline within a cell, where elevations would give a staircase.
  const edgeDistancesM = shoreDistancesM.map((distanceM, cellIndex) =>
    Number.isNaN(getValue(elevationsFt, cellIndex)) ? -Math.abs(distanceM) : distanceM,
  );
  const depthsFt = edgeDistancesM.map((distanceM, cellIndex) => {
    const depthFt = distanceM > 0 ? LAKE.poolFt - getValue(elevationsFt, cellIndex) : 0;
    return Math.min(depthFt, distanceM * MAX_BANK_SLOPE_FT_PER_M);
  });

  const lines = traceLevel(layout, edgeDistancesM, 0);
  const maxDepthFt = depthsFt.reduce((a, b) => Math.max(a, b));
  for (let depthFt = INTERVAL_FT; depthFt < maxDepthFt; depthFt += INTERVAL_FT) {
    lines.push(...traceLevel(layout, depthsFt, depthFt));
  }
  return lines;
}
