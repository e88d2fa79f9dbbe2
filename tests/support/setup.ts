import AsyncStorage from "@react-native-async-storage/async-storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-network", () => jest.requireActual("./fakeNetwork"));
jest.mock("expo-symbols", () => ({
  ...jest.requireActual("expo-symbols"),
  SymbolView: () => null,
}));
// Swipeable adds listeners to shared values, which Reanimated's mock lacks. Playwright tests swipes.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => "Swipeable");
jest.mock("@/storage/persistedStore", () => jest.requireActual("./restartableStores"));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.requireActual("./fakeNetwork").setNetworkConnected(true);
  jest.requireActual("./restartableStores").restartStores();
});
