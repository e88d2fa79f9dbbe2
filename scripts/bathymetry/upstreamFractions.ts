import { getCellIndex, toGridPoint } from "@/depth/grid";
import { LAKE } from "@/lake";
import type { Point } from "./geometry";
import { createRaster, getCellCenter, getValue, type Raster } from "./raster";
import { projectPosition, type LakeMask } from "./shoreline";

// Steps of up to two cells give 16 directions, so distances are within 3% of Euclidean ones.
const STEP_SIZES = [-2, -1, 0, 1, 2];

/** The shortest path over water from `startIndex`, in cells. Infinity where there is none. */
function computeWaterDistances(lake: LakeMask, startIndex: number): Raster {
  const steps = STEP_SIZES.flatMap((y) =>
    STEP_SIZES.map((x) => ({ offset: y * lake.layout.cols + x, length: Math.hypot(x, y) })),
  );
  const distances = createRaster(lake.layout, Infinity);
  distances[startIndex] = 0;
  // A Set iterates in insertion order, so it serves as a queue without duplicates.
  const queue = new Set([startIndex]);
  for (const cellIndex of queue) {
    queue.delete(cellIndex);
    for (const { offset, length } of steps) {
      const neighborIndex = cellIndex + offset;
      const distance = getValue(distances, cellIndex) + length;
      const isWater = getValue(lake.shoreDistancesM, neighborIndex) > 0;
      if (isWater && distance < getValue(distances, neighborIndex)) {
        distances[neighborIndex] = distance;
        queue.add(neighborIndex);
      }
    }
  }
  return distances;
}

function findDamCell({ layout, cellIndexes }: LakeMask): number {
  const dam = toGridPoint(layout, LAKE.dam);
  function computeDistance(cellIndex: number) {
    const { x, y } = getCellCenter(layout, cellIndex);
    return Math.hypot(x - dam.x, y - dam.y);
  }
  return cellIndexes.reduce((a, b) => (computeDistance(b) < computeDistance(a) ? b : a));
}

/**
 * How far each cell lies over water from the dam (0) toward an inlet (1). An inlet is the first
 * point of one of `channels` that is connected to the dam. Unconnected cells are 1.
 */
export function computeUpstreamFractions(lake: LakeMask, channels: Point[][]): Raster {
  const damDistances = computeWaterDistances(lake, findDamCell(lake));
  const distancesByInlet = channels.map((channel, channelIndex) => {
    const inletIndex = channel
      .map((position) => getCellIndex(lake.layout, ...projectPosition(lake.layout, position)))
      .find((cellIndex) => Number.isFinite(getValue(damDistances, cellIndex)));
    if (inletIndex === undefined) {
      throw new Error(`Channel ${channelIndex + 1} has no point inside the shoreline.`);
    }
    return computeWaterDistances(lake, inletIndex);
  });
  return damDistances.map((damDistance, cellIndex) => {
    if (damDistance === Infinity) return 1;
    const inletDistances = distancesByInlet.map((distances) => getValue(distances, cellIndex));
    return damDistance / (damDistance + Math.min(...inletDistances));
  });
}
