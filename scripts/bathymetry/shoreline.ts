import { getBounds } from "geolib";
import { toCoordinate, toGridPoint, type GridLayout } from "@/depth/grid";
import type { LakeMetadata } from "@/depth/metadata";
import { listSegments, type Point, type Ring, type Segment } from "./geometry";
import { computeDistances, type Raster } from "./raster";

const CELL_SIZE_M = 20;
const MARGIN_CELL_COUNT = 3;
const MAX_CELL_COUNT = 4_000_000;
export const MAX_SHORE_DISTANCE_M = 700;

export type LakeMask = {
  layout: GridLayout;
  bounds: LakeMetadata["bounds"];
  /** The cells whose centers are inside the shoreline and outside its islands. */
  cellIndexes: number[];
  /** Positive in the lake and negative on land, up to MAX_SHORE_DISTANCE_M. */
  shoreDistancesM: Raster;
};

function createLayout({ west, south, east, north }: LakeMask["bounds"]): GridLayout {
  const base = { cellSizeM: CELL_SIZE_M, originLat: south, originLon: west, rows: 0, cols: 0 };
  const origin = toCoordinate(base, { x: -MARGIN_CELL_COUNT, y: -MARGIN_CELL_COUNT });
  const corner = toGridPoint(base, { latitude: north, longitude: east });
  const rows = Math.ceil(corner.y) + 2 * MARGIN_CELL_COUNT;
  const cols = Math.ceil(corner.x) + 2 * MARGIN_CELL_COUNT;
  if (rows * cols > MAX_CELL_COUNT) {
    throw new Error(`The shoreline spans ${rows * cols} cells; the limit is ${MAX_CELL_COUNT}.`);
  }
  const originLat = Number(origin.latitude.toFixed(6));
  const originLon = Number(origin.longitude.toFixed(6));
  return { ...base, originLat, originLon, rows, cols };
}

/** An even-odd scanline fill. */
function listEnclosedCells({ rows, cols }: GridLayout, segments: Segment[]): number[] {
  const cellIndexes: number[] = [];
  for (let row = 0; row < rows; row++) {
    const y = row + 0.5;
    const crossings = segments
      .filter(([[, y1], [, y2]]) => Math.min(y1, y2) <= y && y < Math.max(y1, y2))
      .map(([[x1, y1], [x2, y2]]) => x1 + ((y - y1) / (y2 - y1)) * (x2 - x1));
    for (let col = 0; col < cols; col++) {
      const crossingCount = crossings.filter((x) => x < col + 0.5).length;
      if (crossingCount % 2 === 1) cellIndexes.push(row * cols + col);
    }
  }
  return cellIndexes;
}

export function projectPosition(layout: GridLayout, [longitude, latitude]: Point): Point {
  const { x, y } = toGridPoint(layout, { latitude, longitude });
  return [x, y];
}

export function rasterizeShoreline(rings: Ring[]): LakeMask {
  const { minLng, minLat, maxLng, maxLat } = getBounds(rings.flat());
  const bounds = { west: minLng, south: minLat, east: maxLng, north: maxLat };
  const layout = createLayout(bounds);
  const segments = rings.flatMap((ring) =>
    listSegments(ring.map((position) => projectPosition(layout, position))),
  );
  const cellIndexes = listEnclosedCells(layout, segments);
  if (cellIndexes.length === 0) throw new Error(`The shoreline encloses no ${CELL_SIZE_M} m cell.`);

  const lakeCells = new Set(cellIndexes);
  const shoreDistancesM = computeDistances(layout, segments, MAX_SHORE_DISTANCE_M).map(
    (distanceM, cellIndex) => (lakeCells.has(cellIndex) ? distanceM : -distanceM),
  );
  return { layout, bounds, cellIndexes, shoreDistancesM };
}
