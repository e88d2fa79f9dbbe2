import { buildChartData } from "@/history/chartData";
import { computeStatistics } from "@/history/statistics";
import { buildTimeline, getLevelYearAgo } from "@/history/timeline";
import { listTimeTicks } from "@/history/timeTicks";
import { formatDate } from "@/time/format";
import { HOUR_MS } from "@/time/units";
import { buildDailyHistory, buildHourlyHistory } from "./buildHistory";

const NOW_MS = Date.parse("2027-05-15T09:41-05:00");

describe("buildTimeline", () => {
  const history = buildHourlyHistory({ levels: [591, null, 592] });

  test("represents an omitted hour as null", () => {
    expect(buildTimeline(history, "7d", NOW_MS).levelsFt.slice(-3)).toEqual([591, null, 592]);
  });

  test("covers the whole range when the readings do not", () => {
    expect(buildTimeline(history, "7d", NOW_MS).timesMs).toHaveLength(169);
  });

  test("ends at the last reading while that is at most two hours old", () => {
    expect(buildTimeline(history, "7d", NOW_MS + 2 * HOUR_MS).levelsFt.at(-1)).toBe(592);
  });

  test("ends with a gap when the gauge has stopped", () => {
    const { levelsFt } = buildTimeline(history, "7d", NOW_MS + 4 * HOUR_MS);

    expect(levelsFt.slice(-3)).toEqual([592, null, null]);
  });

  test("keeps consecutive dates across a daylight-saving change", () => {
    const timestamps = ["2027-03-13T06:00:00Z", "2027-03-14T06:00:00Z", "2027-03-15T05:00:00Z"];
    const levels = timestamps.map((timestamp, index) => ({ timestamp, levelFt: 590 + index }));
    const fetchedAtMs = Date.parse("2027-03-15T23:30-05:00");
    const { timesMs, levelsFt } = buildTimeline({ ...history, levels }, "1y", fetchedAtMs);

    expect(levelsFt.slice(-3)).toEqual([590, 591, 592]);
    expect(formatDate(timesMs.at(-3))).toBe("Mar 13, 2027");
  });
});

test("excludes gaps from the statistics", () => {
  expect(computeStatistics([590, null, 594])).toEqual({ highest: 594, lowest: 590, average: 592 });
});

test("finds the level a year ago by the lake's date, late in the evening too", () => {
  const history = buildDailyHistory({ levels: [588, ...Array(365).fill(592)] });
  const eveningMs = Date.parse("2027-05-15T23:00-05:00");

  expect(getLevelYearAgo(buildTimeline(history, "1y", NOW_MS), eveningMs).value).toBe(588);
});

test("has no level a year ago when that day is missing", () => {
  const history = buildDailyHistory({ levels: Array(365).fill(592) });

  expect(getLevelYearAgo(buildTimeline(history, "1y", NOW_MS), NOW_MS).value).toBeNull();
});

test.each([
  ["7d", ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri"]],
  ["30d", ["Apr 19", "Apr 26", "May 3", "May 10"]],
  ["1y", ["Jul", "Sep", "Nov", "Jan", "Mar", "May"]],
  ["5y", ["2023", "2024", "2025", "2026", "2027"]],
])("labels the time axis of %s", (range, expected) => {
  const ticks = listTimeTicks(buildTimeline(buildDailyHistory({}), range, NOW_MS));

  expect(ticks.map((tick) => tick.label)).toEqual(expected);
});

test("abbreviates thousands on the flow axis", () => {
  const timeline = buildTimeline(buildHourlyHistory({}), "7d", NOW_MS);
  const { formatValueTick } = buildChartData(timeline, "flow");

  expect([-2000, -50, 500, 1500].map(formatValueTick)).toEqual(["−2k", "−50", "500", "1.5k"]);
});
