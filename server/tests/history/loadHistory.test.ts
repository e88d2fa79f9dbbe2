import { beforeEach, describe, expect, test } from "vitest";
import { loadHistory } from "../../src/history/loadHistory.ts";
import { saveReadings } from "../../src/readings/repository.ts";
import { HOUR_MS } from "../../src/time.ts";
import { setClock } from "../support/clock.ts";
import { createTestDatabase } from "../support/database.ts";

let pool;

beforeEach(async () => {
  setClock("2027-03-20T09:41:00-05:00");
  ({ pool } = await createTestDatabase());
});

function saveValues(series, valuesByTime) {
  const entries = Object.entries(valuesByTime);
  const readings = entries.map(([time, value]) => ({ observedAtMs: Date.parse(time), value }));
  return saveReadings(pool, series, readings);
}

const loadRange = (range) => loadHistory(pool, range, Date.now());
const loadLevels = async (range) => (await loadRange(range)).levels.map(({ levelFt }) => levelFt);

describe("levels", () => {
  test("takes the first reading of each hour and omits an hour without one", async () => {
    await saveValues("usgs_level", {
      "2027-03-20T10:00Z": 592,
      "2027-03-20T10:15Z": 592.1,
      "2027-03-20T12:30Z": 592.2,
    });

    expect((await loadRange("7d")).levels).toEqual([
      { timestamp: "2027-03-20T10:00:00.000Z", levelFt: 592 },
      { timestamp: "2027-03-20T12:00:00.000Z", levelFt: 592.2 },
    ]);
  });

  test.each(["7d", "1y"])("uses USACE only where USGS has no reading in %s", async (range) => {
    await saveValues("usgs_level", { "2027-03-18T12:15Z": 592 });
    await saveValues("usace_elevation", { "2027-03-18T12:00Z": 591, "2027-03-19T12:00Z": 591.5 });

    expect(await loadLevels(range)).toEqual([592, 591.5]);
  });

  test.each([
    [25, "2026-11-01T00:00-05:00"],
    [23, "2027-03-14T00:00-06:00"],
  ])("averages the %i-hour day of a daylight-saving change", async (hourCount, dayStart) => {
    // The day's last hour raises its mean to 591. The hours on either side of the day read 500.
    const values = [500, ...Array(hourCount - 1).fill(590), 590 + hourCount, 500];
    const readings = values.map((value, index) => ({
      observedAtMs: Date.parse(dayStart) + (index - 1) * HOUR_MS,
      value,
    }));
    await saveReadings(pool, "usgs_level", readings);

    expect(await loadLevels("1y")).toEqual([500, 591, 500]);
  });

  test("averages a revised reading with the rest of its day only", async () => {
    await saveValues("usgs_level", {
      "2027-03-17T01:00-05:00": 590,
      "2027-03-17T12:00-05:00": 590,
      "2027-03-17T23:00-05:00": 590,
      "2027-03-18T01:00-05:00": 594,
      "2027-03-18T23:00-05:00": 596,
    });
    await saveValues("usgs_level", { "2027-03-17T12:00-05:00": 593 });

    expect(await loadLevels("1y")).toEqual([591, 595]);
  });

  test("omits days more than five years ago", async () => {
    await saveValues("usgs_level", {
      "2022-03-19T23:45-05:00": 590,
      "2022-03-20T00:00-05:00": 591,
    });

    expect(await loadLevels("5y")).toEqual([591]);
  });
});

describe("flows", () => {
  test("assigns an inflow to the day that its timestamp ends", async () => {
    await saveValues("usace_inflow", {
      "2027-03-14T00:00-06:00": -35,
      "2027-03-15T00:00-05:00": 120,
    });

    expect((await loadRange("1y")).flows).toEqual([
      { timestamp: "2027-03-13T06:00:00.000Z", inflowCfs: -35, outflowCfs: null },
      { timestamp: "2027-03-14T06:00:00.000Z", inflowCfs: 120, outflowCfs: null },
    ]);
  });

  test("repeats an inflow for each hour of its day", async () => {
    await saveValues("usace_inflow", { "2027-03-15T00:00-05:00": 120 });
    const { flows } = await loadRange("30d");

    expect(flows[0].timestamp).toBe("2027-03-14T06:00:00.000Z");
    expect(flows.map(({ inflowCfs }) => inflowCfs)).toEqual(Array(23).fill(120));
  });

  test("starts the inflow at the first hour of the range", async () => {
    await saveValues("usace_inflow", { "2027-03-14T00:00-06:00": 120 });

    expect((await loadRange("7d")).flows[0].timestamp).toBe("2027-03-13T14:00:00.000Z");
  });

  test("serves closed gates as 0 and today's inflow as null", async () => {
    await saveValues("usace_outflow", { "2027-03-20T14:00Z": 0 });

    expect((await loadRange("7d")).flows).toMatchObject([{ inflowCfs: null, outflowCfs: 0 }]);
  });
});
