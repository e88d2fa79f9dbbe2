import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { openApp, serveConditions, setOnline } from "../support/app";
import { buildLakeTime, buildWeatherAlert } from "../support/conditions";
import { BREEZY, buildForecastValues, getFrontWeather, WINDY } from "./forecast";

const serveForecast = (getWeather, values) =>
  serveConditions(buildForecastValues(getWeather, values));
const findButton = (name) => screen.findByRole("button", { name });
const findRadio = (name) => screen.findByRole("radio", { name });
const getBreezyAfternoonWeather = (hour) => hour >= 12 && BREEZY;

async function reopenOffline(time) {
  serveForecast();
  await openApp();
  await screen.findByText("Next 24 hours");
  await setOnline(false);
  await openApp({ time });
}

describe("Today", () => {
  test("says how the day develops", async () => {
    serveForecast(getFrontWeather);
    await openApp();

    expect(await screen.findByText("Good until 1 PM, then windy")).toBeOnTheScreen();
  });

  test("tells the observed hour from the forecast ones", async () => {
    serveForecast(undefined, BREEZY);
    await openApp();

    expect(await findButton("Now: score 83, Good, wind 18 mph from SSW")).toBeOnTheScreen();
    expect(
      await findButton("10 AM forecast: score 100, Good, wind 5 mph from SSW"),
    ).toBeOnTheScreen();
  });

  test("keeps the lake's date and hours on a phone whose zone is already on the next day", async () => {
    const time = buildLakeTime("14:10");
    serveForecast((hour) => hour < 16 && WINDY, { time });
    await openApp({ time });

    expect(new Date().getDate()).toBe(16);
    expect(await findButton("Today, Sunny, high 75°, best time: 4–8 PM")).toBeOnTheScreen();
    expect(await findButton("Sunday, Sunny, high 75°, best time: 4–8 PM")).toBeOnTheScreen();
  });

  test("states the age of a three-day-old cache on both cards", async () => {
    await reopenOffline("2027-05-18T10:00:00-05:00");

    expect(await screen.findAllByText("This forecast is 3 days old")).toHaveLength(2);
    expect(screen.queryByRole("button", { name: /^Now/ })).not.toBeOnTheScreen();
  });

  test("says that there is no forecast once the cached one has ended", async () => {
    await reopenOffline("2027-05-25T10:00:00-05:00");

    expect(await screen.findByText("No forecast right now")).toBeOnTheScreen();
  });

  test("loads a missing forecast on request", async () => {
    await openApp();
    const button = await findButton("Get the forecast");
    serveForecast();
    await fireEvent.press(button);

    expect(await screen.findByText("Best times this week")).toBeOnTheScreen();
  });
});

describe("Score Detail", () => {
  test("opens for a tapped hour, marked as a forecast", async () => {
    serveForecast(getFrontWeather);
    await openApp();
    await fireEvent.press(await findButton(/^1 PM forecast/));

    expect(await screen.findByText("Forecast for 1 PM today")).toBeOnTheScreen();
    expect(screen.getByText("25 mph, over every limit")).toBeOnTheScreen();
  });

  test("marks a present score whose wind is forecast", async () => {
    serveForecast(undefined, { isWindForecast: true });
    await openApp({ url: "/score" });

    expect(await screen.findByText("Based on forecast wind")).toBeOnTheScreen();
  });

  test("keeps the hour when the activity changes", async () => {
    serveForecast(getFrontWeather);
    await openApp({ url: "/score?hour=2027-05-15T18:00:00.000Z" });
    await fireEvent.press(await findRadio("Boating"));

    expect(await screen.findByText("25 mph, 7 over the boating limit")).toBeOnTheScreen();
  });

  test.each(["2027-05-14T18:00:00.000Z", "noon"])(
    "offers the present in place of hour %s",
    async (hour) => {
      serveForecast();
      await openApp({ url: `/score?hour=${hour}` });
      await fireEvent.press(await findButton("Show the score now"));

      expect(await screen.findByText("Every score starts at")).toBeOnTheScreen();
    },
  );

  test("opens the day of the activity's next best window", async () => {
    serveForecast((hour, weekday) => (weekday === "Sat" || hour >= 12) && BREEZY);
    await openApp({ url: "/score?subject=kayaking" });
    await fireEvent.press(await findButton("Best for kayaking tomorrow: 7 AM–12 PM"));

    expect(await findRadio("Sunday, May 16")).toBeChecked();
    expect(screen.getByText("Best for kayaking")).toBeOnTheScreen();
  });

  test("names no window under a red hazard", async () => {
    serveForecast(undefined, { isThunderObserved: true });
    await openApp({ url: "/score?subject=boating" });
    await screen.findByText("Every score starts at");

    expect(screen.queryByText(/Best for boating/)).not.toBeOnTheScreen();
  });
});

