import { LAND_CELL, NO_DATA_CELL } from "@/depth/grid";
import { loadDepthGrid } from "@/depth/loaders";
import { assessPresent } from "@/scoring/assessment";
import { computeShelter } from "@/shelter/shelter";
import { getShelterWind } from "@/shelter/wind";
import { buildConditions, buildLakeTime, NOW } from "../support/conditions";
import { buildGrid, getCoordinate } from "./syntheticLake";

describe("on a square lake in a west wind", () => {
  const computeShelterAt = (x, inputs = {}) =>
    computeShelter(getCoordinate(x), {
      grid: buildGrid(),
      levelFt: 594,
      windDirDeg: 270,
      ...inputs,
    });

  test("fetch is the mean of five rays", () => {
    // 1,000 m straight upwind, 1,015 m at 10° and 1,064 m at 20°.
    expect(computeShelterAt(50).fetchMi).toBeCloseTo(0.641, 2);
  });

  test.each([
    [0, "sheltered"],
    [19, "sheltered"],
    [20, "someChop"],
    [77, "someChop"],
    [79, "exposed"],
  ])("%d cells from the west shore is %s", (x, expectedRating) => {
    expect(computeShelterAt(x).rating).toBe(expectedRating);
  });

  test("a position on land takes the shelter of the nearest water", () => {
    expect(computeShelterAt(130).rating).toBe("exposed");
  });

  test("a position over 400 m from water has no shelter", () => {
    expect(computeShelterAt(140)).toBeNull();
  });

  test.each([
    [594, "exposed"],
    [null, "exposed"],
    [585, "sheltered"],
  ])("behind a bar at 590 ft, a level of %s ft is %s", (levelFt, expectedRating) => {
    const grid = buildGrid((x) => (x >= 105 && x < 110 ? 5900 : 5600));

    expect(computeShelterAt(119, { grid, levelFt }).rating).toBe(expectedRating);
  });

  test("one dry cell upwind gives no shelter", () => {
    const grid = buildGrid((x, y) => (x === 118 && y === 60 ? LAND_CELL : 5600));

    expect(computeShelterAt(119, { grid }).rating).toBe("exposed");
  });

  test("water without depth data counts as open water", () => {
    expect(computeShelterAt(119, { grid: buildGrid(() => NO_DATA_CELL) }).rating).toBe("exposed");
  });

  test("the wind is offshore on the west shore", () => {
    expect(computeShelterAt(0).isWindOffshore).toBe(true);
  });

  test("the wind is not offshore with under 0.25 mi of water downwind", () => {
    const grid = buildGrid((x) => (x < 15 ? 5600 : LAND_CELL));

    expect(computeShelterAt(0, { grid }).isWindOffshore).toBe(false);
  });

  test("the wind is not offshore in the middle of the lake", () => {
    expect(computeShelterAt(60).isWindOffshore).toBe(false);
  });
});

describe("at Westcliff Park Ramp, on the lake's west shore", () => {
  const computeShelterIn = (windDirDeg) =>
    computeShelter(
      { latitude: 31.121059, longitude: -97.517917 },
      { grid: loadDepthGrid(), levelFt: 594, windDirDeg },
    );

  test("an east wind crosses about 1.9 mi of water", () => {
    const { rating, fetchMi } = computeShelterIn(90);

    expect(rating).toBe("exposed");
    expect(Math.abs(fetchMi - 1.9)).toBeLessThan(0.1);
  });

  test("a west wind crosses none and blows offshore", () => {
    expect(computeShelterIn(270)).toEqual({
      rating: "sheltered",
      fetchMi: 0,
      isWindOffshore: true,
    });
  });
});

describe("getShelterWind", () => {
  function getWind(values) {
    const conditions = buildConditions({ windMph: 10, ...values });
    return getShelterWind(conditions, assessPresent(conditions, Date.parse(NOW)));
  }

  test("applies from 10 mph", () => {
    expect(getWind({})).toEqual({ directionDeg: 200, description: "10 mph SSW wind" });
  });

  test("applies to a wind from 0°", () => {
    expect(getWind({ windDirDeg: 0 }).description).toBe("10 mph N wind");
  });

  test("names a forecast wind as one", () => {
    expect(getWind({ isWindForecast: true }).description).toBe("forecast 10 mph SSW wind");
  });

  test.each([
    ["under 10 mph", { windMph: 9 }],
    ["missing", { windMph: null }],
    ["part of a thunderstorm", { isThunderObserved: true }],
    ["variable", { windDirDeg: null }],
    ["over 2 hours old", { observedAt: { windMph: buildLakeTime("07:40") } }],
  ])("returns null when the wind is %s", (_description, values) => {
    expect(getWind(values)).toBeNull();
  });
});
