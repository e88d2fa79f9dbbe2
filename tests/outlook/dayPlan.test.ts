import * as fc from "fast-check";
import { listWeekDayIndexes, planDay } from "@/outlook/dayPlan";
import { formatPlan } from "@/outlook/planText";
import { formatIsoDate } from "@/time/lakeTime";
import { buildLakeTime, buildWeatherAlert } from "../support/conditions";
import { BREEZY, buildOutlook, getDayIndex, getFrontWeather, WINDY } from "./forecast";

const TODAY = "2027-05-15";
const TOMORROW = "2027-05-16";

function getPlanText(outlook, date, subject = "overall") {
  return formatPlan(planDay(outlook, getDayIndex(date), subject), outlook.present.timeMs);
}

const listWeekDates = (outlook) => listWeekDayIndexes(outlook).map(formatIsoDate);

describe("the best window", () => {
  test("covers a calm day from sunrise to sunset", () => {
    expect(getPlanText(buildOutlook(), TOMORROW)).toBe("All day");
  });

  test("ends when a front arrives at midday", () => {
    const outlook = buildOutlook(getFrontWeather, { time: buildLakeTime("05:30") });
    expect(getPlanText(outlook, TODAY)).toBe("7 AM–1 PM");
  });

  test("states only its end once it has begun", () => {
    expect(getPlanText(buildOutlook(getFrontWeather), TODAY)).toBe("Until 1 PM");
  });

  test.each([
    [29, "All day"],
    [30, "7 AM–2 PM"],
  ])(
    "with a %i percent chance of afternoon thunder in light wind is %s",
    (thunderPct, expected) => {
      const outlook = buildOutlook((hour) => hour >= 14 && { thunderPct });
      expect(getPlanText(outlook, TOMORROW)).toBe(expected);
    },
  );

  test.each([
    ["15:00", "3–8 PM"],
    ["15:30", "4–8 PM"],
  ])("after a warning that ends at %s is %s", (endTime, expected) => {
    const alert = buildWeatherAlert("High Wind Warning", { endsAt: buildLakeTime(endTime) });
    expect(getPlanText(buildOutlook(undefined, { weatherAlerts: [alert] }), TODAY)).toBe(expected);
  });

  test("ends before the hour in which a watch begins", () => {
    const alert = buildWeatherAlert("Tornado Watch", {
      startsAt: buildLakeTime("14:45"),
      endsAt: buildLakeTime("22:00"),
    });
    expect(getPlanText(buildOutlook(undefined, { weatherAlerts: [alert] }), TODAY)).toBe(
      "Until 2 PM",
    );
  });

  test.each([
    [1.17, "All day"],
    [1.2, "7 AM–12 PM"],
  ])("allows 5 points below the peak: afternoon waves of %d ft give %s", (waveFt, expected) => {
    const outlook = buildOutlook((hour) => hour >= 12 && { waveFt });
    expect(getPlanText(outlook, TOMORROW, "boating")).toBe(expected);
  });

  test.each([
    [2, "All day"],
    [2.03, "Too windy"],
  ])("needs a score of 70: waves of %d ft give %s", (waveFt, expected) => {
    expect(
      getPlanText(
        buildOutlook(() => ({ waveFt })),
        TOMORROW,
        "boating",
      ),
    ).toBe(expected);
  });

  test("is the longest run", () => {
    expect(
      getPlanText(
        buildOutlook((hour) => hour === 12 && WINDY),
        TOMORROW,
      ),
    ).toBe("1–8 PM");
  });

  test("is the earlier of two equal runs", () => {
    expect(
      getPlanText(
        buildOutlook((hour) => hour === 13 && WINDY),
        TOMORROW,
      ),
    ).toBe("7 AM–1 PM");
  });

  test("does not span an hour whose wind is missing", () => {
    const outlook = buildOutlook((hour) => hour === 10 && { windMph: null, waveFt: null });
    expect(getPlanText(outlook, TOMORROW)).toBe("11 AM–8 PM");
  });

  test("excludes the night, even for fishing", () => {
    const outlook = buildOutlook((hour) => hour >= 7 && hour < 20 && WINDY);
    expect(getPlanText(outlook, TOMORROW, "fishing")).toBe("Too windy");
  });

  test.each([
    ["boating", "All day"],
    ["kayaking", "Too windy"],
  ])("in an 18 mph wind for %s is %s", (subject, expected) => {
    expect(
      getPlanText(
        buildOutlook(() => BREEZY),
        TOMORROW,
        subject,
      ),
    ).toBe(expected);
  });

  test("never holds an hour of thunder risk, freezing or strong wind", () => {
    const weatherArbitrary = fc.record({
      windMph: fc.constantFrom(3, 5, 8, 11, 24, null),
      thunderPct: fc.constantFrom(0, 10, 29, null, 30, 70),
      tempF: fc.constantFrom(60, 75, 90, 30),
    });
    const property = fc.property(
      fc.array(weatherArbitrary, { minLength: 24, maxLength: 24 }),
      (day) => {
        const { window } = planDay(
          buildOutlook((hour) => day[hour]),
          getDayIndex(TOMORROW),
          "overall",
        );
        fc.pre(window !== null);
        const getHour = (timeMs) => (timeMs - Date.parse("2027-05-16T00:00-05:00")) / 3_600_000;
        return day
          .slice(getHour(window.startMs), getHour(window.endMs))
          .every(
            ({ windMph, thunderPct, tempF }) =>
              windMph !== null && windMph < 24 && thunderPct < 30 && tempF > 32,
          );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe("the current hour", () => {
  test("is excluded when the observed wind contradicts a calm forecast", () => {
    expect(getPlanText(buildOutlook(undefined, WINDY), TODAY)).toBe("10 AM–8 PM");
  });

  test("is excluded by the observed wind even when the level is stale", () => {
    const values = { ...WINDY, observedAt: { levelFt: buildLakeTime("04:00") } };
    expect(getPlanText(buildOutlook(undefined, values), TODAY)).toBe("10 AM–8 PM");
  });

  test("ignores a stale wind observation", () => {
    const values = { ...WINDY, observedAt: { windMph: buildLakeTime("04:00") } };
    expect(getPlanText(buildOutlook(undefined, values), TODAY)).toBe("Until 8 PM");
  });

  test("does not raise the day's peak with a lull", () => {
    expect(
      getPlanText(
        buildOutlook(() => BREEZY),
        TODAY,
      ),
    ).toBe("Until 8 PM");
  });

  test.each([
    ["09:30", "10 AM–8 PM"],
    ["09:31", "11 AM–8 PM"],
  ])("with thunder observed at %s leaves 30 minutes before %s", (clockTime, expected) => {
    const values = { time: buildLakeTime(clockTime), isThunderObserved: true };
    expect(getPlanText(buildOutlook(undefined, values), TODAY)).toBe(expected);
  });
});

describe("a day with no good hour", () => {
  test.each([
    [WINDY, "Too windy"],
    [{ thunderPct: 60 }, "Storms"],
    [{ thunderPct: 35 }, "Storm risk"],
    [{ tempF: 30 }, "Freezing"],
    [{ tempF: 45, precipPct: 80 }, "Rain likely"],
    [{ windMph: null }, "No forecast"],
  ])("under %j reads %j", (weather, expected) => {
    expect(
      getPlanText(
        buildOutlook(() => weather),
        TOMORROW,
      ),
    ).toBe(expected);
  });

  test("names a flood", () => {
    const outlook = buildOutlook(undefined, { levelFt: 610, levelStatus: "flood" });
    expect(getPlanText(outlook, TOMORROW)).toBe("Flood");
  });

  test("names the cause that excludes the most hours", () => {
    const outlook = buildOutlook((hour) => (hour < 10 ? WINDY : { thunderPct: 60 }));
    expect(getPlanText(outlook, TOMORROW)).toBe("Storms");
  });
});

describe("a single good hour is no window", () => {
  test("on a windy day", () => {
    expect(
      getPlanText(
        buildOutlook((hour) => hour !== 9 && WINDY),
        TOMORROW,
      ),
    ).toBe("Too windy");
  });

  test("on a day that otherwise stays Good", () => {
    expect(
      getPlanText(
        buildOutlook((hour) => hour !== 9 && BREEZY),
        TOMORROW,
      ),
    ).toBe("Breezy");
  });

  test("just before sunset", () => {
    expect(getPlanText(buildOutlook(undefined, { time: buildLakeTime("19:05") }), TODAY)).toBe(
      "Too late",
    );
  });
});

describe("the week", () => {
  test("runs for seven days from today", () => {
    const dates = listWeekDates(buildOutlook());
    expect([dates[0], dates.at(-1)]).toEqual(["2027-05-15", "2027-05-21"]);
  });

  test("starts tomorrow after sunset", () => {
    const dates = listWeekDates(buildOutlook(undefined, { time: buildLakeTime("21:00") }));
    expect([dates[0], dates.at(-1)]).toEqual(["2027-05-16", "2027-05-22"]);
  });

  test("of a three-day-old cache holds only the days that remain", () => {
    const dates = listWeekDates(buildOutlook(undefined, { viewTime: "2027-05-18T09:41-05:00" }));
    expect([dates[0], dates.at(-1)]).toEqual(["2027-05-18", "2027-05-22"]);
  });

  test("is empty once the cached forecast has ended", () => {
    expect(listWeekDates(buildOutlook(undefined, { viewTime: "2027-05-22T09:00-05:00" }))).toEqual(
      [],
    );
  });
});

test.each([
  ["begins", "2027-03-13T09:00-06:00", "2027-03-14", "8 AM–1 PM"],
  ["ends", "2027-11-06T09:00-05:00", "2027-11-07", "7 AM–1 PM"],
])("the window follows the lake's clock when daylight saving %s", (_name, time, date, expected) => {
  expect(
    getPlanText(
      buildOutlook((hour) => hour >= 13 && WINDY, { time }),
      date,
    ),
  ).toBe(expected);
});
