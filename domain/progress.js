import { findNextWorkPhase, getRoundCount, getTotalSec, hasSideSwitch } from "./phases";

/**
 * Returns what the Player shows for a session snapshot. `featuredPhase` is the work phase in
 * progress or the one being prepared for. `followingPhase` is the work phase after it or, in a
 * workout without exercises, simply the next phase; it is null at the end.
 */
export function getProgress(phases, { phaseIndex, remainingSec }) {
  const phase = phases[phaseIndex];
  const featuredPhase = phase.kind === "work" ? phase : findNextWorkPhase(phases, phaseIndex);
  const positionSec = phase.startSec + phase.durationSec - remainingSec;
  return {
    phase,
    featuredPhase,
    followingPhase: featuredPhase.exerciseId
      ? findNextWorkPhase(phases, featuredPhase.index)
      : (phases[phaseIndex + 1] ?? null),
    roundCount: getRoundCount(phases),
    positionSec,
    totalRemainingSec: getTotalSec(phases) - positionSec,
    isSecondSide: hasSideSwitch(phase) && remainingSec <= Math.ceil(phase.durationSec / 2),
  };
}
