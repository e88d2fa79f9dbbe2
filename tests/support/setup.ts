import AsyncStorage from "@react-native-async-storage/async-storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-network", () => jest.requireActual("./fakeNetwork"));
jest.mock("expo-symbols", () => ({
  ...jest.requireActual("expo-symbols"),
  SymbolView: () => null,
}));
jest.mock("@/storage/persistedStore", () => jest.requireActual("./restartableStores"));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.requireActual("./fakeNetwork").setNetworkConnected(true);
  jest.requireActual("./restartableStores").restartStores();
});
