const METERS_PER_DEGREE = 111_195;

/** Values of `DepthGrid.cells` that are not elevations. */
export const LAND_CELL = 0;
export const NO_DATA_CELL = 1;
export const CELL_UNITS_PER_FOOT = 10;

export type Coordinate = { latitude: number; longitude: number };

/** Square cells. The origin is the southwest corner, and cells are ordered row by row from it. */
export type GridLayout = {
  cellSizeM: number;
  originLat: number;
  originLon: number;
  rows: number;
  cols: number;
};

export type DepthGrid = GridLayout & {
  /** Each cell's bottom elevation in tenths of a foot, or LAND_CELL, or NO_DATA_CELL. */
  cells: Uint16Array;
};

/** A position in cells east (`x`) and north (`y`) of the origin. */
export type GridPoint = { x: number; y: number };

/** `bottomElevFt` is null where the lake has no data. */
export type LakeCell = { bottomElevFt: number | null };

function getCellSizeDeg({ cellSizeM, originLat }: GridLayout) {
  const heightDeg = cellSizeM / METERS_PER_DEGREE;
  return { heightDeg, widthDeg: heightDeg / Math.cos((originLat * Math.PI) / 180) };
}

export function toGridPoint(layout: GridLayout, { latitude, longitude }: Coordinate): GridPoint {
  const { widthDeg, heightDeg } = getCellSizeDeg(layout);
  return {
    x: (longitude - layout.originLon) / widthDeg,
    y: (latitude - layout.originLat) / heightDeg,
  };
}

export function toCoordinate(layout: GridLayout, { x, y }: GridPoint): Coordinate {
  const { widthDeg, heightDeg } = getCellSizeDeg(layout);
  return { latitude: layout.originLat + y * heightDeg, longitude: layout.originLon + x * widthDeg };
}

/** The index of the cell that contains (`x`, `y`), or -1 outside the grid. */
export function getCellIndex({ rows, cols }: GridLayout, x: number, y: number): number {
  return x >= 0 && x < cols && y >= 0 && y < rows ? Math.floor(y) * cols + Math.floor(x) : -1;
}

/** The lake's cell at `coordinate`, in constant time, or null on land. */
export function findLakeCell(grid: DepthGrid, coordinate: Coordinate): LakeCell | null {
  const { x, y } = toGridPoint(grid, coordinate);
  const value = grid.cells[getCellIndex(grid, x, y)] ?? LAND_CELL;
  if (value === LAND_CELL) return null;
  return { bottomElevFt: value === NO_DATA_CELL ? null : value / CELL_UNITS_PER_FOOT };
}
