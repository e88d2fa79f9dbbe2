import {
  CELL_UNITS_PER_FOOT,
  getCellIndex,
  LAND_CELL,
  toGridPoint,
  type Coordinate,
  type DepthGrid,
  type GridPoint,
} from "@/depth/grid";

const METERS_PER_MILE = 1609.344;
const MAX_WATER_DISTANCE_M = 400;
const RAY_OFFSETS_DEG = [-20, -10, 0, 10, 20];
/** A ray ends at this many dry cells in a row. Fewer can be a corner of the grid's stepped shore. */
const SHORE_CELL_COUNT = 3;

/** The lake at one level. */
export type WaterSurface = { grid: DepthGrid; levelFt: number };

/** A lake cell without data counts as wet, which never overstates the shelter. */
function isWet({ grid, levelFt }: WaterSurface, x: number, y: number): boolean {
  const value = grid.cells[getCellIndex(grid, x, y)] ?? LAND_CELL;
  return value !== LAND_CELL && value < levelFt * CELL_UNITS_PER_FOOT;
}

/** The center of the wet cell nearest to `coordinate`, or null when none is within 400 m. */
export function findNearestWetCell(water: WaterSurface, coordinate: Coordinate): GridPoint | null {
  const start = toGridPoint(water.grid, coordinate);
  let radius = MAX_WATER_DISTANCE_M / water.grid.cellSizeM;
  let nearestCell: GridPoint | null = null;
  for (let y = Math.floor(start.y - radius) + 0.5; y <= start.y + radius; y++) {
    for (let x = Math.floor(start.x - radius) + 0.5; x <= start.x + radius; x++) {
      const distance = Math.hypot(x - start.x, y - start.y);
      if (distance < radius && isWet(water, x, y)) {
        nearestCell = { x, y };
        radius = distance;
      }
    }
  }
  return nearestCell;
}

function measureRayM(water: WaterSurface, { x, y }: GridPoint, bearingDeg: number): number {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  const [stepX, stepY] = [Math.sin(bearingRad), Math.cos(bearingRad)];
  let lastWetStep = 0;
  for (let step = 1; step - lastWetStep <= SHORE_CELL_COUNT; step++) {
    if (isWet(water, x + step * stepX, y + step * stepY)) lastWetStep = step;
  }
  return lastWetStep * water.grid.cellSizeM;
}

/** The mean distance over water from `start`, along five rays within 20° of `bearingDeg`. */
export function measureOpenWaterMi(
  water: WaterSurface,
  start: GridPoint,
  bearingDeg: number,
): number {
  const totalM = RAY_OFFSETS_DEG.reduce(
    (sum, offsetDeg) => sum + measureRayM(water, start, bearingDeg + offsetDeg),
    0,
  );
  return totalM / RAY_OFFSETS_DEG.length / METERS_PER_MILE;
}
