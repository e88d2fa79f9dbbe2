import { assessForecastHour, assessPresent } from "@/scoring/assessment";
import { getRecommendation } from "@/scoring/recommendation";
import { buildConditions, buildLakeTime, buildWeatherAlert, NOW } from "../support/conditions";
import { BREEZY, buildForecastValues, getFrontWeather, WINDY } from "./forecast";

const BEFORE_DAWN = buildLakeTime("05:30");
const OLD_FORECAST = { observedAt: { hourlyForecast: "2027-05-12T04:05:00-05:00" } };

function getRecommendationFor(getWeather, { time = NOW, ...values } = {}) {
  const conditions = buildConditions(buildForecastValues(getWeather, { time, ...values }));
  return getRecommendation(assessPresent(conditions, Date.parse(time)), conditions);
}

describe("by day", () => {
  test("says when a front ends a good morning", () => {
    expect(getRecommendationFor(getFrontWeather)).toEqual({
      verdict: "yes",
      headline: "A good lake day",
      reason: "Wind builds after 1 PM",
    });
  });

  test.each([
    [35, "Storms possible after 2 PM"],
    [60, "Storms likely after 2 PM"],
  ])("warns of a %i percent chance of thunder in light wind", (thunderPct, expected) => {
    expect(getRecommendationFor((hour) => hour >= 14 && { thunderPct }).reason).toBe(expected);
  });

  test("gives the minute at which an upcoming warning starts", () => {
    const alert = buildWeatherAlert("High Wind Warning", {
      startsAt: buildLakeTime("09:50"),
      endsAt: buildLakeTime("18:00"),
    });
    expect(getRecommendationFor(undefined, { weatherAlerts: [alert] }).reason).toBe(
      "A weather warning starts at 9:50 AM",
    );
  });

  test("says when a breeze eases", () => {
    expect(getRecommendationFor((hour) => hour < 17 && BREEZY, BREEZY)).toEqual({
      verdict: "yes",
      headline: "A good lake day, but breezy",
      reason: "Wind eases after 5 PM",
    });
  });

  test("says when a poor morning improves, and stays a no", () => {
    expect(getRecommendationFor((hour) => hour < 14 && WINDY, WINDY)).toEqual({
      verdict: "no",
      headline: "Not a lake day",
      reason: "Wind eases after 2 PM",
    });
  });

  test("names the factor that changes, not the largest one", () => {
    const rain = { precipPct: 70 };
    const getWeather = (hour) => (hour < 13 ? rain : { ...rain, ...BREEZY });
    expect(getRecommendationFor(getWeather, rain).reason).toBe("Wind builds after 1 PM");
  });

  test("keeps the present weather as the reason on a steady day", () => {
    expect(getRecommendationFor().reason).toBe("Light wind and 75°");
  });

  test("ignores an old forecast", () => {
    expect(getRecommendationFor(getFrontWeather, OLD_FORECAST).reason).toBe("Light wind and 75°");
  });
});

describe("at night", () => {
  test.each([
    ["Good once the sun is up", "Best from 7 AM to 1 PM", getFrontWeather],
    ["Good once the sun is up", "Looks good all day", undefined],
    ["Good once the sun is up", "Best from 5 PM to 8 PM", (hour) => hour < 17 && BREEZY],
    ["Good later this morning", "Best from 10 AM to 8 PM", (hour) => hour < 10 && WINDY],
    ["Good this afternoon", "Best from 2 PM to 8 PM", (hour) => hour < 14 && WINDY],
    [
      "It’s dark on the lake",
      "Too windy today, better Monday",
      (_hour, day) => day !== "Mon" && WINDY,
    ],
    ["It’s dark on the lake", "Too windy today", () => WINDY],
  ])("before dawn says %j, %j", (headline, reason, getWeather) => {
    expect(getRecommendationFor(getWeather, { time: BEFORE_DAWN })).toEqual({
      verdict: null,
      headline,
      reason,
    });
  });

  test("after sunset speaks of tomorrow", () => {
    expect(
      getRecommendationFor((hour) => hour < 17 && WINDY, { time: buildLakeTime("23:30") }),
    ).toMatchObject({
      headline: "Good tomorrow evening",
      reason: "Best from 5 PM to 8 PM tomorrow",
    });
  });

  test("just after midnight speaks of today", () => {
    const { reason } = getRecommendationFor(getFrontWeather, { time: buildLakeTime("00:30") });
    expect(reason).toBe("Best from 7 AM to 1 PM");
  });

  test("recommends no window under a red hazard", () => {
    const { headline } = getRecommendationFor(undefined, {
      time: BEFORE_DAWN,
      isThunderObserved: true,
    });
    expect(headline).toBe("Not right now");
  });

  test("recommends no window from an old forecast", () => {
    expect(getRecommendationFor(undefined, { time: BEFORE_DAWN, ...OLD_FORECAST })).toMatchObject({
      headline: "It’s dark on the lake",
      reason: "Sunrise is at 6:34 AM",
    });
  });
});

test.each([
  ["12:30", 3, "Wind builds after 1 PM"],
  ["13:30", 4, "It’s windy, with wind at 25 mph"],
  ["20:30", 11, "Looks good all day tomorrow"],
])(
  "a forecast assessment at %s looks ahead from its own time",
  (clockTime, hourIndex, expected) => {
    const conditions = buildConditions(buildForecastValues(getFrontWeather));
    const timeMs = Date.parse(buildLakeTime(clockTime));
    const assessment = assessForecastHour(conditions, conditions.hourlyForecast[hourIndex], timeMs);
    expect(getRecommendation(assessment, conditions).reason).toBe(expected);
  },
);
