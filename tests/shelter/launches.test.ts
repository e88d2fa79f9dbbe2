import { describeLaunch, getLaunchCaution, selectLaunches } from "@/shelter/launches";
import { buildPlace } from "../places/support";
import { NOW } from "../support/conditions";
import { buildGrid, getCoordinate } from "./syntheticLake";

const MULTI_LANE = { amenities: ["multi_lane"] };
const CLOSED = { status: { value: "closed", setAt: NOW, levelFt: 586 } };

/** A public ramp `x` cells from the west shore. It is sheltered when `x` is under 20. */
function buildRamp(id, x, values = {}) {
  const { latitude: lat, longitude: lon } = getCoordinate(x);
  return buildPlace("blora-east-ramp", { id, name: id, lat, lon, parkId: null, ...values });
}

function selectInWestWind(places, savedPlaces = []) {
  const inputs = { grid: buildGrid(), levelFt: 586, windDirDeg: 270, nowMs: Date.parse(NOW) };
  return selectLaunches(places, { ...inputs, savedPlaces });
}

const selectIds = (...parameters) => selectInWestWind(...parameters).map(({ place }) => place.id);

describe("selectLaunches", () => {
  test("returns the three ramps with the least fetch", () => {
    const ramps = [buildRamp("d", 119), buildRamp("b", 10), buildRamp("c", 40), buildRamp("a", 0)];

    expect(selectIds(ramps)).toEqual(["a", "b", "c"]);
  });

  test("ranks sheltered ramps as saved, then multi-lane, then the rest", () => {
    const saved = buildRamp("saved", 15);
    const ramps = [buildRamp("plain", 0), buildRamp("wide", 10, MULTI_LANE), saved];

    expect(selectIds(ramps, [saved])).toEqual(["saved", "wide", "plain"]);
  });

  test("does not promote a saved ramp that is not sheltered", () => {
    const saved = buildRamp("saved", 40, MULTI_LANE);

    expect(selectIds([saved, buildRamp("calmer", 30)], [saved])).toEqual(["calmer", "saved"]);
  });

  test("returns one ramp per park", () => {
    const ramps = [buildRamp("b", 5, { parkId: "park" }), buildRamp("a", 0, { parkId: "park" })];

    expect(selectIds(ramps)).toEqual(["a"]);
  });

  test.each([
    ["restricted", { access: "restricted" }],
    ["semi-private", { access: "semiPrivate" }],
    ["of unknown access", { access: null }],
    ["unconfirmed", { isConfirmed: false }],
    ["closed", CLOSED],
    ["likely closed", { reportedClosures: [{ levelFt: 587, date: "2023-07-13" }] }],
    ["possibly closed", { reportedClosures: [{ levelFt: 580, date: "2023-07-13" }] }],
    ["a marina", { type: "marina" }],
  ])("leaves out a place that is %s", (_description, values) => {
    expect(selectIds([buildRamp("a", 0, values), buildRamp("b", 40)])).toEqual(["b"]);
  });

  test("leaves out a ramp in a closed park", () => {
    const ramp = buildRamp("a", 0, { parkId: "rogers-park" });

    expect(selectIds([ramp, buildPlace("rogers-park", CLOSED)])).toEqual([]);
  });
});

describe("describeLaunch", () => {
  test("gives the reasons for a sheltered ramp's rank", () => {
    const ramps = [buildRamp("a", 0, MULTI_LANE)];

    expect(describeLaunch(selectInWestWind(ramps, ramps)[0])).toBe(
      "Sheltered · Multi-lane · Saved",
    );
  });

  test("gives the fetch of a ramp that is not sheltered", () => {
    const [launch] = selectInWestWind([buildRamp("a", 50)]);

    expect(describeLaunch(launch)).toBe("Some chop · 0.6 mi of open water");
  });
});

describe("getLaunchCaution", () => {
  test("names the ramps where the wind is offshore", () => {
    const launches = selectInWestWind([buildRamp("A", 0), buildRamp("B", 5), buildRamp("C", 50)]);

    expect(getLaunchCaution(launches)).toBe(
      "Paddlers: the wind blows away from shore at A and B. Getting back is harder.",
    );
  });

  test("returns null when the wind is offshore at none", () => {
    expect(getLaunchCaution(selectInWestWind([buildRamp("A", 50)]))).toBeNull();
  });
});
