import { findNextWorkPhase, getTotalSec, hasSideSwitch } from "./phases";

/**
 * Returns the phases that the Player names. `featuredPhase` is the work phase in progress or the
 * one being prepared for. `followingPhase` is the work phase after it or, in a workout without
 * exercises, simply the next phase; it is null at the end.
 */
export function getNamedPhases(phases, phaseIndex) {
  const phase = phases[phaseIndex];
  const featuredPhase = phase.kind === "work" ? phase : findNextWorkPhase(phases, phaseIndex);
  const followingPhase = featuredPhase.exerciseId
    ? findNextWorkPhase(phases, featuredPhase.index)
    : (phases[phaseIndex + 1] ?? null);
  return { phase, featuredPhase, followingPhase };
}

/** Returns the offset of a session snapshot from the start of the workout. */
export function getPositionSec(phases, { phaseIndex, remainingSec }) {
  return phases[phaseIndex].startSec + phases[phaseIndex].durationSec - remainingSec;
}

export function getTotalRemainingSec(phases, snapshot) {
  return getTotalSec(phases) - getPositionSec(phases, snapshot);
}

export function isOnSecondSide(phases, { phaseIndex, remainingSec }) {
  const phase = phases[phaseIndex];
  return hasSideSwitch(phase) && remainingSec <= Math.ceil(phase.durationSec / 2);
}
