export type Point = [x: number, y: number];

/** A closed ring: its last point repeats its first. */
export type Ring = Point[];

export type Segment = [start: Point, end: Point];

export function listSegments(ring: Ring): Segment[] {
  return ring.slice(1).map((end, index) => [ring[index] ?? end, end]);
}

/** Positive when `a`, `b` and `c` are in counterclockwise order. */
export function computeTriangleArea(a: Point, b: Point, c: Point): number {
  return ((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0])) / 2;
}

/** Positive when `ring` is counterclockwise. */
export function computeSignedArea(ring: Ring): number {
  const [origin = [0, 0]] = ring;
  return listSegments(ring).reduce((sum, [a, b]) => sum + computeTriangleArea(origin, a, b), 0);
}

export function computeSegmentDistance(x: number, y: number, [start, end]: Segment): number {
  const [offsetX, offsetY] = [x - start[0], y - start[1]];
  const [lengthX, lengthY] = [end[0] - start[0], end[1] - start[1]];
  const projection = (offsetX * lengthX + offsetY * lengthY) / (lengthX ** 2 + lengthY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.sqrt((offsetX - fraction * lengthX) ** 2 + (offsetY - fraction * lengthY) ** 2);
}
