const INTERVAL_MS = 110;
const SLOW_REPEAT_COUNT = 8;

/** Creates the auto-repeat of a held key or button. */
export function createRepeater(clock) {
  let timeoutId;

  function stop() {
    clock.clearTimeout(timeoutId);
  }

  /**
   * Calls `callback({ isRepeat, isFast })` at once, then repeatedly until `stop`. A long hold asks
   * for larger steps with `isFast`, at the same rate, so that the user can still stop on a value.
   */
  function start(callback) {
    function repeat(repeatCount) {
      // The timeout is armed first, so that `callback` can cancel it.
      timeoutId = clock.setTimeout(() => repeat(repeatCount + 1), INTERVAL_MS);
      callback({ isRepeat: repeatCount > 0, isFast: repeatCount >= SLOW_REPEAT_COUNT });
    }
    stop();
    repeat(0);
  }

  return { start, stop };
}
