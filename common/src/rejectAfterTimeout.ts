/** Settles as `promise` does, unless `timeoutMs` passes first. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  errorMessage = `Timed out after ${timeoutMs} ms`,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(errorMessage)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
