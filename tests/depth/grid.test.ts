import * as fc from "fast-check";
import { decodeIntegers, encodeIntegers } from "@/depth/deltaEncoding";
import { estimateDepth } from "@/depth/estimate";
import { findLakeCell, LAND_CELL, NO_DATA_CELL } from "@/depth/grid";
import { decodeGrid, encodeGrid } from "@/depth/gridAsset";

// A cell spans 0.00018° of latitude and 0.00021° of longitude. The southern row is first.
const GRID = {
  cellSizeM: 20,
  originLat: 31,
  originLon: -97,
  rows: 2,
  cols: 2,
  cells: Uint16Array.of(5600, LAND_CELL, NO_DATA_CELL, 5937),
};

describe("findLakeCell", () => {
  test.each([
    ["the elevation of the southwest cell", 31.0001, -96.9999, { bottomElevFt: 560 }],
    ["the elevation of the northeast cell", 31.0003, -96.9997, { bottomElevFt: 593.7 }],
    ["a null elevation for a cell without data", 31.0003, -96.9999, { bottomElevFt: null }],
    ["null on land", 31.0001, -96.9997, null],
    ["null east of the grid, without wrapping to the next row", 31.0001, -96.9995, null],
    ["null south of the grid", 30.9999, -96.9999, null],
    ["null for a coordinate that is not a number", NaN, NaN, null],
  ])("returns %s", (_description, latitude, longitude, expected) => {
    expect(findLakeCell(GRID, { latitude, longitude })).toEqual(expected);
  });
});

describe("estimateDepth", () => {
  test.each([
    [560, 594, { kind: "depth", depthFt: 34 }],
    [591.6, 592.1, { kind: "depth", depthFt: 1 }],
    [591.6, 592.09, { kind: "likelyDry" }],
    [590, 578.6, { kind: "likelyDry" }],
    [null, 594, { kind: "unknown" }],
    [560, null, { kind: "unknown" }],
  ])("a bottom of %s ft at a level of %s ft is %j", (bottomElevFt, levelFt, expected) => {
    expect(estimateDepth(bottomElevFt, levelFt)).toEqual(expected);
  });
});

describe("the stored form", () => {
  test("encodes an integer as the polyline algorithm does", () => {
    expect(encodeIntegers([-17998321])).toBe("`~oia@");
  });

  test("restores any list of integers", () => {
    const integerLists = fc.array(fc.integer({ min: -180e6, max: 180e6 }));

    fc.assert(
      fc.property(integerLists, (integers) => {
        expect(decodeIntegers(encodeIntegers(integers))).toEqual(integers);
      }),
      { seed: 1 },
    );
  });

  test("restores a grid whose first and last cells are in the lake", () => {
    expect(decodeGrid(encodeGrid(GRID))).toEqual(GRID);
  });
});
