import { findRecord } from "../../domain/records";
import { createEndedEntry, hasExpired } from "./checkpoints";
import { createWorkout } from "./createWorkout";

/** Creates the holder of the one current workout. `services` are those of `createWorkout`. */
export function createWorkoutRunner(services) {
  const { clock, createId, userData } = services;
  let workout = null;

  function hasWorkoutInProgress() {
    return workout !== null && !workout.session.isOver();
  }

  function recordAsEnded(checkpoint) {
    const entry = createEndedEntry(checkpoint, clock);
    if (entry) userData.addHistoryEntry(entry);
  }

  return {
    hasWorkoutInProgress,

    /** Returns the latest workout, which may be over, or null. */
    getWorkout: () => workout,

    /** Starts `plan`, unless a workout is in progress. */
    start(plan) {
      if (hasWorkoutInProgress()) return;
      const { getReadySec } = userData.getSettings();
      const startedAt = new Date().toISOString();
      const checkpoint = { id: createId(), plan, getReadySec, startedAt, savedAt: startedAt };
      workout = createWorkout(checkpoint, services);
    },

    /** Reopens the workout that the app was closed in, and records any that is too old. */
    restore() {
      if (hasWorkoutInProgress()) return;
      for (const checkpoint of userData.checkpoints.getValue()) {
        const isRecorded = Boolean(findRecord(userData.history.getValue(), checkpoint.id));
        if (isRecorded || hasExpired(checkpoint) || hasWorkoutInProgress()) {
          if (!isRecorded) recordAsEnded(checkpoint);
          userData.removeCheckpoint(checkpoint.id);
        } else {
          workout = createWorkout(checkpoint, services);
        }
      }
    },
  };
}
