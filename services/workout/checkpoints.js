import { shouldRecordResult } from "../../domain/history";
import { buildPhases } from "../../domain/phases";
import { getContentKey } from "../../domain/scores";
import { createSession } from "../../domain/session/createSession";

/*
 * A checkpoint is what restores a workout: { id, plan, getReadySec, startedAt, savedAt, progress }.
 * The workout's history entry has the same id, so that it is never recorded twice.
 */

const MAX_AGE_MS = 12 * 60 * 60 * 1000;

export function hasExpired(checkpoint) {
  return Date.now() - Date.parse(checkpoint.savedAt) > MAX_AGE_MS;
}

/** Returns the history entry of a workout, or null if its `result` is too short to record. */
export function createHistoryEntry({ id, plan, startedAt }, result, { status, endedAt }) {
  if (!shouldRecordResult(result)) return null;
  const { elapsedSec, doneRoundCount, roundCount, scores } = result;
  const { name, icon, sourceId, blocks } = plan;
  return {
    id,
    name,
    icon,
    startedAt,
    endedAt,
    elapsedSec,
    doneRoundCount,
    roundCount,
    status,
    sourceId,
    ...(blocks.length > 1 && { blockCount: blocks.length }),
    ...(scores.length > 0 && { contentKey: getContentKey(blocks), scores }),
  };
}

/** Returns the history entry of a workout that ended at `checkpoint`, or null if it is too short. */
export function createEndedEntry(checkpoint, clock) {
  const { plan, getReadySec, progress, savedAt } = checkpoint;
  const session = createSession({ phases: buildPhases(plan, getReadySec), clock, progress });
  return createHistoryEntry(checkpoint, session.getResult(), { status: "ended", endedAt: savedAt });
}
