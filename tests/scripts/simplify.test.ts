import { simplifyRings } from "../../scripts/bathymetry/simplify";
import { countCrossings } from "../depth/support";

function buildCircle(radius, vertexCount) {
  const points = Array.from({ length: vertexCount }, (_value, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return [Math.round(radius * Math.cos(angleRad)), Math.round(radius * Math.sin(angleRad))];
  });
  return [...points, points[0]];
}

test("counts a shared ring once for each use", () => {
  const [{ ring }] = simplifyRings([{ ring: buildCircle(10_000, 200), useCount: 2 }], 100);

  expect(ring.length).toBeLessThanOrEqual(50);
});

test("keeps close rings from crossing", () => {
  const rings = [buildCircle(10_000, 200), buildCircle(9950, 317)];
  const simplified = simplifyRings(
    rings.map((ring) => ({ ring, useCount: 1 })),
    40,
  );

  expect(countCrossings(simplified.map(({ ring }) => ring))).toBe(0);
});

test("rejects a limit that cannot be met", () => {
  expect(() => simplifyRings([{ ring: buildCircle(100, 8), useCount: 1 }], 3)).toThrow(
    "The contours cannot be simplified to 3 vertices.",
  );
});
