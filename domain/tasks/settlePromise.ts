/** Resolves to the outcome of promise, and never rejects. Older Hermes versions lack Promise.allSettled. */
export function settlePromise<Value>(
  promise: Promise<Value>,
): Promise<PromiseSettledResult<Value>> {
  return promise.then(
    value => ({status: 'fulfilled', value}),
    reason => ({status: 'rejected', reason}),
  );
}
