import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Reports connectivity to TanStack Query until the returned function is called. */
export function observeNetworkState(): () => void {
  let hasReceivedEvent = false;
  const subscription = addNetworkStateListener(({ isConnected }) => {
    hasReceivedEvent = true;
    onlineManager.setOnline(isConnected !== false);
  });
  void getNetworkStateAsync().then(({ isConnected }) => {
    if (!hasReceivedEvent) onlineManager.setOnline(isConnected !== false);
  });
  return () => subscription.remove();
}

/** Reports foreground changes to TanStack Query until the returned function is called. */
export function observeAppState(): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    focusManager.setFocused(status === "active");
  });
  return () => subscription.remove();
}

const subscribeToConnectivity = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
