import { buildLakeTime, buildWeatherAlert } from "../support/conditions";
import { buildForecast, getEntryAt } from "../widgets/sampleContent";

const getReplyAt = (clockTime, values = {}) =>
  getEntryAt(buildLakeTime(clockTime), values).spokenReply;

test.each([
  [
    "a good day",
    { windMph: 18, waveFt: 0.84 },
    "Yes. Belton Lake scores 83, Good. It’s breezy, with wind at 18 miles an hour.",
  ],
  [
    "a fair day",
    { windMph: 22, waveFt: 1 },
    "Maybe. Belton Lake scores 67, Fair. It’s windy, with wind at 22 miles an hour.",
  ],
  [
    "a poor day",
    { windMph: 30, waveFt: 1 },
    "No. Belton Lake scores 35, Poor. It’s windy, with wind at 30 miles an hour.",
  ],
  [
    "a warning",
    { weatherAlerts: [buildWeatherAlert("Tornado Warning")] },
    "No. Stay off the water. Belton Lake scores 0, Poor. Tornado warning until 10:15 AM.",
  ],
  [
    "likely thunder",
    { thunderPct: 60 },
    "No. Not right now. Belton Lake scores 100, Storms. 60 percent chance of thunder this hour.",
  ],
  [
    "a flood",
    { levelFt: 617, levelStatus: "flood" },
    "No. Not today. Belton Lake scores 70, Flood. The lake is 23.0 feet above pool.",
  ],
  [
    "a freeze",
    { tempF: -2 },
    "No. Not right now. Belton Lake scores 85, Freezing. It’s freezing, at minus 2 degrees.",
  ],
  ["missing wind", { windMph: null }, "No score right now. The wind isn’t being reported."],
])("answers for %s", (_name, values, expectedReply) => {
  expect(getReplyAt("09:41", values)).toBe(expectedReply);
});

test("mentions the last warning check once it is over 30 minutes old", () => {
  expect(getReplyAt("10:05")).toBe("Yes. Belton Lake scores 100, Good. Light wind and 75 degrees.");
  expect(getReplyAt("10:06")).toBe(
    "Yes. Belton Lake scores 100, Good. Light wind and 75 degrees. Warnings last checked at 9:35 AM.",
  );
});

test("states the age of stale readings instead of saying yes", () => {
  expect(getReplyAt("15:00")).toBe(
    "Last known conditions. Belton Lake scored 100, Good. Readings are 5 hours old. Warnings last checked at 9:35 AM.",
  );
});

test("names the forecast and the age of the readings that it replaces", () => {
  expect(getReplyAt("15:00", { hourlyForecast: buildForecast() })).toBe(
    "Probably. Belton Lake is forecast to score 100, Good. Light wind and 75 degrees. Readings are 5 hours old. Warnings last checked at 9:35 AM.",
  );
});

test("states the age of stale readings under a hazard", () => {
  expect(getReplyAt("15:00", { levelFt: 617, levelStatus: "flood" })).toContain(
    "The lake is 23.0 feet above pool. Readings are 5 hours old.",
  );
});

test("gives the current score and the sunrise at night", () => {
  expect(getReplyAt("21:00", { fetchedAt: buildLakeTime("20:55") })).toBe(
    "It’s dark on the lake. Right now, Belton Lake scores 60, Fair. Sunrise is at 6:34 AM.",
  );
});

test("gives the next best window at night", () => {
  const values = { fetchedAt: buildLakeTime("20:55"), hourlyForecast: buildForecast() };

  expect(getReplyAt("21:00", values)).toBe(
    "Good once the sun is up. Right now, Belton Lake scores 60, Fair. Looks good all day tomorrow.",
  );
});

test("keeps the qualifier of a good day’s headline", () => {
  const values = { windMph: 18, hourlyForecast: buildForecast({ windMph: 25 }) };

  expect(getReplyAt("09:41", values)).toBe(
    "Yes, but breezy. Belton Lake scores 83, Good. Wind builds after 10 AM.",
  );
});

test("speaks a weekday in full", () => {
  expect(getEntryAt("2027-05-16T08:00:00-05:00").spokenReply).toContain(
    "Warnings last checked Saturday 9:35 AM.",
  );
});

test("gives a date and no score after the timeline ends", () => {
  expect(getEntryAt("2027-06-01T12:00:00-05:00").spokenReply).toBe(
    "The lake’s data is old. It was last updated on May 15. Open Lake Day to refresh it.",
  );
});
