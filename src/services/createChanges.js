/** Tells screens and services which stored data changed. A topic is the first element of a query key. */
export function createChanges() {
  const listeners = new Set();
  return {
    /** @param {string} topic */
    emit(topic) {
      for (const listener of [...listeners]) listener(topic);
    },

    /** Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
