import { LAKE } from "@/lake";

export const CANVAS_WIDTH = 358;
export const CANVAS_HEIGHT = 300;
export const DAM_CENTER_X = 228;

const STREAMBED_Y = 268;
const UNITS_PER_FOOT = 1.08;
const REFERENCE_LABEL_HEIGHT = 18;
const LEVEL_LABEL_HEIGHT = 46;

/** The cross-section is to scale vertically. Its slopes are steeper than the real dam's. */
export function getElevationY(elevationFt: number): number {
  return STREAMBED_Y - (elevationFt - LAKE.streambedFt) * UNITS_PER_FOOT;
}

function getReferenceLabelFrame(elevationFt: number) {
  const top = getElevationY(elevationFt) - REFERENCE_LABEL_HEIGHT - 3;
  return { top, height: REFERENCE_LABEL_HEIGHT };
}

/** The labels share one column. The level's stays under both the surface and the pool line. */
export function getLabelFrames(levelFt: number) {
  return {
    spillway: getReferenceLabelFrame(LAKE.spillwayFt),
    pool: getReferenceLabelFrame(LAKE.poolFt),
    level: { top: getElevationY(Math.min(levelFt, LAKE.poolFt)) + 12, height: LEVEL_LABEL_HEIGHT },
  };
}
