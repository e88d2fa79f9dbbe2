import { act, configure, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { configureApiClient } from "@/api/client";
import { ServicesContext } from "@/services/context";
import { getNativeSheetOptions } from "@/services/nativeSheetOptions";
import { NativeTabNavigator } from "@/services/NativeTabNavigator";
import { startApiStub } from "../../dev/apiStub";
import { FakePushGateway } from "../../dev/FakePushGateway";
import { FakeWidgetPublisher } from "../../dev/FakeWidgetPublisher";
import { FakeLakeMap } from "../../dev/map/FakeLakeMap";
import { PreviewSegmentedControl } from "../../dev/preview/PreviewSegmentedControl";
import { buildConditions, NOW } from "./conditions";
import { setNetworkConnected } from "./fakeNetwork";
import { restartStores } from "./restartableStores";

// Each poll of findBy advances the fake clock and yields to real HTTP, which needs many turns.
configure({ asyncUtilTimeout: 4000 });

/** The API stub of the current test. It serves `buildConditions()` until told otherwise. */
export let api;
let isAppOpen = false;
const appStateListeners = new Set();

beforeEach(async () => {
  isAppOpen = false;
  api = await startApiStub();
  api.setResponse("GET /conditions", { body: buildConditions() });
  configureApiClient(api.url);
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  api.stop();
  jest.useRealTimers();
});

export function serveConditions(values) {
  api.setResponse("GET /conditions", { body: buildConditions(values) });
}

/** Opens the whole app. Calling it again restarts the app, which keeps only AsyncStorage. */
export async function openApp({ url = "/", time = NOW, services = {} } = {}) {
  if (isAppOpen) {
    await advanceTime(100);
    await screen.unmount();
    restartStores();
  }
  isAppOpen = true;
  jest.useFakeTimers({ now: new Date(time) });

  const testServices = {
    RootView: GestureHandlerRootView,
    TabNavigator: NativeTabNavigator,
    getSheetOptions: getNativeSheetOptions,
    SegmentedControl: PreviewSegmentedControl,
    LakeMap: FakeLakeMap,
    pushGateway: new FakePushGateway(),
    widgetPublisher: new FakeWidgetPublisher(),
    ...services,
  };
  await renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={testServices}>{children}</ServicesContext>,
  });
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Offline, the phone reports no connection and every request fails. */
export async function setOnline(isOnline) {
  api.setReachable(isOnline);
  await act(() => setNetworkConnected(isOnline));
}

/** Sends the app to the background and brings it back at `time`, without running any timer. */
export async function returnToApp(time = Date.now()) {
  await act(() => appStateListeners.forEach((listener) => listener("background")));
  jest.setSystemTime(new Date(time));
  await act(() => appStateListeners.forEach((listener) => listener("active")));
}
