import { getCellIndex, type GridLayout, type GridPoint } from "@/depth/grid";
import { computeSegmentDistance, type Segment } from "./geometry";

/** One value for each cell of a GridLayout. */
export type Raster = Float64Array;

export function createRaster({ rows, cols }: GridLayout, value: number): Raster {
  return new Float64Array(rows * cols).fill(value);
}

/** NaN when `cellIndex` is outside the raster. */
export function getValue(raster: Raster, cellIndex: number): number {
  return raster[cellIndex] ?? NaN;
}

export function getCellCenter({ cols }: GridLayout, cellIndex: number): GridPoint {
  return { x: (cellIndex % cols) + 0.5, y: Math.floor(cellIndex / cols) + 0.5 };
}

/** The meters from each cell's center to the nearest of `segments`, up to `maxDistanceM`. */
export function computeDistances(layout: GridLayout, segments: Segment[], maxDistanceM: number) {
  const distancesM = createRaster(layout, maxDistanceM);
  const radius = maxDistanceM / layout.cellSizeM;
  for (const segment of segments) {
    const [[x1, y1], [x2, y2]] = segment;
    for (let y = Math.floor(Math.min(y1, y2) - radius); y < Math.max(y1, y2) + radius; y++) {
      for (let x = Math.floor(Math.min(x1, x2) - radius); x < Math.max(x1, x2) + radius; x++) {
        const cellIndex = getCellIndex(layout, x, y);
        const distanceM = computeSegmentDistance(x + 0.5, y + 0.5, segment) * layout.cellSizeM;
        if (distanceM < getValue(distancesM, cellIndex)) distancesM[cellIndex] = distanceM;
      }
    }
  }
  return distancesM;
}

/**
 * Approximates a Gaussian blur of standard deviation `sigmaM` by diffusion. Only the cells at
 * `cellIndexes` change, so values do not spread across land. None may lie on the grid's edge.
 */
export function smoothCells(
  { cols, cellSizeM }: GridLayout,
  raster: Raster,
  cellIndexes: number[],
  sigmaM: number,
): Raster {
  // Each pass adds a variance of 0.4 square cells along both axes.
  const passCount = Math.round((sigmaM / cellSizeM) ** 2 / 0.4);
  const offsets = [0, -1, 1, -cols, cols];
  const smoothed = raster.slice();
  for (let passIndex = 0; passIndex < passCount; passIndex++) {
    const previous = smoothed.slice();
    for (const cellIndex of cellIndexes) {
      const total = offsets.reduce(
        (sum, offset) => sum + getValue(previous, cellIndex + offset),
        0,
      );
      smoothed[cellIndex] = total / offsets.length;
    }
  }
  return smoothed;
}
