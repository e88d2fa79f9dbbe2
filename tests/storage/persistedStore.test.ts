import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { createPersistedStore } from "@/storage/persistedStore";

const createStore = () => createPersistedStore("numbers", z.array(z.number()), []);
const appendNumber = (store, number) => store.update((numbers) => [...numbers, number]);

test("restores an update in a new store", async () => {
  await appendNumber(createStore(), 1);
  expect(await createStore().load()).toEqual([1]);
});

test("applies concurrent updates on top of the stored value", async () => {
  await AsyncStorage.setItem("numbers", "[1]");
  const store = createStore();
  await Promise.all([appendNumber(store, 2), appendNumber(store, 3)]);
  expect(await createStore().load()).toEqual([1, 2, 3]);
});

test.each(["[1,", '["one"]'])("uses the default when storage holds %j", async (storedText) => {
  await AsyncStorage.setItem("numbers", storedText);
  expect(await createStore().load()).toEqual([]);
});

test("keeps the value when a write fails", async () => {
  const store = createStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await expect(appendNumber(store, 1)).rejects.toThrow("Disk full");
  expect(store.state.value).toEqual([]);
});

test("does not overwrite storage after a failed read", async () => {
  await AsyncStorage.setItem("numbers", "[1]");
  const store = createStore();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("Storage locked"));
  await expect(appendNumber(store, 2)).rejects.toThrow("Storage locked");
  expect(await store.load()).toEqual([1]);
});