describe("Day detail", () => {
  test("opens from a day's row with its temperature, chances and sun times", async () => {
    serveForecast((hour) => hour === 15 && { tempF: 88, precipPct: 40, thunderPct: 20 });
    await openApp();
    await fireEvent.press(await findButton(/^Sunday/));

    for (const text of ["Low 75°", "40%", "20%", "6:34 AM", "Sunset 8:19 PM"]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test("points from a day with no window to the next one", async () => {
    serveForecast((_hour, weekday) => weekday === "Mon" && WINDY);
    await openApp({ url: "/day?date=2027-05-17" });
    await fireEvent.press(await findButton("Best time Tuesday: all day"));

    expect(await findRadio("Tuesday, May 18")).toBeChecked();
  });

  test("shows an NWS notice only on the days that it covers", async () => {
    const alert = buildWeatherAlert("Lake Wind Advisory", {
      startsAt: "2027-05-16T10:00:00-05:00",
      endsAt: "2027-05-16T19:00:00-05:00",
    });
    serveForecast(undefined, { weatherAlerts: [alert] });
    await openApp({ url: "/day?date=2027-05-16" });
    await screen.findByText("Lake Wind Advisory");
    await fireEvent.press(await findRadio("Monday, May 17"));

    expect(screen.queryByText("Lake Wind Advisory")).not.toBeOnTheScreen();
  });

  test("steps through the chart's hours with a screen reader", async () => {
    serveForecast(() => ({ ...BREEZY, gustMph: 24 }));
    await openApp({ url: "/day" });
    const chart = await screen.findByLabelText(/^Overall score forecast/);
    await fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

    expect(chart).toHaveAccessibilityValue({
      text: "9 AM: 75°, rain 10%, thunder 0%, score 83, Good, wind 18 mph from SSW, gusts 24",
    });
  });

  test("sets the activity that the week card names and follows", async () => {
    serveForecast(getBreezyAfternoonWeather);
    await openApp();
    await fireEvent.press(await findButton(/^Sunday.*7 AM–12 PM/));
    await fireEvent.press(await findRadio("Boating"));
    await act(() => router.back());

    expect(await screen.findByText("For boating")).toBeOnTheScreen();
    expect(await findButton(/^Sunday.*All day/)).toBeOnTheScreen();
  });

  test("remembers the activity after a restart", async () => {
    serveForecast();
    await openApp({ url: "/day" });
    await fireEvent.press(await findRadio("Skiing"));
    await openApp({ url: "/day" });

    expect(await screen.findByRole("radio", { name: "Skiing", checked: true })).toBeOnTheScreen();
  });

  test.each(["2027-05-14", "2027-06-30", "soon"])(
    "offers today in place of date %s",
    async (date) => {
      serveForecast();
      await openApp({ url: `/day?date=${date}` });
      await fireEvent.press(await findButton("Show the first day"));

      expect(await findRadio("Saturday, May 15")).toBeChecked();
    },
  );
});
