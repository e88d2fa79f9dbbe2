import { decodeIntegers, encodeIntegers } from "@/depth/deltaEncoding";
import { LAND_CELL, type DepthGrid, type GridLayout } from "@/depth/grid";

/** The stored form of a DepthGrid, which omits land. */
export type GridAsset = GridLayout & {
  /** The start and the exclusive end of each run of lake cells, as cell indexes. */
  runBounds: string;
  lakeCells: string;
};

export function encodeGrid({ cells, ...layout }: DepthGrid): GridAsset {
  const isLake = (cellIndex: number) => (cells[cellIndex] ?? LAND_CELL) !== LAND_CELL;
  const runBounds: number[] = [];
  for (let cellIndex = 0; cellIndex <= cells.length; cellIndex++) {
    if (isLake(cellIndex) !== isLake(cellIndex - 1)) runBounds.push(cellIndex);
  }
  const lakeCells = [...cells].filter((value) => value !== LAND_CELL);
  return { ...layout, runBounds: encodeIntegers(runBounds), lakeCells: encodeIntegers(lakeCells) };
}

export function decodeGrid({ runBounds, lakeCells, ...layout }: GridAsset): DepthGrid {
  const bounds = decodeIntegers(runBounds);
  const values = new Uint16Array(decodeIntegers(lakeCells));
  const cells = new Uint16Array(layout.rows * layout.cols);
  let valueIndex = 0;
  for (let boundIndex = 0; boundIndex < bounds.length; boundIndex += 2) {
    const [start = 0, end = 0] = bounds.slice(boundIndex, boundIndex + 2);
    cells.set(values.subarray(valueIndex, valueIndex + end - start), start);
    valueIndex += end - start;
  }
  return { ...layout, cells };
}
