import { buildWidgetTimeline } from "@/widgets/timeline";
import { buildConditions, buildLakeTime, buildWeatherAlert, NOW } from "../support/conditions";
import { buildForecast, getEntryAt, SAMPLE_CONTENT } from "./sampleContent";

const getContentAt = (clockTime, values) => getEntryAt(buildLakeTime(clockTime), values).content;
const listRowTexts = (content) => content.rows.map((row) => row.text);

describe("entry times", () => {
  const timeline = buildWidgetTimeline(buildConditions(), Date.parse(NOW));
  const gapsInMinutes = timeline
    .slice(1)
    .map((entry, index) => (entry.startMs - timeline[index].startMs) / 60_000);

  test("spans 24 hours from now", () => {
    expect([timeline[0].startMs, timeline.at(-1).startMs]).toEqual([
      Date.parse("2027-05-15T09:41:00-05:00"),
      Date.parse("2027-05-16T09:41:00-05:00"),
    ]);
  });

  test("has an entry at least every 30 minutes", () => {
    expect(Math.max(...gapsInMinutes)).toBe(30);
  });

  test("is strictly ascending", () => {
    expect(Math.min(...gapsInMinutes)).toBeGreaterThan(0);
  });

  test("has one entry for a warning that ends on a step", () => {
    const weatherAlerts = [
      buildWeatherAlert("Tornado Warning", { endsAt: buildLakeTime("10:30") }),
    ];

    expect(buildWidgetTimeline(buildConditions({ weatherAlerts }), Date.parse(NOW))).toHaveLength(
      timeline.length,
    );
  });
});

describe("changes without a refresh", () => {
  const hourlyForecast = buildForecast();

  test("applies the night deduction at the minute of sunset", () => {
    expect(getContentAt("20:17", { hourlyForecast }).scoreText).toBe("100");
    expect(getContentAt("20:18", { hourlyForecast }).scoreText).toBe("60");
  });

  test("removes the night deduction at sunrise", () => {
    expect(getEntryAt("2027-05-16T06:31:00-05:00", { hourlyForecast }).content.scoreText).toBe(
      "60",
    );
    expect(getEntryAt("2027-05-16T06:35:00-05:00", { hourlyForecast }).content.scoreText).toBe(
      "100",
    );
  });

  test("restores the score at the minute that a warning ends", () => {
    const weatherAlerts = [buildWeatherAlert("Tornado Warning")];

    expect(getContentAt("10:14", { weatherAlerts }).scoreText).toBe("0");
    expect(getContentAt("10:15", { weatherAlerts }).scoreText).toBe("100");
  });

  test("zeroes the score at the minute that a warning starts", () => {
    const weatherAlerts = [
      buildWeatherAlert("High Wind Warning", { startsAt: buildLakeTime("10:10") }),
    ];

    expect(getContentAt("10:09", { weatherAlerts }).scoreText).toBe("100");
    expect(getContentAt("10:10", { weatherAlerts }).scoreText).toBe("0");
  });

  test("ends with an entry that says the data is old", () => {
    expect(getEntryAt("2027-06-01T12:00:00-05:00", { hourlyForecast }).content).toMatchObject({
      headline: "Data is old",
      message: "Last updated May 15. Open Lake Day to refresh.",
    });
  });
});

describe("the forecast", () => {
  const hourlyForecast = buildForecast({ windMph: 20, waveFt: 0.5 });

  test("is not used for two hours after the observation", () => {
    expect(getContentAt("11:35", { hourlyForecast })).toMatchObject({
      scoreText: "100",
      badge: "",
    });
  });

  test("is used, and named, beyond two hours", () => {
    const content = getContentAt("11:36", { hourlyForecast });

    expect(content).toMatchObject({
      scoreText: "75",
      badge: "Forecast",
      timestampText: "As of 9:35 AM",
    });
    expect(listRowTexts(content)).toEqual(["592.0 ft · −2.0", "20 mph SSW", "Best: Boating 92"]);
  });

  test("is named when the server substituted it for the wind", () => {
    expect(getContentAt("09:41", { isWindForecast: true }).badge).toBe("Forecast");
  });

  test("is not used for an hour without a wind value", () => {
    const content = getContentAt("12:00", { hourlyForecast: buildForecast({ windMph: null }) });

    expect(content).toMatchObject({ scoreText: "100", badge: "Old data" });
  });

  test("is not used when only the level is stale", () => {
    const content = getContentAt("09:41", {
      hourlyForecast,
      observedAt: { levelFt: buildLakeTime("04:00") },
    });

    expect(content).toMatchObject({
      scoreText: "100",
      badge: "Old data",
      timestampText: "As of 4:00 AM",
    });
  });

  test("is not used when a cache over a day old is published again", () => {
    const conditions = buildConditions({ hourlyForecast });
    const [entry] = buildWidgetTimeline(conditions, Date.parse("2027-05-16T12:00:00-05:00"));

    expect(entry.content).toMatchObject({ badge: "Old data", timestampText: "As of Sat 9:35 AM" });
  });

  test("keeps a flood in place of the band", () => {
    const content = getContentAt("15:00", { hourlyForecast, levelFt: 617, levelStatus: "flood" });

    expect(content.ratingLabel).toBe("Flood");
  });
});

describe("content", () => {
  test.each([
    [{ windMph: 0 }, "Calm"],
    [{ windDirDeg: null }, "5 mph"],
  ])("describes the wind %j as %s", (values, expectedText) => {
    expect(getContentAt("09:41", values).rows[1].text).toBe(expectedText);
  });

  test("shows a missing level as missing", () => {
    expect(getContentAt("09:41", { levelFt: null, levelStatus: null }).levelText).toBe("No level");
  });

  test("shows a hazard when there is no score", () => {
    const content = getContentAt("09:41", { windMph: null, isThunderObserved: true });

    expect(content).toMatchObject({ title: "Not right now", ratingLabel: "Storms" });
  });

  test("has no data when the server has never completed a poll", () => {
    expect(getContentAt("09:41", { fetchedAt: null }).headline).toBe("No readings yet");
  });

  test("holds no null or undefined, which a property list cannot store", () => {
    expect(JSON.stringify(SAMPLE_CONTENT, (_key, value) => value ?? null)).not.toContain("null");
  });
});
