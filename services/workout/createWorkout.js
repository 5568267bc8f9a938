import { buildPhases } from "../../domain/phases";
import { createSession } from "../../domain/session/createSession";
import { createObservable } from "../../utils/createObservable";
import { subscribeTo } from "../../utils/subscribeTo";
import { createEndedEntry, createHistoryEntry, hasExpired } from "./checkpoints";
import { holdBackgroundExecution } from "./holdBackgroundExecution";
import { reportTiming } from "./reportTiming";

const CHECKPOINT_EVENTS = ["phase", "lap", "undo", "adjust", "pause"];

/**
 * Creates one workout from `checkpoint`, and owns its session, sound, vibration, background
 * execution, saved position and history entry until it completes or is abandoned. No screen takes
 * part, so it outlives any of them. A `checkpoint` with `progress` was interrupted, and opens paused.
 */
export function createWorkout(checkpoint, services) {
  const { appActivity, audio, backgroundExecution, clock, reporter, userData, vibration } =
    services;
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
    if (isActive) {
      if (hasExpired(lastCheckpoint)) session.abandon();
    } else if (!backgroundExecution.isRunning()) {
      interrupt();
    } else if (session.getSnapshot().state === "running") {
      saveCheckpoint();
    }
  }

  function finish(entry) {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    if (entry) userData.addHistoryEntry(entry);
    userData.removeCheckpoint(checkpoint.id);
  }

  // An app that the system froze learns of its completion after the deadline `atMs`.
  function handleComplete({ atMs }) {
    const overdueMs = Math.max(0, clock.now() - atMs);
    const endedAt = new Date(Date.now() - overdueMs).toISOString();
    finish(createHistoryEntry(checkpoint, session.getResult(), { status: "completed", endedAt }));
  }

  // Audio and vibration subscribe first, so that they mark the completion before they are detached.
  const unsubscribers = [
    audio.attachSession(session),
    vibration.attachSession(session),
    holdBackgroundExecution(session, services),
    reportTiming(session, reporter),
    appActivity.subscribe(handleActivity),
    subscribeTo(audio.events, "interruption", interrupt),
    ...CHECKPOINT_EVENTS.map((eventName) => subscribeTo(session.events, eventName, saveCheckpoint)),
    subscribeTo(session.events, "resume", () => isInterrupted.setValue(false)),
    subscribeTo(session.events, "complete", handleComplete),
    subscribeTo(session.events, "abandon", () => finish(createEndedEntry(lastCheckpoint, clock))),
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
