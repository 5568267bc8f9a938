/** Creates a holder for at most one pending timeout on `clock`. */
export function createTimer(clock) {
  let timeoutId = null;

  function cancel() {
    if (timeoutId !== null) clock.clearTimeout(timeoutId);
    timeoutId = null;
  }

  return {
    cancel,
    isPending: () => timeoutId !== null,

    /** Replaces the pending timeout. Without `callback`, the timer only marks a span of time. */
    start(delayMs, callback) {
      cancel();
      timeoutId = clock.setTimeout(
        () => {
          timeoutId = null;
          callback?.();
        },
        Math.max(0, Math.ceil(delayMs)),
      );
    },
  };
}
