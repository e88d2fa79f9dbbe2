/** @jest-environment node */
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { countCrossings, measureLake } from "../depth/support";
import { buildGeoTiff, generateLake } from "./syntheticLake";

const generateFromSurvey = (survey, ...options) =>
  generateLake({ "survey.tif": survey }, ["--survey=survey.tif", ...options]);

function listBandElevationsAt(lake, x, y) {
  return lake.bands
    .filter((band) => booleanPointInPolygon(lake.toPosition(x, y), band))
    .map(({ properties }) => properties.upperElevFt);
}

describe("the model", () => {
  let lake;
  beforeAll(async () => {
    const getTerrainFt = (x, y) => (x > 6 && y > 8 ? 595 : 588.9);
    lake = await generateLake({
      "dem-10m.tif": buildGeoTiff((x, y) => getTerrainFt(x, y) * 0.3048),
    });
  });

  test("is recorded as modeled", () => {
    expect(lake.metadata.source).toBe("modeled");
  });

  test("matches the table's area", () => {
    expect(measureLake(lake.grid, 580).areaAcres).toBeCloseTo(100, 0);
  });

  test("deepens away from the shore", () => {
    expect(lake.getCell(4, 3).bottomElevFt).toBeLessThan(lake.getCell(7.5, 3).bottomElevFt);
  });

  test("shoals from the dam toward the inlet", () => {
    expect(lake.getCell(4, 3).bottomElevFt).toBeLessThan(lake.getCell(4, 7).bottomElevFt);
  });

  test("takes the terrain where it is shallower", () => {
    expect(lake.getCell(6.5, 8.5)).toEqual({ bottomElevFt: 595 });
  });

  test("leaves an island as land", () => {
    expect(lake.getCell(1.5, 5.25)).toBeNull();
  });

  test("draws no band on an island", () => {
    expect(listBandElevationsAt(lake, 1.5, 5.25)).toEqual([]);
  });
});

describe("a survey", () => {
  let lake;
  beforeAll(async () => {
    function getElevationFt(x, y) {
      if (y > 8) return -9999;
      return Math.hypot(x - 5, y - 5) < 1 ? 572 : 560;
    }
    lake = await generateFromSurvey(buildGeoTiff(getElevationFt, { GDAL_NODATA: "-9999" }));
  });

  test("is recorded as surveyed", () => {
    expect(lake.metadata.source).toBe("surveyed");
  });

  test("replaces the model's elevations", () => {
    expect(lake.getCell(4, 2)).toEqual({ bottomElevFt: 560 });
  });

  test("leaves unsurveyed water without data", () => {
    expect(lake.getCell(4, 9)).toEqual({ bottomElevFt: null });
  });

  test.each([
    ["the lakebed", 4, 2, [564]],
    ["a shoal", 5, 5, [574]],
    ["unsurveyed water", 4, 9, []],
  ])("covers %s at %d, %d with the bands %j", (_description, x, y, expectedElevationsFt) => {
    expect(listBandElevationsAt(lake, x, y)).toEqual(expectedElevationsFt);
  });

  test("is converted from meters", async () => {
    const survey = buildGeoTiff(() => 170.688);
    const { getCell } = await generateFromSurvey(survey, "--survey-unit=meters");

    expect(getCell(4, 2)).toEqual({ bottomElevFt: 560 });
  });
});

describe("a survey of a rough lakebed", () => {
  let bands;
  beforeAll(async () => {
    const survey = buildGeoTiff((x, y) => 540 + 45 * Math.sin(3 * x) * Math.sin(3 * y));
    ({ bands } = await generateFromSurvey(survey));
  });

  test("is limited to 200 polygons", () => {
    expect(bands).toHaveLength(200);
  });

  test("has no crossing contours", () => {
    expect(countCrossings(bands.flatMap(({ geometry }) => geometry.coordinates))).toBe(0);
  });
});

describe("invalid input", () => {
  test.each([
    ["in meters, read as feet", buildGeoTiff(() => 170), "survey.tif, read as feet, has 170.0 ft"],
    ["that is projected", buildGeoTiff(() => 560, { GTModelTypeGeoKey: 1 }), "gdalwarp"],
    ["without data", buildGeoTiff(() => NaN), "survey.tif has no data inside the shoreline"],
  ])("rejects a survey %s", async (_description, survey, expectedMessage) => {
    await expect(generateFromSurvey(survey)).rejects.toThrow(expectedMessage);
  });

  test("rejects a table whose area decreases", async () => {
    const table = "elevation_ft_ngvd29,area_acres\n550,100\n594,50\n";

    await expect(generateLake({ "elevation-area-capacity.csv": table })).rejects.toThrow(
      /elevation-area-capacity.csv:\n.*area_acres must ascend/,
    );
  });
});
