import { LAND_CELL, NO_DATA_CELL } from "@/depth/grid";

const SQUARE_METERS_PER_ACRE = 4046.856;

/** The surface area and the volume of the water in `grid` at `levelFt`. */
export function measureLake({ cells, cellSizeM }, levelFt) {
  const cellAreaAcres = cellSizeM ** 2 / SQUARE_METERS_PER_ACRE;
  const wetCells = cells.filter(
    (value) => value !== LAND_CELL && value !== NO_DATA_CELL && value <= levelFt * 10,
  );
  return {
    areaAcres: wetCells.length * cellAreaAcres,
    volumeAcreFt: wetCells.reduce((sum, value) => sum + levelFt - value / 10, 0) * cellAreaAcres,
  };
}

const getSide = ({ start, end }, point) =>
  (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);

const separatesEnds = (line, { start, end }) => getSide(line, start) * getSide(line, end) < 0;

/** The number of pairs of segments of `rings` that cross. Touching does not count. */
export function countCrossings(rings) {
  const segments = rings
    .flatMap((ring) => ring.slice(1).map((point, index) => [ring[index], point]))
    .map(([a, b]) => (a[0] <= b[0] ? { start: a, end: b } : { start: b, end: a }))
    .sort((a, b) => a.start[0] - b.start[0]);
  let crossingCount = 0;
  let activeSegments = [];
  for (const segment of segments) {
    activeSegments = activeSegments.filter((other) => other.end[0] >= segment.start[0]);
    crossingCount += activeSegments.filter(
      (other) => separatesEnds(segment, other) && separatesEnds(other, segment),
    ).length;
    activeSegments.push(segment);
  }
  return crossingCount;
}
