/**
 * Returns a function that brings native state to the latest value passed to it.
 * Calls of `applyValue` never overlap, a value that is superseded before its turn
 * is skipped, and a rejection is logged and does not block later values.
 */
export function createLatestValueQueue<Value>(
  applyValue: (value: Value) => Promise<void>,
): (value: Value) => void {
  let queue = Promise.resolve();
  let latestRequestId = 0;
  return value => {
    const requestId = ++latestRequestId;
    queue = queue
      .then(() =>
        requestId === latestRequestId ? applyValue(value) : undefined,
      )
      .catch(console.error);
  };
}
