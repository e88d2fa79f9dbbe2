/** Rejects when `promise`, from a native call that cannot be aborted, outlasts `timeoutMs`. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  valueName: string,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No ${valueName} within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
