/** Settles like `operation`, or rejects after `timeoutMs`. The operation itself is not stopped. */
export function waitWithTimeout<TResult>(
  operation: Promise<TResult>,
  timeoutMs: number,
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
