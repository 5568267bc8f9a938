// Two timeouts for one instant round their delays to whole milliseconds, so can be this far apart.
const ROUNDING_MS = 2;

/** Creates a holder for at most one pending timeout on `clock`. */
export function createTimer(clock) {
  let pending = null;

  function cancel() {
    if (pending) clock.clearTimeout(pending.timeoutId);
    pending = null;
  }

  function runCallback() {
    const { callback } = pending;
    cancel();
    callback?.();
  }

  return {
    cancel,
    isPending: () => pending !== null,

    /** Replaces the pending timeout. Without `callback`, the timer only marks a span of time. */
    start(delayMs, callback) {
      cancel();
      const timeoutId = clock.setTimeout(runCallback, Math.max(0, Math.ceil(delayMs)));
      pending = { timeoutId, callback, dueMs: clock.now() + delayMs };
    },

    /** Runs the pending callback ahead of its timeout, if it is due now. */
    runIfDue() {
      if (pending && pending.dueMs - clock.now() < ROUNDING_MS) runCallback();
    },
  };
}
