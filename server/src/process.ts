import { describeError } from "./errors.ts";

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

/** Calls `stop` on the first SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  // npm forwards the signal that the process group also receives, so it can arrive twice.
  const signalReceived = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  signalReceived.then(stop).then(() => process.exit(0), exitWithError);
}
