import { readdirSync, statSync } from "node:fs";
import { area } from "@turf/area";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { findLakeCell } from "@/depth/grid";
import { loadContourLayer, loadDepthGrid } from "@/depth/loaders";
import { DEPTH_SOURCE } from "@/depth/metadata";
import { countCrossings, measureLake } from "./support";

const grid = loadDepthGrid();
const { bands, labels } = loadContourLayer();
const rings = bands.features.flatMap(({ geometry }) => geometry.coordinates);

const getDepthAtPool = ([latitude, longitude]) =>
  594 - findLakeCell(grid, { latitude, longitude }).bottomElevFt;

// Rows of the Texas Water Development Board's 2003 table.
describe.each([
  [560, 5509, 137_929],
  [580, 9420, 284_429],
  [590, 11_355, 388_218],
])("at %d ft", (levelFt, expectedAcres, expectedAcreFt) => {
  const { areaAcres, volumeAcreFt } = measureLake(grid, levelFt);

  test("the surface area is within 2% of the state's table", () => {
    expect(Math.abs(areaAcres / expectedAcres - 1)).toBeLessThan(0.02);
  });

  test("the volume is within 2% of the state's table", () => {
    expect(Math.abs(volumeAcreFt / expectedAcreFt - 1)).toBeLessThan(0.02);
  });
});

describe("the grid", () => {
  test("is recorded as modeled", () => {
    expect(DEPTH_SOURCE).toBe("modeled");
  });

  test("is about 100 ft deep near the dam", () => {
    expect(Math.abs(getDepthAtPool([31.111, -97.481]) - 100)).toBeLessThan(10);
  });

  test.each([
    ["Leon River", [31.1425, -97.496], [31.19, -97.506], [31.236, -97.461], [31.262, -97.479]],
    ["Cowhouse Creek", [31.138, -97.514], [31.148, -97.548], [31.165, -97.57], [31.181, -97.6]],
  ])("shoals up the %s arm", (_name, ...positions) => {
    const depthsFt = positions.map(getDepthAtPool);

    expect(depthsFt).toEqual(depthsFt.toSorted((a, b) => b - a));
    expect(depthsFt.at(-1)).toBeLessThan(15);
  });

  test("has land at Temple’s Lake Park, on a peninsula", () => {
    expect(findLakeCell(grid, { latitude: 31.132839, longitude: -97.494972 })).toBeNull();
  });
});

describe("the contour bands", () => {
  test("descend from pool in steps of 5 ft", () => {
    expect([...new Set(bands.features.map(({ properties }) => properties.upperElevFt))]).toEqual([
      594, 589, 584, 579, 574, 569, 564, 559, 554, 549, 544, 539, 534, 529, 524, 519, 514, 509, 504,
      499, 494, 489,
    ]);
  });

  test("never cross", () => {
    expect(countCrossings(rings)).toBe(0);
  });

  test("add up to the shoreline's 12,407 acres, so none covers another", () => {
    expect(area(bands) / 4046.856 / 12_407).toBeCloseTo(1, 2);
  });

  test.each([
    [31.12318, -97.50412],
    [31.148, -97.548],
    [31.236, -97.461],
  ])("agree with the grid at %d, %d", (latitude, longitude) => {
    const { bottomElevFt } = findLakeCell(grid, { latitude, longitude });
    const band = bands.features.find((band) => booleanPointInPolygon([longitude, latitude], band));

    expect(band.properties.upperElevFt).toBeGreaterThanOrEqual(bottomElevFt);
    expect(band.properties.lowerElevFt).toBeLessThanOrEqual(bottomElevFt);
  });

  test("have labels within 1 ft of the grid's elevation", () => {
    const errorsFt = labels.map((label) =>
      Math.abs(findLakeCell(grid, label).bottomElevFt - label.elevationFt),
    );

    expect(labels.length).toBeGreaterThan(100);
    expect(Math.max(...errorsFt)).toBeLessThanOrEqual(1);
  });
});

describe("the limits", () => {
  test("the assets total at most 1.5 MB", () => {
    const sizes = readdirSync("assets/lake").map((name) => statSync(`assets/lake/${name}`).size);

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_500_000);
  });

  test("bands and labels have at most 25,000 vertices", () => {
    expect(rings.flat().length + labels.length).toBeLessThanOrEqual(25_000);
  });

  test("there are at most 200 polygons", () => {
    expect(bands.features.length).toBeLessThanOrEqual(200);
  });
});
