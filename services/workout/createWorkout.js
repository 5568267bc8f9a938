import { buildPhases } from "../../domain/phases";
import { createSession } from "../../domain/session/createSession";
import { createObservable } from "../../utils/createObservable";
import { subscribeTo } from "../../utils/subscribeTo";
import { createHistoryEntry, hasExpired } from "./checkpoints";
import { reportTiming } from "./reportTiming";

const CHECKPOINT_EVENTS = ["phase", "lap", "undo", "adjust", "pause"];

/**
 * Creates one workout from `checkpoint`, and owns its session, sound, saved position and history
 * entry until it completes or is abandoned. No screen takes part, so it outlives any of them.
 * A `checkpoint` with `progress` was interrupted, and opens paused.
 */
export function createWorkout(checkpoint, { appActivity, audio, clock, reporter, userData }) {
  const { plan, getReadySec, progress } = checkpoint;
  const session = createSession({ phases: buildPhases(plan, getReadySec), clock, progress });
  /** True from an interruption until the user answers "Resume?". */
  const isInterrupted = createObservable(Boolean(progress));
  let lastCheckpoint = checkpoint;

  function saveCheckpoint() {
    const savedAt = new Date().toISOString();
    lastCheckpoint = { ...checkpoint, savedAt, progress: session.getProgress() };
    userData.saveCheckpoint(lastCheckpoint);
  }

  function interrupt() {
    session.pause();
    isInterrupted.setValue(true);
  }

  function handleActivity(isActive) {
    if (!isActive) interrupt();
    else if (hasExpired(lastCheckpoint)) session.abandon();
  }

  function finish(status, endedAt) {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    const entry = createHistoryEntry(checkpoint, session.getResult(), { status, endedAt });
    if (entry) userData.addHistoryEntry(entry);
    userData.removeCheckpoint(checkpoint.id);
  }

  // The audio subscribes first, so that it starts the completion tone before it is detached.
  const unsubscribers = [
    audio.attachSession(session),
    reportTiming(session, reporter),
    appActivity.subscribe(handleActivity),
    subscribeTo(audio.events, "interruption", interrupt),
    ...CHECKPOINT_EVENTS.map((eventName) => subscribeTo(session.events, eventName, saveCheckpoint)),
    subscribeTo(session.events, "resume", () => isInterrupted.setValue(false)),
    subscribeTo(session.events, "complete", () => finish("completed", new Date().toISOString())),
    subscribeTo(session.events, "abandon", () => finish("ended", lastCheckpoint.savedAt)),
  ];

  // The first play() can block for hundreds of milliseconds, so the clock starts after warm-up.
  // Marking a routine re-sorts Home and rewrites every routine, so it waits for the Player too.
  audio.prepare().then(() => {
    session.start();
    if (!progress) userData.markRoutineUsed(plan.sourceId);
  });

  return {
    id: checkpoint.id,
    plan,
    session,
    isInterrupted,

    /** Abandons the workout, unless it is over. Pausing first dates the history entry. */
    end() {
      session.pause();
      session.abandon();
    },
  };
}
