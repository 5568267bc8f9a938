import { getExercise } from "./exercises";

/*
 * A plan is the one shape that presets and routines share:
 * { exerciseIds, workSecByExerciseId, values: { workSec, restSec, rounds, recoverySec, setsPerRound } }
 */

/** Returns the work time of `exerciseId`: its override, or the plan's shared `workSec`. */
export function getWorkSec(plan, exerciseId) {
  return plan.workSecByExerciseId[exerciseId] ?? plan.values.workSec;
}

/**
 * Returns the timed phases of `plan` in order. Each is
 * { index, kind, round, exerciseId, startSec, durationSec }, where `startSec` is the offset from
 * the start of the workout and `exerciseId` is null outside work phases.
 */
export function buildPhases(plan, getReadySec) {
  const { restSec, rounds, recoverySec, setsPerRound } = plan.values;
  const phases = [];
  let startSec = 0;

  function appendPhase(kind, durationSec, round, exerciseId = null) {
    if (durationSec === 0) return;
    phases.push({ index: phases.length, kind, round, exerciseId, startSec, durationSec });
    startSec += durationSec;
  }

  appendPhase("getReady", getReadySec, 1);
  const workCount = rounds * setsPerRound;
  for (let workIndex = 0; workIndex < workCount; workIndex += 1) {
    const round = Math.floor(workIndex / setsPerRound) + 1;
    const exerciseId = plan.exerciseIds[workIndex % plan.exerciseIds.length] ?? null;
    appendPhase("work", getWorkSec(plan, exerciseId), round, exerciseId);

    const isLastOfWorkout = workIndex === workCount - 1;
    const isLastOfRound = (workIndex + 1) % setsPerRound === 0;
    if (!isLastOfWorkout) appendPhase("rest", restSec, round);
    if (!isLastOfWorkout && isLastOfRound) appendPhase("recovery", recoverySec, round);
  }
  return phases;
}

export function getTotalSec(phases) {
  const lastPhase = phases.at(-1);
  return lastPhase.startSec + lastPhase.durationSec;
}

export function getRoundCount(phases) {
  return phases.at(-1).round;
}

/**
 * Counts the rounds whose work phases all lie before `phaseIndex`, with at least half of them in
 * the Set `finishedIndexes`.
 */
export function countDoneRounds(phases, finishedIndexes, phaseIndex) {
  const indexesByRound = [];
  for (const { kind, round, index } of phases) {
    if (kind === "work") (indexesByRound[round] ??= []).push(index);
  }
  return indexesByRound.filter((indexes) => {
    const finishedCount = indexes.filter((index) => finishedIndexes.has(index)).length;
    return indexes.at(-1) < phaseIndex && finishedCount * 2 >= indexes.length;
  }).length;
}

/** Returns the summed duration of each phase kind that occurs, in order of first occurrence. */
export function getTotalSecByKind(phases) {
  const totalSecByKind = {};
  for (const { kind, durationSec } of phases) {
    totalSecByKind[kind] = (totalSecByKind[kind] ?? 0) + durationSec;
  }
  return totalSecByKind;
}

/** Returns the first work phase after `phaseIndex`, or null when none follows. */
export function findNextWorkPhase(phases, phaseIndex) {
  for (let index = phaseIndex + 1; index < phases.length; index += 1) {
    if (phases[index].kind === "work") return phases[index];
  }
  return null;
}

export function hasSideSwitch(phase) {
  return getExercise(phase.exerciseId)?.isOneSided ?? false;
}
