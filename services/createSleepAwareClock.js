// The two clocks are read one after the other, and the wall clock takes small corrections.
const MIN_SLEEP_MS = 500;

/**
 * Wraps the monotonic `baseClock`, which stops while the device sleeps: performance.now() reads
 * mach_absolute_time on Apple and CLOCK_MONOTONIC on Android. While sleep is counted, a forward jump
 * of the wall clock is added to `now`, and pending timeouts come due that much sooner.
 */
export function createSleepAwareClock(baseClock) {
  const timeouts = new Set();
  let totalSleepMs = 0;
  /** The wall clock minus `baseClock` at the latest read, or null while sleep is not counted. */
  let wallOffsetMs = null;

  const readWallOffsetMs = () => Date.now() - baseClock.now();

  function armTimeout(timeout, delayMs) {
    timeout.baseId = baseClock.setTimeout(() => {
      timeouts.delete(timeout);
      timeout.callback();
    }, delayMs);
  }

  function countSleep() {
    if (wallOffsetMs === null) return;
    const sleepMs = readWallOffsetMs() - wallOffsetMs;
    wallOffsetMs += sleepMs;
    if (sleepMs < MIN_SLEEP_MS) return;

    totalSleepMs += sleepMs;
    const nowMs = baseClock.now() + totalSleepMs;
    for (const timeout of timeouts) {
      baseClock.clearTimeout(timeout.baseId);
      armTimeout(timeout, Math.max(0, timeout.dueAtMs - nowMs));
    }
  }

  function now() {
    countSleep();
    return baseClock.now() + totalSleepMs;
  }

  return {
    now,

    setTimeout(callback, delayMs) {
      const timeout = { callback, dueAtMs: now() + delayMs };
      timeouts.add(timeout);
      armTimeout(timeout, delayMs);
      return timeout;
    },

    clearTimeout(timeout) {
      if (timeouts.delete(timeout)) baseClock.clearTimeout(timeout.baseId);
    },

    /** Sleep is not counted at other times, since a change of the date looks the same. */
    setCountsSleep(countsSleep) {
      countSleep();
      wallOffsetMs = countsSleep ? readWallOffsetMs() : null;
    },
  };
}
