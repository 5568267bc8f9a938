const INITIAL_INTERVAL_MS = 110;
const FAST_INTERVAL_MS = 50;
const SLOW_REPEAT_COUNT = 8;

/** Creates the auto-repeat of a held key or button. It accelerates after SLOW_REPEAT_COUNT calls. */
export function createRepeater(clock) {
  let timeoutId;

  function stop() {
    clock.clearTimeout(timeoutId);
  }

  /** Calls `callback(repeatCount)` at once with 0, then repeatedly until `stop`. */
  function start(callback) {
    function repeat(repeatCount) {
      const intervalMs = repeatCount < SLOW_REPEAT_COUNT ? INITIAL_INTERVAL_MS : FAST_INTERVAL_MS;
      // The timeout is armed first, so that `callback` can cancel it.
      timeoutId = clock.setTimeout(() => repeat(repeatCount + 1), intervalMs);
      callback(repeatCount);
    }
    stop();
    repeat(0);
  }

  return { start, stop };
}
