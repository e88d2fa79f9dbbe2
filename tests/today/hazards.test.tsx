import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, serveConditions, setOnline } from "../support/app";
import { buildLakeTime, buildWeatherAlert } from "../support/conditions";

test("a tornado warning in light wind scores 0", async () => {
  serveConditions({ weatherAlerts: [buildWeatherAlert("Tornado Warning")] });
  await openApp();

  expect(await screen.findByText("Stay off the water")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Lake day score 0, Poor" })).toBeOnTheScreen();
});

test("a flood is never called Good", async () => {
  serveConditions({ levelFt: 617, levelStatus: "flood" });
  await openApp();

  expect(await screen.findByRole("button", { name: "Lake day score 70, Flood" })).toBeOnTheScreen();
  expect(screen.queryByText(/good/i)).not.toBeOnTheScreen();
});

test("an upcoming advisory shows its start and end", async () => {
  const period = { startsAt: buildLakeTime("11:00"), endsAt: buildLakeTime("19:00") };
  serveConditions({ weatherAlerts: [buildWeatherAlert("Lake Wind Advisory", period)] });
  await openApp();

  expect(await screen.findByText("11:00 AM to 7:00 PM")).toBeOnTheScreen();
});

test("tapping an NWS notice opens its full text", async () => {
  const description = "* WHAT...South winds 20 to\n25 mph.";
  serveConditions({ weatherAlerts: [buildWeatherAlert("Lake Wind Advisory", { description })] });
  await openApp();
  await fireEvent.press(await screen.findByRole("button", { name: /Lake Wind Advisory/ }));

  expect(await screen.findByText("South winds 20 to 25 mph.")).toBeOnTheScreen();
});

test("an ended warning disappears while offline", async () => {
  serveConditions({ weatherAlerts: [buildWeatherAlert("Tornado Warning")] });
  await openApp();
  await screen.findByText("Tornado Warning");
  await setOnline(false);
  await openApp({ time: buildLakeTime("10:15") });

  await screen.findByText("592.0");
  expect(screen.queryByText("Tornado Warning")).not.toBeOnTheScreen();
});
