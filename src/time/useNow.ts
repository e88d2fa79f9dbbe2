import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { floorTime, MINUTE_MS } from "@/time/units";

function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      onChange();
    }, delayMs);
  }
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, () => floorTime(Date.now(), MINUTE_MS));
}
