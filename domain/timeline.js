import { getRoundCount, getTotalSecByKind } from "./phases";

// A merged group yields a work, a rest and a recovery segment at most.
const SEGMENTS_PER_GROUP = 3;

/**
 * Returns the { kind, durationSec } segments of a timeline. When `phases` exceeds `maxCount`,
 * groups of rounds are merged into one segment per kind, which keeps every kind's total.
 */
export function getTimelineSegments(phases, maxCount) {
  if (phases.length <= maxCount) return phases;

  const roundsPerGroup = Math.ceil((getRoundCount(phases) * SEGMENTS_PER_GROUP) / maxCount);
  const groups = [];
  for (const phase of phases) {
    const groupIndex = Math.floor((phase.round - 1) / roundsPerGroup);
    groups[groupIndex] ??= [];
    groups[groupIndex].push(phase);
  }
  return groups.flatMap((group) =>
    Object.entries(getTotalSecByKind(group)).map(([kind, durationSec]) => ({ kind, durationSec })),
  );
}
