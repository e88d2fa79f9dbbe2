import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, api, openApp, serveConditions } from "../support/app";
import { buildLakeTime } from "../support/conditions";

const WINDY = { windMph: 20, gustMph: null, waveFt: 0.5, tempF: 75, precipPct: 10 };

const findButton = (name) => screen.findByRole("button", { name });

test("a fresh install shows the score, level, wind and forecast", async () => {
  serveConditions({ windMph: 18, gustMph: 24, waveFt: 0.8424 });
  await openApp();

  expect(await findButton("Lake day score 83, Good")).toBeOnTheScreen();
  for (const text of ["592.0", "Below pool", "18", "SSW, gusts 24", "Light", "Tonight", "61°"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("shows each value's own timestamp in the lake's time zone", async () => {
  serveConditions({
    observedAt: {
      levelFt: buildLakeTime("09:15"),
      windMph: buildLakeTime("09:20"),
      waveFt: buildLakeTime("09:25"),
      tempF: buildLakeTime("09:30"),
      nextPeriod: buildLakeTime("04:05"),
    },
  });
  await openApp();

  for (const text of ["9:15 AM", "9:20 AM", "9:25 AM", "9:30 AM", "Forecast issued 4:05 AM"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("shows a level of 592.0 as 2.0 ft below pool", async () => {
  await openApp();

  expect(await screen.findByText("Below pool")).toBeOnTheScreen();
  expect(screen.getByText("−2.0 ft from pool · down 0.04 ft in 24 h")).toBeOnTheScreen();
});

test("after sunset, fishing loses 10 points and the other activities 50", async () => {
  serveConditions({ ...WINDY, fetchedAt: buildLakeTime("21:00") });
  await openApp({ time: buildLakeTime("21:05") });

  for (const name of [/Fishing 70/, /Skiing 18/, /Boating 42/, /Kayaking 10/]) {
    expect(await findButton(name)).toBeOnTheScreen();
  }
});

test("re-scores at sunset without new data", async () => {
  serveConditions({ fetchedAt: buildLakeTime("20:15") });
  await openApp({ time: buildLakeTime("20:17") });
  await findButton("Lake day score 100, Good");
  await advanceTime(60_000);

  expect(await findButton("Lake day score 60, Fair")).toBeOnTheScreen();
  expect(api.getRequests("GET /conditions")).toHaveLength(1);
});

test("shows no score when the wind is missing", async () => {
  serveConditions({ windMph: null, waveFt: null });
  await openApp();

  expect(await findButton("No lake day score")).toBeOnTheScreen();
  expect(screen.queryByText("Calm")).not.toBeOnTheScreen();
});

test("labels a forecast wind", async () => {
  serveConditions({ isWindForecast: true });
  await openApp();

  expect(await screen.findByText("Forecast")).toBeOnTheScreen();
});

test("marks readings over 2 hours old as stale", async () => {
  serveConditions({ observedAt: { levelFt: buildLakeTime("07:40") } });
  await openApp();

  expect(await screen.findByText("Readings are stale")).toBeOnTheScreen();
  expect(screen.getByText("Last known conditions")).toBeOnTheScreen();
});

test("says when warnings were last checked over 30 minutes ago", async () => {
  await openApp({ time: buildLakeTime("10:06") });

  expect(await screen.findByText("Warnings last checked at 9:35 AM")).toBeOnTheScreen();
});

test("cautions about low water on the level card", async () => {
  serveConditions({ levelFt: 589.9 });
  await openApp();

  expect(await screen.findByText(/sandbars and stumps/)).toBeOnTheScreen();
});

test("pull to refresh loads new values", async () => {
  await openApp();
  await screen.findByText("592.0");
  serveConditions({ levelFt: 592.4 });

  const [scrollView] = screen.container.queryAll((element) => element.props.refreshControl);
  await fireEvent(scrollView.children[0], "refresh");

  expect(await screen.findByText("592.4")).toBeOnTheScreen();
});
