import { isStretch } from "./exercises";
import { findItemPhase, getTotalSec, hasItems, hasSideSwitch } from "./phases";

const SWITCH_NOTICE_SEC = 4;

/**
 * Returns the phases that the Player names. `featuredPhase` has the items in progress or being
 * prepared for. `followingPhase` has the items after those or, in a workout without exercises, is
 * simply the next phase; it is null at the end.
 */
export function getNamedPhases(phases, phaseIndex) {
  const phase = phases[phaseIndex];
  const featuredPhase = hasItems(phase) ? phase : findItemPhase(phases, phaseIndex, 1);
  const followingPhase = featuredPhase.items[0].exerciseId
    ? findItemPhase(phases, featuredPhase.index, 1)
    : (phases[phaseIndex + 1] ?? null);
  return { phase, featuredPhase, followingPhase };
}

/** Returns the seconds left in the phase of `snapshot`: an estimate if it is untimed. */
function getPhaseRemainingSec(phase, { remainingSec, elapsedSec, lapsMs }) {
  if (!phase.isUntimed) return remainingSec;
  const roundSec = phase.durationSec / (phase.lapTarget ?? 1);
  const roundElapsedSec = elapsedSec - Math.floor((lapsMs.at(-1) ?? 0) / 1000);
  const usedSec = lapsMs.length * roundSec + Math.min(roundElapsedSec, roundSec);
  return Math.min(Math.ceil(phase.durationSec - usedSec), remainingSec);
}

/** Returns { totalSec, isEstimate } of what is left of the workout at `snapshot`. */
export function getTimeLeft(phases, snapshot) {
  const phase = phases[snapshot.phaseIndex];
  const laterSec = getTotalSec(phases) - phase.startSec - phase.durationSec;
  return {
    totalSec: laterSec + getPhaseRemainingSec(phase, snapshot),
    isEstimate: getLastUntimedIndex(phases) >= phase.index,
  };
}

const lastUntimedIndexes = new WeakMap();

function getLastUntimedIndex(phases) {
  if (!lastUntimedIndexes.has(phases)) {
    lastUntimedIndexes.set(
      phases,
      phases.findLastIndex((phase) => phase.isUntimed),
    );
  }
  return lastUntimedIndexes.get(phases);
}

/** Returns the fraction of the planned timeline that lies before `snapshot`. */
export function getTimelineRatio(phases, snapshot) {
  const phase = phases[snapshot.phaseIndex];
  const lengthSec = phase.isUntimed ? phase.durationSec : snapshot.limitMs / 1000;
  const phaseRatio = 1 - getPhaseRemainingSec(phase, snapshot) / lengthSec;
  return (phase.startSec + phaseRatio * phase.durationSec) / getTotalSec(phases);
}

/**
 * Returns the side that the item of `phase` is on: its own, or for one that changes sides "left",
 * "switch" for a few seconds after the midpoint, and then "right". Otherwise it is undefined.
 */
export function getSide(phase, { elapsedSec, midpointMs }) {
  if (!hasSideSwitch(phase)) return phase.items.length === 1 ? phase.items[0].side : undefined;
  const secondSideSec = elapsedSec - Math.floor(midpointMs / 1000);
  if (secondSideSec < 0) return "left";
  return secondSideSec < SWITCH_NOTICE_SEC ? "switch" : "right";
}

/** Returns { unit, round, roundCount }, where `unit` is "round", "set" or "stretch". An AMRAP's count is null. */
export function getRoundPosition({ block, round, roundCount, hasLaps, lapTarget }, lapsMs) {
  let unit = block.format === "sets" ? "set" : "round";
  if (block.isRotating && block.items.every(isStretch)) unit = "stretch";
  if (block.format === "amrap") return { unit, round: lapsMs.length + 1, roundCount: null };
  return { unit, round: hasLaps ? Math.min(lapsMs.length + 1, lapTarget) : round, roundCount };
}

/** Returns the duration of the latest lap in `lapsMs`, which holds each lap's end, or null. */
export function getLastLapSec(lapsMs) {
  return lapsMs.length === 0 ? null : Math.floor((lapsMs.at(-1) - (lapsMs.at(-2) ?? 0)) / 1000);
}
