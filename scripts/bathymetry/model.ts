import { scaleLinear } from "d3-scale";
import { LAKE } from "@/lake";
import type { Point, Segment } from "./geometry";
import type { AreaTableRow } from "./inputs";
import {
  computeDistances,
  createRaster,
  getCellCenter,
  getValue,
  smoothCells,
  type Raster,
} from "./raster";
import { MAX_SHORE_DISTANCE_M, type LakeMask } from "./shoreline";
import { computeUpstreamFractions } from "./upstreamFractions";

const SQUARE_METERS_PER_ACRE = 4046.856;
/** The terrain file shows the water surface, at 588.9 ft, wherever the lakebed is lower. */
const MIN_TERRAIN_FT = 589.2;
/** The banks level off at this distance from shore. */
const BANK_WIDTH_M = 250;
/** The share of the depth that the valley floor adds beyond the banks. */
const FLOOR_WEIGHT = 0.15;
const SMOOTHING_SIGMA_M = 50;

type ModelInputs = { terrainFt: Raster; channels: Point[][]; areaTable: AreaTableRow[] };

/** The valley's cross section: 0 at the shore, and 1 at MAX_SHORE_DISTANCE_M. */
function computeCrossSection(shoreDistanceM: number): number {
  const bank = Math.sin((Math.PI / 2) * Math.min(1, shoreDistanceM / BANK_WIDTH_M));
  return (1 - FLOOR_WEIGHT) * bank + (FLOOR_WEIGHT * shoreDistanceM) / MAX_SHORE_DISTANCE_M;
}

/** A unitless value that orders the cells by depth. Exposed terrain counts as shore. */
function computeRelativeDepths(lake: LakeMask, channels: Point[][], exposedCells: Set<number>) {
  const { layout, cellIndexes, shoreDistancesM } = lake;
  const exposedPoints = [...exposedCells].map((cellIndex): Segment => {
    const { x, y } = getCellCenter(layout, cellIndex);
    const center: Point = [x, y];
    return [center, center];
  });
  const exposedDistancesM = computeDistances(layout, exposedPoints, MAX_SHORE_DISTANCE_M);
  const relativeDepths = computeUpstreamFractions(lake, channels).map((fraction, cellIndex) => {
    const distanceM = Math.min(
      getValue(shoreDistancesM, cellIndex),
      getValue(exposedDistancesM, cellIndex),
    );
    return computeCrossSection(Math.max(0, distanceM)) * (1 - fraction);
  });
  return smoothCells(layout, relativeDepths, cellIndexes, SMOOTHING_SIGMA_M);
}

/**
 * Assigns elevations by rank, so that the area below each one matches `areaTable`. Real terrain
 * replaces the result wherever it is shallower.
 */
export function modelLakebed(lake: LakeMask, inputs: ModelInputs): Raster {
  const { terrainFt, channels, areaTable } = inputs;
  const exposedCells = new Set(
    lake.cellIndexes.filter((cellIndex) => getValue(terrainFt, cellIndex) >= MIN_TERRAIN_FT),
  );
  const relativeDepths = computeRelativeDepths(lake, channels, exposedCells);
  const rankedCells = [
    ...lake.cellIndexes
      .filter((cellIndex) => !exposedCells.has(cellIndex))
      .sort((a, b) => getValue(relativeDepths, b) - getValue(relativeDepths, a)),
    ...[...exposedCells].sort((a, b) => getValue(terrainFt, a) - getValue(terrainFt, b)),
  ];

  const rows = areaTable.filter(({ elevationFt }) => elevationFt <= LAKE.poolFt);
  const getElevationAtArea = scaleLinear(
    rows.map(({ areaAcres }) => areaAcres),
    rows.map(({ elevationFt }) => elevationFt),
  ).clamp(true);
  const cellAreaAcres = lake.layout.cellSizeM ** 2 / SQUARE_METERS_PER_ACRE;

  const elevationsFt = createRaster(lake.layout, NaN);
  for (const [rank, cellIndex] of rankedCells.entries()) {
    const modeledFt = getElevationAtArea((rank + 1) * cellAreaAcres);
    elevationsFt[cellIndex] = exposedCells.has(cellIndex)
      ? Math.max(modeledFt, getValue(terrainFt, cellIndex))
      : modeledFt;
  }
  return elevationsFt;
}
