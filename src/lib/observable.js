/** A value kept outside React, with the two functions that useSyncExternalStore takes. */
export function createObservable(initial) {
  let current = initial;
  const listeners = new Set();
  return {
    getSnapshot: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publish(next) {
      current = next;
      listeners.forEach((listener) => listener());
    },
  };
}
