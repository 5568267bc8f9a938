import { findItemPhase, isRepPhase } from "../phases";

// Within this time of a timed phase's start, going back leaves it instead of restarting it.
const GO_BACK_THRESHOLD_MS = 3000;

/** Returns the index of the phase that Left enters from `snapshot`, or null if it does nothing. */
export function findBackTarget(phases, { phaseIndex, elapsedMs }, lapRecords) {
  const phase = phases[phaseIndex];
  if (!isRepPhase(phase) && elapsedMs >= GO_BACK_THRESHOLD_MS) {
    // An undo with no lap left must not restart the clock of a scored block.
    return lapRecords.has(phaseIndex) ? null : phaseIndex;
  }

  const itemPhase = findItemPhase(phases, phaseIndex, -1);
  const targetIndex = isRepPhase(phase) && itemPhase?.isUntimed ? itemPhase.index : phaseIndex - 1;
  // A scored block whose clock ran out keeps its score.
  const lapRecord = lapRecords.get(targetIndex);
  const hasRunOut = lapRecord !== undefined && lapRecord.elapsedMs >= lapRecord.limitMs;
  return targetIndex < 0 || hasRunOut ? phaseIndex : targetIndex;
}
