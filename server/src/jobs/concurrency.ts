import pMap from "p-map";

/** Starts no task after an abort or a rejection, and settles once the running tasks have. */
export async function forEachUntilAborted<T>(
  items: T[],
  concurrency: number,
  signal: AbortSignal,
  runTask: (item: T) => Promise<void>,
): Promise<void> {
  const failure = new AbortController();
  async function runUnlessAborted(item: T) {
    if (signal.aborted || failure.signal.aborted) return;
    await runTask(item).catch((error: unknown) => failure.abort(error));
  }
  await pMap(items, runUnlessAborted, { concurrency });
  failure.signal.throwIfAborted();
}

export async function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(
    () => timeout.reject(new Error(`Timed out after ${timeoutMs} ms`)),
    timeoutMs,
  );
  await Promise.race([promise, timeout.promise]).finally(() => clearTimeout(timer));
}
