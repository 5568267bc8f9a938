/**
 * Creates the clock of one phase at a time, on the monotonic `clock`. While it runs, it keeps one
 * timeout armed, and calls `onDue()` when the phase's next whole second is due.
 */
export function createPhaseTimer({ clock, onDue }) {
  let timeoutId;

  // Whole milliseconds keep deadline arithmetic exact. Rounding up makes a timeout, whose delay is
  // also whole, fire in the last millisecond before its deadline rather than after it.
  function getNowMs() {
    return Math.ceil(clock.now());
  }

  return {
    getNowMs,

    /** Arms the timeout for `snapshot`, in place of any earlier one. */
    arm({ state, startMs, elapsedSec }) {
      clock.clearTimeout(timeoutId);
      if (state !== "running") return;
      timeoutId = clock.setTimeout(onDue, startMs + (elapsedSec + 1) * 1000 - getNowMs());
    },
  };
}

/**
 * Returns the snapshot of a `position` at the clock time `atMs`. `elapsedMs`, `limitMs`, `midpointMs` and the lap
 * ends in `lapsMs` are offsets in the phase. `startMs` and `deadlineMs` are the clock times of its
 * start, moved by any pause, and of its end; they are null unless `state` is "running".
 */
export function createSnapshot(position, atMs) {
  const { state, phaseIndex, elapsedMs, limitMs, midpointMs = limitMs / 2, lapsMs } = position;
  const startMs = state === "running" ? atMs - elapsedMs : null;
  const remainingMs = limitMs - elapsedMs;
  return {
    atMs,
    state,
    phaseIndex,
    elapsedMs,
    limitMs,
    midpointMs,
    lapsMs,
    startMs,
    remainingMs,
    elapsedSec: Math.floor(elapsedMs / 1000),
    remainingSec: Math.ceil(remainingMs / 1000),
    deadlineMs: startMs === null ? null : startMs + limitMs,
  };
}
