import { computeTriangleArea, type Point, type Ring } from "./geometry";

const TOLERANCE_GROWTH_FACTOR = 1.05;

/** `useCount` is the number of polygons that repeat the ring's vertices. */
type SharedRing = { ring: Ring; useCount: number };
type Triangle = [Point, Point, Point];

function isInTriangle(point: Point, [a, b, c]: Triangle): boolean {
  if (point[1] < Math.min(a[1], b[1], c[1]) || point[1] > Math.max(a[1], b[1], c[1])) return false;
  const areas = [
    computeTriangleArea(a, b, point),
    computeTriangleArea(b, c, point),
    computeTriangleArea(c, a, point),
  ];
  return areas.every((area) => area >= 0) || areas.every((area) => area <= 0);
}

/** Returns a test of whether a triangle of `points` contains any other of them. */
function createOverlapTest(points: Point[]) {
  const sortedPoints = points.toSorted((a, b) => a[0] - b[0] || a[1] - b[1]);
  const sortIndexes = new Map(sortedPoints.map((point, index) => [point, index]));
  return (triangle: Triangle) => {
    // A point inside a triangle sorts between its first and last corners.
    const cornerIndexes = triangle.map((corner) => sortIndexes.get(corner) ?? 0);
    return sortedPoints
      .slice(Math.min(...cornerIndexes), Math.max(...cornerIndexes))
      .some((point) => isInTriangle(point, triangle) && !triangle.includes(point));
  };
}

/** Removes each vertex whose triangle with its neighbors is removable, but never two in a row. */
function removeVertices(ring: Ring, isRemovable: (triangle: Triangle) => boolean): Ring {
  const points = ring.slice(1);
  for (let index = 0; index < points.length && points.length > 3; index++) {
    const triangle = [-1, 0, 1].map((offset) => points.at((index + offset) % points.length));
    if (isRemovable(triangle as Triangle)) points.splice(index, 1);
  }
  return [...points.slice(-1), ...points];
}

function countVertices(rings: SharedRing[]): number {
  return rings.reduce((sum, { ring, useCount }) => sum + ring.length * useCount, 0);
}

/**
 * Visvalingam-Whyatt simplification of all `rings` together, down to `maxVertexCount`. A vertex
 * stays while its triangle contains another, so rings that did not cross never do.
 */
export function simplifyRings<T extends SharedRing>(rings: T[], maxVertexCount: number): T[] {
  let simplifiedRings = rings;
  let areaTolerance = 1;
  while (countVertices(simplifiedRings) > maxVertexCount) {
    if (areaTolerance > Number.MAX_SAFE_INTEGER) {
      throw new Error(`The contours cannot be simplified to ${maxVertexCount} vertices.`);
    }
    const hasOverlap = createOverlapTest(simplifiedRings.flatMap(({ ring }) => ring.slice(1)));
    simplifiedRings = simplifiedRings.map((sharedRing) => {
      const maxArea = areaTolerance * sharedRing.useCount;
      const isRemovable = (triangle: Triangle) =>
        Math.abs(computeTriangleArea(...triangle)) <= maxArea && !hasOverlap(triangle);
      return { ...sharedRing, ring: removeVertices(sharedRing.ring, isRemovable) };
    });
    areaTolerance *= TOLERANCE_GROWTH_FACTOR;
  }
  return simplifiedRings;
}
