import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { registerWidgetTaskHandler } from "react-native-android-widget";
import { registerWidgetTasks } from "@/services/widgets/registerWidgetTasks";
import { FakeWidgetPublisher } from "../../dev/FakeWidgetPublisher";
import { advanceTime, api, openApp, returnToApp, serveConditions, setOnline } from "../support/app";
import { buildLakeTime, NOW } from "../support/conditions";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-android-widget", () => ({ registerWidgetTaskHandler: jest.fn() }));

let widgetPublisher;
const getPublishedContent = () => widgetPublisher.timeline?.[0].content;
const runBackgroundTask = () => defineTask.mock.lastCall[1]();
const runWidgetHandler = (widgetAction) =>
  registerWidgetTaskHandler.mock.lastCall[0]({ widgetAction });

beforeEach(() => {
  // No timer runs unless a test advances the clock, as in a headless task that has finished.
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ["nextTick", "setImmediate"] });
  widgetPublisher = new FakeWidgetPublisher();
  registerWidgetTasks(widgetPublisher);
});

describe("the open app", () => {
  test("publishes after the first load", async () => {
    await openApp({ services: { widgetPublisher } });

    await waitFor(() => expect(getPublishedContent()?.levelText).toBe("592.0 ft"));
  });

  test("renders Today before it publishes", async () => {
    let isTodayRendered;
    widgetPublisher.publish = async () => {
      isTodayRendered ??= screen.queryByText("A good lake day") !== null;
    };
    await openApp({ services: { widgetPublisher } });

    await waitFor(() => expect(isTodayRendered).toBe(true));
  });

  test("publishes after a refresh", async () => {
    await openApp({ services: { widgetPublisher } });
    await screen.findByText("A good lake day");
    serveConditions({ levelFt: 592.4 });
    await returnToApp(buildLakeTime("09:52"));

    await waitFor(() => expect(getPublishedContent()?.levelText).toBe("592.4 ft"));
  });

  test("leaves the widgets unchanged while it has no conditions", async () => {
    api.setResponse("GET /conditions", "hang");
    await openApp({ services: { widgetPublisher } });
    await advanceTime(5000);

    expect(widgetPublisher.timeline).toBeNull();
  });

  test("shows what a background task fetched while it was suspended", async () => {
    await openApp({ services: { widgetPublisher } });
    await screen.findByText("A good lake day");
    serveConditions({ isThunderObserved: true });
    await act(() => void runBackgroundTask());

    expect(await screen.findByRole("heading", { name: "Not right now" })).toBeOnTheScreen();
  });
});

describe("the background task", () => {
  test("is scheduled every 30 minutes", () => {
    expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], {
      minimumInterval: 30,
    });
  });

  test("publishes the server’s conditions rather than the stored ones", async () => {
    await runBackgroundTask();
    serveConditions({ levelFt: 592.4 });

    expect(await runBackgroundTask()).toBe("success");
    expect(getPublishedContent().levelText).toBe("592.4 ft");
  });

  test("publishes the stored conditions, with their age, when offline", async () => {
    await runBackgroundTask();
    api.setReachable(false);
    jest.setSystemTime(new Date(buildLakeTime("15:00")));

    expect(await runBackgroundTask()).toBe("failed");
    expect(getPublishedContent()).toMatchObject({ levelText: "592.0 ft", badge: "Old data" });
  });

  test("keeps the stored conditions after a malformed response", async () => {
    await runBackgroundTask();
    api.setResponse("GET /conditions", { body: { levelFt: "high" } });
    await runBackgroundTask();

    expect(getPublishedContent().levelText).toBe("592.0 ft");
  });

  test("publishes when storage is full", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
    await runBackgroundTask();

    expect(getPublishedContent().levelText).toBe("592.0 ft");
  });

  test("stores conditions that the app then opens with offline", async () => {
    await runBackgroundTask();
    await setOnline(false);
    await openApp();

    expect(await screen.findByText("A good lake day")).toBeOnTheScreen();
  });
});

describe("Android’s widget handler", () => {
  test.each(["WIDGET_ADDED", "WIDGET_UPDATE"])("refreshes on %s", async (widgetAction) => {
    await runWidgetHandler(widgetAction);

    expect(getPublishedContent().levelText).toBe("592.0 ft");
  });

  test("draws the no-data state when offline without a cache", async () => {
    api.setReachable(false);
    await runWidgetHandler("WIDGET_ADDED");

    expect(getPublishedContent().headline).toBe("No readings yet");
  });

  test("redraws a resized widget from the cache", async () => {
    await runWidgetHandler("WIDGET_ADDED");
    widgetPublisher.timeline = null;
    serveConditions({ levelFt: 592.4 });
    await runWidgetHandler("WIDGET_RESIZED");

    expect(getPublishedContent().levelText).toBe("592.0 ft");
  });

  test("ignores a deleted widget", async () => {
    await runWidgetHandler("WIDGET_DELETED");

    expect(widgetPublisher.timeline).toBeNull();
  });
});
