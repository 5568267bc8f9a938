import mitt from "mitt";
import { clamp } from "../utils/clamp";
import { countDoneRounds, getRoundCount } from "./phases";

// Within this time of a phase's start, `goBack` moves to the previous phase instead of restarting.
const GO_BACK_THRESHOLD_MS = 3000;

/**
 * Creates the timer of one workout. `clock` is { now, setTimeout, clearTimeout } on monotonic time.
 *
 * `events` emits "phase", "tick", "pause", "resume", "complete" and "abandon", each with a
 * snapshot: { state, phaseIndex, remainingMs, remainingSec, deadlineMs }. `deadlineMs` is the
 * clock time at which the phase ends, and null unless `state` is "running".
 *
 * With the `progress` of an earlier session, it opens paused at that position.
 */
export function createSession({ phases, clock, progress }) {
  const events = mitt();
  const finishedIndexes = new Set(progress?.finishedIndexes);
  let snapshot = progress ? restoreSnapshot() : createSnapshot("idle", 0, getDurationMs(0), 0);
  let skippedCount = progress?.skippedCount ?? 0;
  let elapsedMs = progress?.elapsedMs ?? 0;
  let transitionAtMs = 0;
  let timeoutId;

  // Whole milliseconds keep deadline arithmetic exact. Rounding up makes a timeout, whose delay is
  // also whole, fire in the last millisecond before its deadline rather than after it.
  function getNowMs() {
    return Math.ceil(clock.now());
  }

  function getDurationMs(phaseIndex) {
    return phases[phaseIndex].durationSec * 1000;
  }

  function restoreSnapshot() {
    const phaseIndex = Math.min(progress.phaseIndex, phases.length - 1);
    const remainingMs = clamp(progress.remainingMs, 1, getDurationMs(phaseIndex));
    return createSnapshot("paused", phaseIndex, remainingMs, 0);
  }

  function isInProgress() {
    return snapshot.state === "running" || snapshot.state === "paused";
  }

  function armTimeout() {
    clock.clearTimeout(timeoutId);
    if (snapshot.state !== "running") return;
    const nextSecondAtMs = snapshot.deadlineMs - (snapshot.remainingSec - 1) * 1000;
    timeoutId = clock.setTimeout(() => advanceTo(getNowMs()), nextSecondAtMs - getNowMs());
  }

  function transition(eventName, { state, phaseIndex, remainingMs }, atMs) {
    if (snapshot.state === "running") elapsedMs += atMs - transitionAtMs;
    transitionAtMs = atMs;
    snapshot = createSnapshot(state, phaseIndex, remainingMs, atMs);
    armTimeout();
    if (eventName) events.emit(eventName, snapshot);
  }

  function enterPhase(phaseIndex, state, atMs) {
    transition("phase", { state, phaseIndex, remainingMs: getDurationMs(phaseIndex) }, atMs);
  }

  function complete(atMs) {
    const phaseIndex = phases.length - 1;
    transition("complete", { state: "completed", phaseIndex, remainingMs: 0 }, atMs);
  }

  /** Passes every deadline up to `nowMs`, and emits one event for the position it reaches. */
  function advanceTo(nowMs) {
    if (snapshot.state !== "running") return;
    let { phaseIndex, deadlineMs } = snapshot;
    while (deadlineMs <= nowMs) {
      if (phases[phaseIndex].kind === "work") finishedIndexes.add(phaseIndex);
      if (phaseIndex === phases.length - 1) {
        complete(deadlineMs);
        return;
      }
      phaseIndex += 1;
      deadlineMs += getDurationMs(phaseIndex);
    }

    const remainingMs = deadlineMs - nowMs;
    let eventName = null;
    if (phaseIndex !== snapshot.phaseIndex) eventName = "phase";
    else if (Math.ceil(remainingMs / 1000) !== snapshot.remainingSec) eventName = "tick";
    transition(eventName, { state: "running", phaseIndex, remainingMs }, nowMs);
  }

  function start() {
    if (snapshot.state === "idle") enterPhase(0, "running", getNowMs());
  }

  /**
   * Returns a command that starts an idle session and passes overdue deadlines before it applies,
   * so that input during audio warm-up or a stall acts on the true position.
   */
  function createCommand(applyCommand) {
    return () => {
      start();
      const nowMs = getNowMs();
      advanceTo(nowMs);
      if (isInProgress()) applyCommand(nowMs);
    };
  }

  return {
    phases,
    events,
    getSnapshot: () => snapshot,
    isOver: () => snapshot.state === "completed" || snapshot.state === "abandoned",

    /** Returns what restores this session, as of the latest event. */
    getProgress: () => ({
      phaseIndex: snapshot.phaseIndex,
      remainingMs: snapshot.remainingMs,
      elapsedMs,
      skippedCount,
      finishedIndexes: [...finishedIndexes],
    }),

    /** `elapsedSec` excludes pauses, and is current as of the latest event. */
    getResult: () => ({
      elapsedSec: Math.floor(elapsedMs / 1000),
      doneRoundCount: countDoneRounds(
        phases,
        finishedIndexes,
        snapshot.state === "completed" ? phases.length : snapshot.phaseIndex,
      ),
      roundCount: getRoundCount(phases),
      skippedCount,
    }),

    start,

    pause: createCommand((nowMs) => {
      if (snapshot.state === "running") {
        transition("pause", { ...snapshot, state: "paused" }, nowMs);
      }
    }),

    resume: createCommand((nowMs) => {
      if (snapshot.state === "paused") {
        transition("resume", { ...snapshot, state: "running" }, nowMs);
      }
    }),

    skip: createCommand((nowMs) => {
      skippedCount += 1;
      if (snapshot.phaseIndex === phases.length - 1) complete(nowMs);
      else enterPhase(snapshot.phaseIndex + 1, snapshot.state, nowMs);
    }),

    goBack: createCommand((nowMs) => {
      const { phaseIndex, remainingMs, state } = snapshot;
      const isNearStart = getDurationMs(phaseIndex) - remainingMs < GO_BACK_THRESHOLD_MS;
      enterPhase(isNearStart ? Math.max(0, phaseIndex - 1) : phaseIndex, state, nowMs);
    }),

    abandon: createCommand((nowMs) => {
      transition("abandon", { ...snapshot, state: "abandoned" }, nowMs);
    }),
  };
}

function createSnapshot(state, phaseIndex, remainingMs, atMs) {
  return {
    state,
    phaseIndex,
    remainingMs,
    remainingSec: Math.ceil(remainingMs / 1000),
    deadlineMs: state === "running" ? atMs + remainingMs : null,
  };
}
