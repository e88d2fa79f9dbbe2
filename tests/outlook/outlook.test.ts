import { buildDayCharts } from "@/outlook/dayCharts";
import { summarizeDay } from "@/outlook/daySummary";
import { listStripItems } from "@/outlook/hourlyStrip";
import { getOutlook } from "@/outlook/outlook";
import { describeTrend } from "@/outlook/trend";
import { assessPresent } from "@/scoring/assessment";
import { formatHour } from "@/time/format";
import { buildConditions, buildLakeTime, NOW } from "../support/conditions";
import { buildForecastValues, buildOutlook, getDayIndex, getFrontWeather, WINDY } from "./forecast";

const TOMORROW = "2027-05-16";

const listStripLabels = (outlook) =>
  listStripItems(outlook).map(
    (item) => item.name ?? (item.isForecast ? formatHour(item.timeMs) : "now"),
  );

const buildCharts = (outlook, date) => buildDayCharts(outlook, getDayIndex(date), "overall");

test("the same weather scores the same, observed or forecast", () => {
  const weather = { windMph: 21, gustMph: 33, waveFt: 1.15, tempF: 48, precipPct: 60 };
  const { present, hoursByStartMs } = buildOutlook(() => weather, weather);
  expect(hoursByStartMs.get(Date.parse(buildLakeTime("14:00"))).scores).toEqual(present.scores);
});

test("scores the forecast once per conditions object", () => {
  const conditions = buildConditions(buildForecastValues());
  const [first, second] = [NOW, buildLakeTime("15:00")].map((time) =>
    getOutlook(conditions, assessPresent(conditions, Date.parse(time))),
  );
  expect(second.hoursByStartMs).toBe(first.hoursByStartMs);
});

describe("the hourly strip", () => {
  test("holds the present, 23 forecast hours, a sunset and a sunrise", () => {
    expect(listStripLabels(buildOutlook()).join(", ")).toBe(
      "now, 10 AM, 11 AM, 12 PM, 1 PM, 2 PM, 3 PM, 4 PM, 5 PM, 6 PM, 7 PM, 8 PM, sunset, 9 PM, " +
        "10 PM, 11 PM, 12 AM, 1 AM, 2 AM, 3 AM, 4 AM, 5 AM, 6 AM, sunrise, 7 AM, 8 AM",
    );
  });

  test("leaves out an hour whose wind is missing", () => {
    const outlook = buildOutlook((hour) => hour === 11 && { windMph: null });
    expect(listStripLabels(outlook).slice(0, 3)).toEqual(["now", "10 AM", "12 PM"]);
  });

  test.each([
    ["stale", { observedAt: { windMph: buildLakeTime("04:00") } }],
    ["itself a forecast", { isWindForecast: true }],
    ["missing", { windMph: null }],
  ])("starts with the forecast when the present wind is %s", (_name, values) => {
    expect(listStripLabels(buildOutlook(undefined, values))[0]).toBe("9 AM");
  });

  test.each([
    ["begins", "2027-03-14T00:10-06:00", ["now", "1 AM", "3 AM", "4 AM"]],
    ["ends", "2027-11-07T00:10-05:00", ["now", "1 AM", "1 AM", "2 AM"]],
  ])("follows the lake's clock when daylight saving %s", (_name, time, expected) => {
    expect(listStripLabels(buildOutlook(undefined, { time })).slice(0, 4)).toEqual(expected);
  });
});

describe("the trend", () => {
  test.each([
    ["Good for the rest of the day", () => ({})],
    ["Windy for the rest of the day", () => WINDY],
    ["Good until 1 PM, then windy", getFrontWeather],
    ["Storms until 3 PM, then good", (hour) => hour < 15 && { thunderPct: 60 }],
    ["Windy 12–3 PM, otherwise good", (hour) => hour >= 12 && hour < 15 && WINDY],
    ["Good until 2 PM, then no forecast", (hour) => hour >= 14 && { windMph: null }],
  ])("reads %j", (expected, getWeather) => {
    expect(describeTrend(buildOutlook(getWeather))).toBe(expected);
  });

  test("names a later storm rather than a second windy spell", () => {
    const getWeather = (hour) =>
      hour >= 17 ? { thunderPct: 70 } : [11, 14].includes(hour) && WINDY;
    expect(describeTrend(buildOutlook(getWeather))).toBe("Windy 11 AM–12 PM, storms after 5 PM");
  });

  test.each([
    ["05:30", "Today: good until 1 PM, then windy"],
    ["20:05", "Tomorrow: good all day"],
  ])("at %s speaks of the coming day", (clockTime, expected) => {
    expect(describeTrend(buildOutlook(getFrontWeather, { time: buildLakeTime(clockTime) }))).toBe(
      expected,
    );
  });
});

describe("a day's summary", () => {
  test("takes the high and low from midnight to midnight at the lake", () => {
    const outlook = buildOutlook((hour, weekday) => ({
      tempF: weekday === "Sun" ? 60 + hour : 99,
    }));
    expect(summarizeDay(outlook, getDayIndex(TOMORROW))).toMatchObject({ lowF: 60, highF: 83 });
  });

  test("has a high no lower than today's observed temperature", () => {
    const outlook = buildOutlook(undefined, { tempF: 88 });
    expect(summarizeDay(outlook, getDayIndex("2027-05-15")).highF).toBe(88);
  });

  test("has no high when the forecast ends in the morning", () => {
    expect(summarizeDay(buildOutlook(), getDayIndex("2027-05-22")).highF).toBeNull();
  });

  test.each([
    [{ skyCoverPct: 30 }, "clear"],
    [{ skyCoverPct: 50 }, "partlyCloudy"],
    [{ skyCoverPct: 70 }, "cloudy"],
    [{ precipPct: 50 }, "rain"],
    [{ precipPct: 50, tempF: 30 }, "snow"],
    [{ thunderPct: 30 }, "storm"],
    [{ skyCoverPct: null }, null],
  ])("classifies the sky of %j as %s", (weather, expected) => {
    expect(
      summarizeDay(
        buildOutlook(() => weather),
        getDayIndex(TOMORROW),
      ).sky,
    ).toBe(expected);
  });
});

describe("a day's charts", () => {
  test.each([
    ["begins", 23, "2027-03-13T09:00-06:00", "2027-03-14"],
    ["ends", 25, "2027-11-06T09:00-05:00", "2027-11-07"],
  ])("on the day that daylight saving %s hold %i hours", (_name, expected, time, date) => {
    expect(buildCharts(buildOutlook(undefined, { time }), date).slots).toHaveLength(expected);
  });

  test("leave a gap for a missing hour", () => {
    const { windChart } = buildCharts(
      buildOutlook((hour) => hour === 11 && { windMph: null }),
      TOMORROW,
    );
    expect(windChart.series[0].values.slice(10, 13)).toEqual([5, null, 5]);
  });

  test("shade the night before sunrise and after sunset", () => {
    const { shadedSpans } = buildCharts(buildOutlook(), TOMORROW).scoreChart;
    expect(shadedSpans.map(({ startMs, endMs }) => [startMs, endMs].map(formatHour))).toEqual([
      ["12 AM", "6:34 AM"],
      ["8:19 PM", "12 AM"],
    ]);
  });
});
