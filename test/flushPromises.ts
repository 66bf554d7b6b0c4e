/** Resolves after every pending promise callback has run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
