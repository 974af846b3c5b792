/** Concurrent requests arrive out of order, by far fewer than this many counters. */
const WINDOW_SIZE = 256;

/** Tracks the request counters of one session, in constant memory. */
export function createReplayWindow() {
  const acceptedCounters = new Set();
  let highestCounter = 0;

  return {
    /** Returns true the first time that `counter` is offered, unless it is too old to tell. */
    acceptCounter(counter) {
      if (counter <= highestCounter - WINDOW_SIZE || acceptedCounters.has(counter)) return false;
      highestCounter = Math.max(highestCounter, counter);
      acceptedCounters.add(counter);
      for (const acceptedCounter of acceptedCounters) {
        if (acceptedCounter > highestCounter - WINDOW_SIZE) break;
        acceptedCounters.delete(acceptedCounter);
      }
      return true;
    },
  };
}
