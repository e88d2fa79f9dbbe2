import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { speak, stop } from "expo-speech";
import { Platform } from "react-native";
import { FakeWidgetPublisher } from "../../dev/FakeWidgetPublisher";
import { advanceTime, api, openApp, returnToApp, serveConditions, setOnline } from "../support/app";
import { buildLakeTime, buildWeatherAlert } from "../support/conditions";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

const GOOD_REPLY = "Yes. Belton Lake scores 100, Good. Light wind and 75 degrees.";
const WARNING_REPLY =
  "No. Stay off the water. Belton Lake scores 0, Poor. Tornado warning until 10:15 AM.";

const listSpokenTexts = () => speak.mock.calls.map(([text]) => text);
const serveWarning = () =>
  serveConditions({ weatherAlerts: [buildWeatherAlert("Tornado Warning")] });

async function loadOnce() {
  await openApp();
  await screen.findByText("A good lake day");
}

async function openSheet() {
  await openApp({ url: "/voice" });
  await screen.findByText(GOOD_REPLY);
}

beforeEach(() => speak.mockClear());

test("in airplane mode after one load, Today, Siri and the voice sheet use the cache", async () => {
  await loadOnce();
  await setOnline(false);
  const widgetPublisher = new FakeWidgetPublisher();
  await openApp({ time: buildLakeTime("10:00"), services: { widgetPublisher } });

  expect(await screen.findByRole("button", { name: "Lake day score 100, Good" })).toBeOnTheScreen();
  expect(screen.getByText("Light wind and 75°")).toBeOnTheScreen();
  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  await waitFor(() => expect(widgetPublisher.timeline?.[0].spokenReply).toBe(GOOD_REPLY));

  await act(() => router.navigate("/voice"));

  expect(await screen.findByText(GOOD_REPLY)).toBeOnTheScreen();
  expect(listSpokenTexts()).toEqual([GOOD_REPLY]);
});

test("shows and speaks the reply when Assistant’s link opens the app", async () => {
  await openApp({ url: "/voice?feature=lake_report" });

  expect(await screen.findByText(GOOD_REPLY)).toBeOnTheScreen();
  expect(listSpokenTexts()).toEqual([GOOD_REPLY]);
});

test("speaks a new warning instead of a cached yes", async () => {
  await loadOnce();
  serveWarning();
  await openApp({ url: "/voice" });
  await screen.findByText(WARNING_REPLY);

  expect(listSpokenTexts()).toEqual([WARNING_REPLY]);
});

test("answers from the cache when the server hangs", async () => {
  await loadOnce();
  api.setResponse("GET /conditions", "hang");
  await openApp({ url: "/voice" });
  await advanceTime(3000);

  expect(listSpokenTexts()).toEqual([GOOD_REPLY]);
});

test("states the age of a stale cache", async () => {
  await loadOnce();
  await setOnline(false);
  await openApp({ url: "/voice", time: "2027-05-18T12:00:00-05:00" });

  expect(
    await screen.findByText(
      /^Last known conditions\. Belton Lake scored 100, Good\. Readings are 3 days old\./,
    ),
  ).toBeOnTheScreen();
});

test("says that it has no answer when offline without a cache", async () => {
  await setOnline(false);
  await openApp({ url: "/voice" });

  await waitFor(() =>
    expect(listSpokenTexts()).toEqual(["Lake Day can’t load the lake’s conditions right now."]),
  );
});

test("does not speak again after a routine refresh", async () => {
  await openSheet();
  serveConditions({ tempF: 76 });
  await returnToApp(buildLakeTime("09:52"));
  await screen.findByText(/76 degrees/);

  expect(listSpokenTexts()).toEqual([GOOD_REPLY]);
});

test("speaks again when a hazard arrives", async () => {
  await openSheet();
  serveWarning();
  await returnToApp(buildLakeTime("09:52"));
  await screen.findByText(WARNING_REPLY);

  expect(listSpokenTexts()).toEqual([GOOD_REPLY, WARNING_REPLY]);
});

test("speaks again when the shortcut is used while the sheet is open", async () => {
  const addEventListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");
  await openSheet();
  await act(() =>
    addEventListener.mock.calls.forEach(([, listener]) => listener({ url: "lakeday://voice" })),
  );

  await waitFor(() => expect(listSpokenTexts()).toEqual([GOOD_REPLY, GOOD_REPLY]));
});

test("repeats the reply on request", async () => {
  await openSheet();
  await fireEvent.press(screen.getByRole("button", { name: "Say it again" }));

  expect(listSpokenTexts()).toEqual([GOOD_REPLY, GOOD_REPLY]);
});

test("stops speaking when the sheet closes", async () => {
  await openSheet();
  stop.mockClear();
  await fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(stop).toHaveBeenCalledTimes(1);
});

describe("Widgets and voice", () => {
  beforeEach(() => openApp({ url: "/more/widgets" }));

  test("gives the phrase for this phone’s assistant", () => {
    const expectedPhrase = Platform.select({
      ios: "“Siri, is today a good Lake Day?”",
      android: "“Hey Google, open the lake report in Lake Day.”",
    });

    expect(screen.getByText(expectedPhrase)).toBeOnTheScreen();
  });

  test("gives the widget steps for this phone", () => {
    const expectedStep = Platform.select({
      ios: "Tap Edit or +, then Add Widget.",
      android: "Tap Widgets, then Lake Day.",
    });

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test("previews the widget with the current conditions", async () => {
    expect(
      await screen.findByRole("img", { name: /^Widget preview.*Score 100.*Level 592\.0 ft/ }),
    ).toBeOnTheScreen();
  });

  test("opens the voice sheet from Try it", async () => {
    await fireEvent.press(screen.getByRole("button", { name: "Try it" }));

    expect(await screen.findByText(GOOD_REPLY)).toBeOnTheScreen();
  });
});
