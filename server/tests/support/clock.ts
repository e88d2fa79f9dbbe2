import { onTestFinished, vi } from "vitest";

/** Freezes `Date` at `time` until the test ends. Timers keep running. */
export function setClock(time) {
  vi.useFakeTimers({ toFake: ["Date"] });
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}
