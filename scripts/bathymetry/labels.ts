import { MICRODEGREES_PER_DEGREE } from "@/depth/contours";
import { getCellIndex, toGridPoint, type GridLayout } from "@/depth/grid";
import { LAKE } from "@/lake";
import type { ContourLine } from "./contourLines";
import { listSegments, type Point } from "./geometry";
import { getValue, type Raster } from "./raster";

const SPACINGS_M = [2000, 1000, 500, 250];
/** The distance, in cells, at which the slope around a label is sampled. */
const SLOPE_RADIUS = 2;
/** On a steeper slope, a label would cover several contours. */
const MAX_SLOPE_FT_PER_M = 0.15;
/** Simplification moves a contour, and a tap on its label must still give about the same depth. */
const MAX_ERROR_FT = 1;

export type LabelAnchor = { position: Point; elevationFt: number; spacingM: number };

/** The midpoints of contour segments, gentlest slope first. Beside land the slope is NaN. */
function listCandidates(layout: GridLayout, elevationsFt: Raster, lines: ContourLine[]) {
  const getElevation = (x: number, y: number) => getValue(elevationsFt, getCellIndex(layout, x, y));
  return lines
    .filter(({ elevationFt }) => elevationFt < LAKE.poolFt)
    .flatMap(({ ring, elevationFt }) =>
      listSegments(ring).map(([[x1, y1], [x2, y2]]) => {
        const position: Point = [Math.round((x1 + x2) / 2), Math.round((y1 + y2) / 2)];
        const { x, y } = toGridPoint(layout, {
          longitude: position[0] / MICRODEGREES_PER_DEGREE,
          latitude: position[1] / MICRODEGREES_PER_DEGREE,
        });
        const riseFt = Math.hypot(
          getElevation(x + SLOPE_RADIUS, y) - getElevation(x - SLOPE_RADIUS, y),
          getElevation(x, y + SLOPE_RADIUS) - getElevation(x, y - SLOPE_RADIUS),
        );
        return {
          position,
          elevationFt,
          x,
          y,
          slope: riseFt / (2 * SLOPE_RADIUS * layout.cellSizeM),
        };
      }),
    )
    .filter(({ slope }) => slope <= MAX_SLOPE_FT_PER_M)
    .filter(({ x, y, elevationFt }) => Math.abs(getElevation(x, y) - elevationFt) <= MAX_ERROR_FT)
    .sort((a, b) => a.slope - b.slope);
}

/** Selects label anchors in passes of decreasing spacing, so that the map can thin them by zoom. */
export function selectLabelAnchors(
  layout: GridLayout,
  elevationsFt: Raster,
  lines: ContourLine[],
): LabelAnchor[] {
  const candidates = listCandidates(layout, elevationsFt, lines);
  const anchors: (LabelAnchor & { x: number; y: number })[] = [];
  for (const spacingM of SPACINGS_M) {
    for (const candidate of candidates) {
      const isClear = anchors.every(
        ({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y) * layout.cellSizeM >= spacingM,
      );
      if (isClear) anchors.push({ ...candidate, spacingM });
    }
  }
  return anchors;
}
