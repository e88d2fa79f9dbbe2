// Wraps the real module so that a test can discard every store's memory, as a restart does.
const actual = jest.requireActual("@/storage/persistedStore");
const restartCallbacks = [];

export const { usePersistedStore } = actual;

export function createPersistedStore(...parameters) {
  const store = actual.createPersistedStore(...parameters);
  restartCallbacks.push(() => Object.assign(store, actual.createPersistedStore(...parameters)));
  return store;
}

export function restartStores() {
  restartCallbacks.forEach((restart) => restart());
}
