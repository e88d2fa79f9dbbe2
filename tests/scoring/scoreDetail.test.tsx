import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, serveConditions } from "../support/app";
import { buildWeatherAlert } from "../support/conditions";

const WINDY = { windMph: 20, gustMph: null, waveFt: 0.5, tempF: 75, precipPct: 10 };

test.each([
  ["Kayaking", "That leaves 60"],
  ["Fishing", "That leaves 80"],
  ["Skiing", "That leaves 68"],
  ["Boating", "That leaves 92"],
  ["Overall", "Average of the four activities 75"],
])("in a 20 mph wind, %s reads %j", async (name, expected) => {
  serveConditions(WINDY);
  await openApp({ url: "/score" });
  await fireEvent.press(await screen.findByRole("radio", { name }));

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test("an activity card opens that activity's factors", async () => {
  serveConditions(WINDY);
  await openApp();
  await fireEvent.press(await screen.findByRole("button", { name: /Kayaking 60/ }));

  expect(await screen.findByText("20 mph, 10 over the kayaking limit")).toBeOnTheScreen();
  expect(screen.getByText("−40")).toBeOnTheScreen();
});

test.each(["Lake level", "Wind", "Waves", "Weather"])(
  "the %s card opens the overall score",
  async (title) => {
    await openApp();
    await fireEvent.press(await screen.findByText(title));

    expect(await screen.findByRole("radio", { name: "Overall" })).toBeChecked();
  },
);

test("lists the six factors", async () => {
  await openApp({ url: "/score" });

  for (const title of [
    "Wind",
    "Waves",
    "Temperature",
    "Chance of rain",
    "Daylight",
    "Lake level",
  ]) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

test("a missing input reads Not reported", async () => {
  serveConditions({ tempF: null });
  await openApp({ url: "/score" });

  expect(await screen.findByText("Not reported")).toBeOnTheScreen();
});

test("explains a score that is clamped at 0", async () => {
  serveConditions({ ...WINDY, weatherAlerts: [buildWeatherAlert("High Wind Warning")] });
  await openApp({ url: "/score?subject=boating" });

  expect(await screen.findByLabelText("A score stops at 0")).toBeOnTheScreen();
});

test("shows the activity's caution", async () => {
  serveConditions(WINDY);
  await openApp({ url: "/score?subject=kayaking" });

  expect(await screen.findByText(/carry a kayak away/)).toBeOnTheScreen();
});

test("an unknown subject in a link selects the overall score", async () => {
  await openApp({ url: "/score?subject=sailing" });

  expect(await screen.findByRole("radio", { name: "Overall" })).toBeChecked();
});
