import { MAX_ROUTINE_COUNT } from "../constants/limits";
import { findRecord, putRecord, removeRecord } from "./records";

export const DEFAULT_ROUTINE_VALUES = { workSec: 30, restSec: 10, rounds: 3, recoverySec: 0 };
export const ROUTINE_ICON = "barbell";

function getRecencyMs(routine) {
  return Date.parse(routine.lastUsedAt ?? routine.createdAt);
}

/** Returns `routines` newest first: by `lastUsedAt`, or by `createdAt` while never used. */
export function sortRoutines(routines) {
  return [...routines].sort((first, second) => getRecencyMs(second) - getRecencyMs(first));
}

/** Returns `timestamp`, or if the clock was set back, the earliest one that still sorts first. */
function getNewestTimestamp(routines, timestamp) {
  const timesMs = routines.map((routine) => getRecencyMs(routine) + 1);
  return new Date(Math.max(Date.parse(timestamp), ...timesMs)).toISOString();
}

export function canAddRoutine(routines) {
  return routines.length < MAX_ROUTINE_COUNT;
}

/** Returns `name`, with " 2", " 3" and so on appended while another routine has it. */
export function getUniqueName(name, routines, routineId) {
  const otherRoutines = removeRecord(routines, routineId);
  const usedNames = new Set(otherRoutines.map((routine) => routine.name));
  let uniqueName = name;
  for (let suffix = 2; usedNames.has(uniqueName); suffix += 1) uniqueName = `${name} ${suffix}`;
  return uniqueName;
}

/** Returns the first unused `formatName(number)`, counting from the routine count plus one. */
export function generateName(routines, formatName) {
  const usedNames = new Set(routines.map((routine) => routine.name));
  let number = routines.length + 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}

/** Returns `routines` with `routine` under a unique name, in place of any that has its id. */
export function addRoutine(routines, routine) {
  return putRecord(routines, {
    ...routine,
    name: getUniqueName(routine.name, routines, routine.id),
  });
}

/** Returns `routines` with `draft` inserted, or replacing the routine that has its id. */
export function saveRoutine(routines, draft, timestamp) {
  const savedRoutine = findRecord(routines, draft.id);
  return addRoutine(routines, {
    id: draft.id,
    name: draft.name,
    exerciseIds: draft.exerciseIds,
    workSecByExerciseId: draft.workSecByExerciseId,
    values: draft.values,
    createdAt: savedRoutine?.createdAt ?? getNewestTimestamp(routines, timestamp),
    updatedAt: timestamp,
    lastUsedAt: savedRoutine?.lastUsedAt ?? null,
  });
}

export function markRoutineUsed(routines, routineId, timestamp) {
  const lastUsedAt = getNewestTimestamp(routines, timestamp);
  return routines.map((routine) =>
    routine.id === routineId ? { ...routine, lastUsedAt } : routine,
  );
}

/** Returns the plan of a saved routine or of a draft. */
export function createRoutinePlan({ id, name, exerciseIds, workSecByExerciseId, values }) {
  return { sourceId: id, name, icon: ROUTINE_ICON, exerciseIds, workSecByExerciseId, values };
}
