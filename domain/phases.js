import { getExercise } from "./exercises";
import { listSegmentsByBlock } from "./segments";

/*
 * A plan, { sourceId, name, icon, blocks }, is the one shape of a preset, a routine and a
 * ready-made workout. A phase is a segment of it with `index`, `startSec`, `block` and `blockIndex`.
 */

export function buildPhases({ blocks }, getReadySec) {
  const phases = [];
  let startSec = 0;
  listSegmentsByBlock(blocks, getReadySec).forEach((segments, blockIndex) => {
    const block = blocks[blockIndex];
    for (const segment of segments) {
      phases.push({ index: phases.length, startSec, block, blockIndex, ...segment });
      startSec += segment.durationSec;
    }
  });
  return phases;
}

export function getTotalSec(phases) {
  const lastPhase = phases.at(-1);
  return lastPhase.startSec + lastPhase.durationSec;
}

/** Returns whether the user does something in `phase`, as opposed to get-ready or a shared break. */
export function hasItems(phase) {
  return phase.items.length > 0;
}

/** Returns whether `phase` is one exercise that the user ends after its reps. */
export function isRepPhase(phase) {
  return phase.isUntimed && !phase.hasLaps;
}

export function hasDoneButton(phase) {
  return phase.isUntimed || Boolean(phase.hasLaps);
}

/** Returns the time after which `phase` ends by itself, which is Infinity if only Done ends it. */
export function getLimitSec(phase) {
  return phase.isUntimed ? phase.capSec || Infinity : phase.durationSec;
}

/** Returns the nearest phase with items after (`direction` 1) or before (-1) `phaseIndex`, or null. */
export function findItemPhase(phases, phaseIndex, direction) {
  for (let index = phaseIndex + direction; phases[index]; index += direction) {
    if (hasItems(phases[index])) return phases[index];
  }
  return null;
}

/** Returns whether `phase` is one timed exercise that changes sides at its midpoint. */
export function hasSideSwitch({ items }) {
  const [item] = items;
  if (items.length !== 1 || item.side || item.repCount) return false;
  return getExercise(item.exerciseId)?.isOneSided ?? false;
}
