import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, api, openApp, returnToApp, serveConditions, setOnline } from "../support/app";
import { buildLakeTime } from "../support/conditions";

const STORAGE_KEY = 'query-["conditions"]';
const ELEVEN_MINUTES_LATER = buildLakeTime("09:52");

/** Loads a level of 592.0, after which the server has 592.4. */
async function loadOnce() {
  await openApp();
  await screen.findByText("592.0");
  serveConditions({ levelFt: 592.4 });
}

describe("with a cache", () => {
  beforeEach(loadOnce);

  test("opens in airplane mode with the cached values and the offline banner", async () => {
    await setOnline(false);
    await openApp();

    expect(await screen.findByText("592.0")).toBeOnTheScreen();
    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  test("opens after a week offline", async () => {
    await setOnline(false);
    await openApp({ time: "2027-05-23T09:41:00-05:00" });

    expect(await screen.findByText("Readings are 8 days old")).toBeOnTheScreen();
  });

  test("renders the cache before the server answers", async () => {
    api.setResponse("GET /conditions", "hang");
    await openApp({ time: ELEVEN_MINUTES_LATER });

    expect(await screen.findByText("592.0")).toBeOnTheScreen();
  });

  test.each([
    ["a 500", { status: 500 }],
    ["a malformed record", { body: { levelFt: "high" } }],
    ["an HTML page", { body: "<html>Sign in to Wi-Fi</html>" }],
  ])("keeps the cache across a restart after %s", async (_name, response) => {
    api.setResponse("GET /conditions", response);
    await returnToApp(ELEVEN_MINUTES_LATER);
    await screen.findByText("Can’t refresh right now");
    await openApp({ time: ELEVEN_MINUTES_LATER });

    expect(await screen.findByText("592.0")).toBeOnTheScreen();
  });

  test("does not refresh on opening within 10 minutes", async () => {
    await openApp({ time: buildLakeTime("09:50") });

    await expect(screen.findByText("592.4")).rejects.toThrow();
    expect(api.getRequests("GET /conditions")).toHaveLength(1);
  });

  test("refreshes on opening after 10 minutes", async () => {
    await openApp({ time: ELEVEN_MINUTES_LATER });

    expect(await screen.findByText("592.4")).toBeOnTheScreen();
  });

  test("refreshes on returning after 10 minutes", async () => {
    await returnToApp(ELEVEN_MINUTES_LATER);

    expect(await screen.findByText("592.4")).toBeOnTheScreen();
  });

  test("refreshes on reconnect", async () => {
    await setOnline(false);
    await setOnline(true);

    expect(await screen.findByText("592.4")).toBeOnTheScreen();
  });

  test("refreshes while Today stays open", async () => {
    await advanceTime(2 * 60_000);

    expect(await screen.findByText("592.4")).toBeOnTheScreen();
  });
});

describe("without a cache", () => {
  test("shows the skeleton while loading", async () => {
    api.setResponse("GET /conditions", "hang");
    await openApp();

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("says that the phone is offline", async () => {
    await setOnline(false);
    await openApp();

    expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
  });

  test("recovers from a server error through Try again", async () => {
    api.setResponse("GET /conditions", { status: 500 });
    await openApp();
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    serveConditions();
    await fireEvent.press(retryButton);

    expect(await screen.findByText("592.0")).toBeOnTheScreen();
  });

  test.each([
    ["truncated JSON", '{"state":{"da'],
    ["null", "null"],
    [
      "a record of another shape",
      JSON.stringify({
        buster: "",
        queryKey: ["conditions"],
        queryHash: '["conditions"]',
        state: { data: { levelFt: "high" }, dataUpdatedAt: Date.parse(buildLakeTime("09:40")) },
      }),
    ],
  ])("loads from the server when storage holds %s", async (_name, storedText) => {
    await AsyncStorage.setItem(STORAGE_KEY, storedText);
    await openApp();

    expect(await screen.findByText("592.0")).toBeOnTheScreen();
  });
});
