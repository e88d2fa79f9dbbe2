import { MICRODEGREES_PER_DEGREE } from "@/depth/contours";
import { getCellIndex, toGridPoint, type GridLayout } from "@/depth/grid";
import { LAKE } from "@/lake";
import type { ContourLine } from "./contourLines";
import { listSegments, type Point } from "./geometry";
import { getValue, type Raster } from "./raster";

const SPACINGS_M = [2000, 1000, 500, 250];
/** The distance, in cells, at which the slope around a label is sampled. */
const SLOPE_RADIUS = 2;

export type LabelAnchor = { position: Point; elevationFt: number; spacingM: number };

/** The midpoint of every contour segment that is clear of land, gentlest slope first. */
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
        const slope = Math.hypot(
          getElevation(x + SLOPE_RADIUS, y) - getElevation(x - SLOPE_RADIUS, y),
          getElevation(x, y + SLOPE_RADIUS) - getElevation(x, y - SLOPE_RADIUS),
        );
        return { position, elevationFt, x, y, slope };
      }),
    )
    .filter(({ slope }) => !Number.isNaN(slope))
    .sort((a, b) => a.slope - b.slope);
}

/**
 * Selects label anchors in passes of decreasing spacing, so that the map can thin them by zoom.
 * Gentle slopes come first, because a label there touches only its own contour.
 */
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
