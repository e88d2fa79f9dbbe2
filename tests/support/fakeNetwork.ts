const listeners = new Set();
let networkState = { isConnected: true };

export const getNetworkStateAsync = async () => networkState;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setNetworkConnected(isConnected) {
  networkState = { isConnected };
  listeners.forEach((listener) => listener(networkState));
}
