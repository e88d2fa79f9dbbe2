import { toCoordinate } from "@/depth/grid";

const LAYOUT = { cellSizeM: 20, originLat: 31, originLon: -97, rows: 120, cols: 120 };

/** A square lake, 1.5 miles on a side, whose cell at (x, y) is `getCellValue(x, y)`. */
export function buildGrid(getCellValue = () => 5600) {
  const cells = Uint16Array.from({ length: LAYOUT.rows * LAYOUT.cols }, (_value, index) =>
    getCellValue(index % LAYOUT.cols, Math.floor(index / LAYOUT.cols)),
  );
  return { ...LAYOUT, cells };
}

/** The center of the cell that is `x` cells from the west shore, midway from south to north. */
export function getCoordinate(x) {
  return toCoordinate(LAYOUT, { x: x + 0.5, y: 60.5 });
}
