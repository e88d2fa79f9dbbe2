import { getPlaceStatus } from "@/places/status";
import { buildPlace } from "./support";

const NOW_MS = Date.parse("2027-05-15T14:00:00Z");

// This ramp was reported closed at 579.77, 602.53 and 618 ft.
const getRampStatus = (levelFt, values = {}) =>
  getPlaceStatus(buildPlace("owl-creek-park-ramp", values), levelFt, NOW_MS);

const buildStatus = (value, values = {}) => ({
  status: { value, setAt: "2027-05-13T02:00:00Z", levelFt: 592, ...values },
});

describe("without an operator's status", () => {
  test.each([
    [579.77, "likelyClosed"],
    [579.78, "mayBeClosed"],
    [586.88, "mayBeClosed"],
    [586.89, "unknown"],
    [594, "unknown"],
    [598.26, "unknown"],
    [598.27, "mayBeClosed"],
    [602.53, "likelyClosed"],
    [null, "unknown"],
  ])("a level of %s ft gives %s", (levelFt, expectedKind) => {
    expect(getRampStatus(levelFt).kind).toBe(expectedKind);
  });

  test.each([
    [578.77, "mayBeClosed"],
    [578.78, "unknown"],
  ])("at %f ft, a ramp with only an estimated closing level is %s", (levelFt, expectedKind) => {
    const ramp = buildPlace("belton-lakeview-park-ramp");
    expect(getPlaceStatus(ramp, levelFt, NOW_MS).kind).toBe(expectedKind);
  });

  test("a likely closure states its evidence", () => {
    expect(getRampStatus(578.6)).toEqual({
      kind: "likelyClosed",
      label: "Likely closed",
      evidence: "The lake is at 578.6 ft. This ramp was closed at 579.8 ft in July 2023.",
    });
  });

  test("the evidence is the closure nearest to pool", () => {
    expect(getRampStatus(620).evidence).toContain("closed at 602.5 ft in May 2019");
  });

  test("a closure on the first of a month is dated in that month", () => {
    const reportedClosures = [{ levelFt: 580, date: "2023-08-01" }];

    expect(getRampStatus(578, { reportedClosures }).evidence).toContain("August 2023");
  });

  test("a flood closure implies nothing in a drought", () => {
    const reportedClosures = [{ levelFt: 602, date: "2019-05-10" }];

    expect(getRampStatus(570, { reportedClosures }).kind).toBe("unknown");
  });

  test("closure levels apply only to ramps", () => {
    expect(getRampStatus(570, { type: "park" }).kind).toBe("unknown");
  });
});

describe("with an operator's status", () => {
  test("the evidence is its date at the lake", () => {
    expect(getRampStatus(592, buildStatus("open"))).toEqual({
      kind: "open",
      label: "Open",
      evidence: "Reported open on May 12, 2027.",
    });
  });

  test("open overrides a reported closure level", () => {
    expect(getRampStatus(578.6, buildStatus("open", { levelFt: 579 })).kind).toBe("open");
  });

  test.each([
    ["2027-04-15T14:00:00Z", "open"],
    ["2027-04-15T13:59:00Z", "unknown"],
  ])("open lapses after 30 days: set at %s, it is %s", (setAt, expectedKind) => {
    expect(getRampStatus(592, buildStatus("open", { setAt })).kind).toBe(expectedKind);
  });

  test.each([
    [590.01, "open"],
    [590, "unknown"],
    [594, "unknown"],
    [579, "likelyClosed"],
    [null, "open"],
  ])("open lapses once the level has moved 2 ft: at %s ft it is %s", (levelFt, expectedKind) => {
    expect(getRampStatus(levelFt, buildStatus("open")).kind).toBe(expectedKind);
  });

  test("closed never lapses", () => {
    const values = buildStatus("closed", { setAt: "2025-01-01T12:00:00Z", levelFt: 580 });

    expect(getRampStatus(594, values).kind).toBe("closed");
  });
});
