import mitt from "mitt";
import { getLimitSec, hasDoneButton } from "../phases";
import { adjustPosition } from "./adjustPosition";
import { createPhaseTimer, createSnapshot } from "./createPhaseTimer";
import { findBackTarget } from "./findBackTarget";
import { summarizeOutcomes } from "./results";

const NO_LAPS = [];

/**
 * Creates the timer of one workout. `clock` is { now, setTimeout, clearTimeout } on monotonic time.
 * With the `progress` of an earlier session, it opens paused at that position.
 *
 * `events` emits "phase", "tick", "lap", "undo", "adjust", "pause", "resume", "complete" and "abandon", each
 * with a snapshot, which `createSnapshot` describes.
 */
export function createSession({ phases, clock, progress }) {
  const events = mitt();
  const timer = createPhaseTimer({ clock, onDue: () => advanceTo(timer.getNowMs()) });
  const finishedIndexes = new Set(progress?.finishedIndexes);
  const lapRecords = new Map(progress?.lapRecords.map((record) => [record.phaseIndex, record]));
  const outcomes = { finishedIndexes, lapRecords };
  let snapshot = createSnapshot(progress ? restorePosition() : getEntryPosition(0, "idle"), 0);
  let skippedCount = progress?.skippedCount ?? 0;
  let totalElapsedMs = progress?.totalElapsedMs ?? 0;
  let transitionAtMs = 0;

  /** A phase with laps continues where it was left; any other starts from 0. */
  function getEntryPosition(phaseIndex, state) {
    const limitMs = getLimitSec(phases[phaseIndex]) * 1000;
    return {
      phaseIndex,
      elapsedMs: 0,
      limitMs,
      lapsMs: NO_LAPS,
      ...lapRecords.get(phaseIndex),
      state,
    };
  }

  function restorePosition() {
    const position = getEntryPosition(Math.min(progress.phaseIndex, phases.length - 1), "paused");
    const { limitMs } = progress;
    return { ...position, limitMs, elapsedMs: Math.min(progress.elapsedMs, limitMs - 1) };
  }

  function isInProgress() {
    return snapshot.state === "running" || snapshot.state === "paused";
  }

  function transition(eventName, position, atMs) {
    if (snapshot.state === "running") totalElapsedMs += atMs - transitionAtMs;
    transitionAtMs = atMs;
    snapshot = createSnapshot(position, atMs);
    timer.arm(snapshot);
    if (eventName) events.emit(eventName, snapshot);
  }

  function recordLaps({ phaseIndex, lapsMs, elapsedMs, limitMs }) {
    if (phases[phaseIndex].hasLaps) {
      lapRecords.set(phaseIndex, { phaseIndex, lapsMs, elapsedMs, limitMs });
    }
  }

  /** Returns the position after the phase of `position`, which is "completed" after the last. */
  function leavePhase(position) {
    recordLaps(position);
    if (position.phaseIndex === phases.length - 1) return { ...position, state: "completed" };
    return getEntryPosition(position.phaseIndex + 1, position.state);
  }

  function enterPosition(position, atMs) {
    transition(position.state === "completed" ? "complete" : "phase", position, atMs);
  }

  /** Passes every deadline up to `nowMs`, and emits one event for the position it reaches. */
  function advanceTo(nowMs) {
    if (snapshot.state !== "running") return;
    let position = { ...snapshot, elapsedMs: nowMs - snapshot.startMs };
    while (position.elapsedMs >= position.limitMs) {
      const overdueMs = position.elapsedMs - position.limitMs;
      finishedIndexes.add(position.phaseIndex);
      position = leavePhase({ ...position, elapsedMs: position.limitMs });
      if (position.state === "completed") return enterPosition(position, nowMs - overdueMs);
      position.elapsedMs += overdueMs;
    }

    if (position.phaseIndex !== snapshot.phaseIndex) return enterPosition(position, nowMs);
    const isNewSecond = Math.floor(position.elapsedMs / 1000) !== snapshot.elapsedSec;
    transition(isNewSecond ? "tick" : null, position, nowMs);
  }

  function start() {
    if (snapshot.state === "idle") {
      enterPosition({ ...snapshot, state: "running" }, timer.getNowMs());
    }
  }

  /**
   * Returns a command that starts an idle session and passes overdue deadlines before it applies,
   * so that input during audio warm-up or a stall acts on the true position.
   */
  function createCommand(applyCommand) {
    return (...parameters) => {
      start();
      const nowMs = timer.getNowMs();
      advanceTo(nowMs);
      return isInProgress() ? applyCommand(nowMs, ...parameters) : undefined;
    };
  }

  function createStateCommand(eventName, fromStates, state) {
    return createCommand((nowMs) => {
      if (fromStates.includes(snapshot.state)) transition(eventName, { ...snapshot, state }, nowMs);
    });
  }

  function markDone(nowMs) {
    const phase = phases[snapshot.phaseIndex];
    if (!hasDoneButton(phase)) return;
    const position = { ...snapshot, lapsMs: [...snapshot.lapsMs, snapshot.elapsedMs] };
    if (phase.hasLaps && position.lapsMs.length !== phase.lapTarget) {
      recordLaps(position);
      transition("lap", position, nowMs);
      return;
    }
    finishedIndexes.add(phase.index);
    enterPosition(leavePhase(position), nowMs);
  }

  function goBack(nowMs) {
    if (snapshot.lapsMs.length > 0) {
      const position = { ...snapshot, lapsMs: snapshot.lapsMs.slice(0, -1) };
      recordLaps(position);
      transition("undo", position, nowMs);
      return;
    }
    const phaseIndex = findBackTarget(phases, snapshot, lapRecords);
    if (phaseIndex === null) return;

    // The phase that is left holds no lap, so it restarts from 0 when it is next entered.
    lapRecords.delete(snapshot.phaseIndex);
    const position = getEntryPosition(phaseIndex, snapshot.state);
    if (phases[phaseIndex].isUntimed && finishedIndexes.delete(phaseIndex)) {
      position.lapsMs = position.lapsMs.slice(0, -1);
      recordLaps(position);
    }
    enterPosition(position, nowMs);
  }

  return {
    phases,
    events,
    getSnapshot: () => snapshot,
    getEntrySnapshot: (phaseIndex) => createSnapshot(getEntryPosition(phaseIndex, "idle"), 0),
    isOver: () => snapshot.state === "completed" || snapshot.state === "abandoned",

    /** Returns what restores this session, as of the latest event.  */
    getProgress: () => ({
      phaseIndex: snapshot.phaseIndex,
      elapsedMs: snapshot.elapsedMs,
      limitMs: snapshot.limitMs,
      totalElapsedMs,
      skippedCount,
      finishedIndexes: [...finishedIndexes],
      lapRecords: [...lapRecords.values()],
    }),

    /** `elapsedSec` excludes pauses, and is current as of the latest event. */
    getResult() {
      const reachedIndex = snapshot.state === "completed" ? phases.length : snapshot.phaseIndex;
      const elapsedSec = Math.floor(totalElapsedMs / 1000);
      return { elapsedSec, skippedCount, ...summarizeOutcomes(phases, outcomes, reachedIndex) };
    },

    start,
    pause: createStateCommand("pause", ["running"], "paused"),
    resume: createStateCommand("resume", ["paused"], "running"),
    abandon: createStateCommand("abandon", ["running", "paused"], "abandoned"),
    markDone: createCommand(markDone),
    goBack: createCommand(goBack),

    /** Moves the end of a timed phase, and returns the seconds by which it moved. */
    adjustTime: createCommand((nowMs, changeSec) => {
      if (phases[snapshot.phaseIndex].isUntimed) return 0;
      const position = adjustPosition(snapshot, changeSec);
      const appliedSec = (position.limitMs - snapshot.limitMs) / 1000;
      if (appliedSec === 0) return 0;
      recordLaps(position);
      transition("adjust", position, nowMs);
      return appliedSec;
    }),

    skip: createCommand((nowMs) => {
      skippedCount += 1;
      enterPosition(leavePhase(snapshot), nowMs);
    }),
  };
}
