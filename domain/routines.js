import { MAX_ROUTINE_COUNT } from "../constants/limits";

export const DEFAULT_ROUTINE_VALUES = { workSec: 30, restSec: 10, rounds: 3, recoverySec: 0 };
export const ROUTINE_ICON = "barbell";

/** Returns `routines` newest first: by `lastUsedAt`, or by `createdAt` while never used. */
export function sortRoutines(routines) {
  const getSortKey = (routine) => Date.parse(routine.lastUsedAt ?? routine.createdAt);
  return [...routines].sort((first, second) => getSortKey(second) - getSortKey(first));
}

export function canAddRoutine(routines) {
  return routines.length < MAX_ROUTINE_COUNT;
}

/** Returns `name`, with " 2", " 3" and so on appended while another routine has it. */
export function getUniqueName(name, routines, routineId) {
  const otherRoutines = routines.filter((routine) => routine.id !== routineId);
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

/** Returns `routines` with `draft` inserted, or replacing the routine that has its id. */
export function saveRoutine(routines, draft, timestamp) {
  const savedRoutine = routines.find((routine) => routine.id === draft.id);
  const routine = {
    id: draft.id,
    name: getUniqueName(draft.name, routines, draft.id),
    exerciseIds: draft.exerciseIds,
    workSecByExerciseId: draft.workSecByExerciseId,
    values: draft.values,
    createdAt: savedRoutine?.createdAt ?? timestamp,
    updatedAt: timestamp,
    lastUsedAt: savedRoutine?.lastUsedAt ?? null,
  };
  return [routine, ...deleteRoutine(routines, draft.id)];
}

export function deleteRoutine(routines, routineId) {
  return routines.filter((routine) => routine.id !== routineId);
}

export function markRoutineUsed(routines, routineId, timestamp) {
  return routines.map((routine) =>
    routine.id === routineId ? { ...routine, lastUsedAt: timestamp } : routine,
  );
}

/** Returns the plan of a saved routine or of a draft. */
export function createRoutinePlan({ id, name, exerciseIds, workSecByExerciseId, values }) {
  return { sourceId: id, name, icon: ROUTINE_ICON, exerciseIds, workSecByExerciseId, values };
}
