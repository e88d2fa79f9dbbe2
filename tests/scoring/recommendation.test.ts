import { assessPresent } from "@/scoring/assessment";
import { getRecommendation } from "@/scoring/recommendation";
import {
  buildConditions,
  buildForecastHour,
  buildLakeTime,
  buildWeatherAlert,
  NOW,
} from "../support/conditions";

const FLOOD = { levelFt: 617, levelStatus: "flood" };
const STALE = { observedAt: { windMph: buildLakeTime("04:35") } };

function getRecommendationFor(values, time = NOW) {
  const conditions = buildConditions(values);
  return getRecommendation(assessPresent(conditions, Date.parse(time)), conditions);
}

test.each([
  "Tornado",
  "Severe Thunderstorm",
  "Flash Flood",
  "High Wind",
  "Extreme Wind",
  "Tropical Storm",
  "Hurricane",
  "Ice Storm",
  "Winter Storm",
  "Blizzard",
])("a %s Warning says to stay off the water", (name) => {
  const weatherAlerts = [buildWeatherAlert(`${name} Warning`)];
  expect(getRecommendationFor({ weatherAlerts }).headline).toBe("Stay off the water");
});

test.each([
  [{ weatherAlerts: [buildWeatherAlert("Tornado Watch")] }, "Tornado watch until 10:15 AM"],
  [{ isThunderObserved: true }, "Thunder reported near the lake"],
  [{ thunderPct: 50 }, "50% chance of thunder this hour"],
  [{ tempF: 32 }, "It’s freezing, at 32°"],
])("red hazard %# says not right now", (values, reason) => {
  expect(getRecommendationFor(values)).toEqual({
    verdict: "no",
    headline: "Not right now",
    reason,
  });
});

test("a flood says not today", () => {
  expect(getRecommendationFor(FLOOD)).toEqual({
    verdict: "no",
    headline: "Not today",
    reason: "The lake is 23.0 ft above pool",
  });
});

test("a warning outranks a flood", () => {
  const weatherAlerts = [buildWeatherAlert("Severe Thunderstorm Warning")];
  expect(getRecommendationFor({ ...FLOOD, weatherAlerts }).reason).toBe(
    "Severe storms until 10:15 AM",
  );
});

test("a hazard outranks stale data", () => {
  expect(getRecommendationFor({ ...FLOOD, ...STALE }).headline).toBe("Not today");
});

test("stale data states its age and is never a yes", () => {
  expect(getRecommendationFor(STALE)).toEqual({
    verdict: null,
    headline: "Last known conditions",
    reason: "Readings are 5 hours old",
  });
});

test("night says that it is dark", () => {
  const time = buildLakeTime("22:00");
  expect(getRecommendationFor({ fetchedAt: time }, time).headline).toBe("It’s dark on the lake");
});

test("missing wind has no verdict", () => {
  expect(getRecommendationFor({ windMph: null })).toMatchObject({
    verdict: null,
    headline: "No score right now",
  });
});

test.each([
  ["an advisory", { weatherAlerts: [buildWeatherAlert("Heat Advisory")] }],
  [
    "an upcoming warning",
    {
      weatherAlerts: [buildWeatherAlert("High Wind Warning", { startsAt: buildLakeTime("10:00") })],
    },
  ],
  ["a reading exactly 2 hours old", { observedAt: { windMph: buildLakeTime("07:41") } }],
  [
    "thunder observed hours ago",
    { isThunderObserved: true, observedAt: { sky: buildLakeTime("05:00") } },
  ],
])("%s leaves a good day good", (_name, values) => {
  expect(getRecommendationFor(values).verdict).toBe("yes");
});

test("cached conditions take the thunder chance from the current forecast hour", () => {
  const hourlyForecast = [
    buildForecastHour(buildLakeTime("09:00")),
    buildForecastHour(buildLakeTime("10:00"), { thunderPct: 70 }),
  ];
  const { headline } = getRecommendationFor({ hourlyForecast }, buildLakeTime("10:05"));
  expect(headline).toBe("Not right now");
});

test.each([
  [{}, "yes", "A good lake day", "Light wind and 75°"],
  [{ windMph: 18 }, "yes", "A good lake day", "It’s breezy, with wind at 18 mph"],
  [{ gustMph: 25 }, "maybe", "A fair lake day", "It’s gusty, with gusts to 25 mph"],
  [{ tempF: 45, precipPct: 80 }, "maybe", "A fair lake day", "80% chance of rain"],
  [{ windMph: 32 }, "no", "Not a lake day", "It’s windy, with wind at 32 mph"],
])("%j is a %s with its largest deduction as the reason", (values, verdict, headline, reason) => {
  expect(getRecommendationFor(values)).toEqual({ verdict, headline, reason });
});
