import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { ContourAsset, EncodedPositions } from "@/depth/contours";
import { encodeIntegers } from "@/depth/deltaEncoding";
import { LAKE } from "@/lake";
import { INTERVAL_FT, traceContourLines, type ContourLine } from "./contourLines";
import type { Point } from "./geometry";
import { selectLabelAnchors, type LabelAnchor } from "./labels";
import type { Raster } from "./raster";
import type { LakeMask } from "./shoreline";
import { simplifyRings } from "./simplify";

const MAX_POLYGON_COUNT = 200;
/** This leaves room for the label anchors within the map's limit of 25,000 vertices. */
const MAX_VERTEX_COUNT = 24_200;
const MIN_RING_AREA_M2 = 1500;

function isIsland({ elevationFt, isDepression }: ContourLine): boolean {
  return elevationFt === LAKE.poolFt && !isDepression;
}

/**
 * The largest lines, in descending order of area. Each one but an island starts a polygon. A line
 * is larger than those inside it, so none is kept without the lines around it.
 */
function selectLargestLines(lines: ContourLine[]): ContourLine[] {
  const sortedLines = lines.toSorted((a, b) => b.areaM2 - a.areaM2);
  const firstExcessLine = sortedLines.filter((line) => !isIsland(line))[MAX_POLYGON_COUNT];
  const minAreaM2 = Math.max(MIN_RING_AREA_M2, firstExcessLine?.areaM2 ?? 0);
  return sortedLines.filter(({ areaM2 }) => areaM2 > minAreaM2);
}

/** The smallest of `sortedLines` around `line`. Lines never cross, so one point decides. */
function findParent(line: ContourLine, sortedLines: ContourLine[]): ContourLine | undefined {
  const [point = []] = line.ring;
  return sortedLines.findLast(
    (other) =>
      other !== line &&
      booleanPointInPolygon(point, { type: "Polygon", coordinates: [other.ring] }),
  );
}

function encodePositions(points: Point[]): EncodedPositions {
  return [encodeIntegers(points.map(([x]) => x)), encodeIntegers(points.map(([, y]) => y))];
}

/** Each band is the area inside one line, less the lines directly inside it. */
function buildBands(sortedLines: ContourLine[]): ContourAsset["bands"] {
  const childrenByParent = Map.groupBy(sortedLines, (line) => findParent(line, sortedLines));
  return sortedLines
    .filter((line) => !isIsland(line))
    .map((line) => {
      const holes = (childrenByParent.get(line) ?? []).map(({ ring }) => ring.toReversed());
      return {
        upperElevFt: line.elevationFt + (line.isDepression ? 0 : INTERVAL_FT),
        rings: [line.ring, ...holes].map(encodePositions),
      };
    })
    .sort((a, b) => b.upperElevFt - a.upperElevFt);
}

function buildLabelGroups(anchors: LabelAnchor[]): ContourAsset["labelGroups"] {
  return [...Map.groupBy(anchors, ({ spacingM }) => spacingM)].flatMap(([spacingM, tier]) =>
    [...Map.groupBy(tier, ({ elevationFt }) => elevationFt)].map(([elevationFt, group]) => ({
      elevationFt,
      spacingM,
      positions: encodePositions(group.map(({ position }) => position)),
    })),
  );
}

export function buildContourAsset(lake: LakeMask, elevationsFt: Raster): ContourAsset {
  const tracedLines = selectLargestLines(traceContourLines(lake, elevationsFt));
  const lines = simplifyRings(
    // A line below pool is part of the bands on both of its sides.
    tracedLines.map((line) => ({ ...line, useCount: line.elevationFt < LAKE.poolFt ? 2 : 1 })),
    MAX_VERTEX_COUNT,
  );
  return {
    intervalFt: INTERVAL_FT,
    bands: buildBands(lines),
    labelGroups: buildLabelGroups(selectLabelAnchors(lake.layout, elevationsFt, lines)),
  };
}
