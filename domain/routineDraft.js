import { VALUE_LIMITS } from "../constants/limits";
import { getWorkSec } from "./phases";
import { DEFAULT_ROUTINE_VALUES } from "./routines";
import { stepValue } from "./values";

export function createDraft(id, name) {
  const values = { ...DEFAULT_ROUTINE_VALUES, setsPerRound: 0 };
  return { id, name, exerciseIds: [], workSecByExerciseId: {}, values };
}

function getComparableContent(draft) {
  const overrides = draft.exerciseIds.map((exerciseId) => draft.workSecByExerciseId[exerciseId]);
  const values = Object.keys(VALUE_LIMITS).map((field) => draft.values[field]);
  return JSON.stringify([draft.name, draft.exerciseIds, overrides, values]);
}

export function hasDraftChanged(draft, initialDraft) {
  return getComparableContent(draft) !== getComparableContent(initialDraft);
}

function filterOverrides(draft, shouldKeep) {
  const entries = Object.entries(draft.workSecByExerciseId);
  return Object.fromEntries(entries.filter(([exerciseId]) => shouldKeep(exerciseId)));
}

export function setExercises(draft, exerciseIds) {
  return {
    ...draft,
    exerciseIds,
    workSecByExerciseId: filterOverrides(draft, (exerciseId) => exerciseIds.includes(exerciseId)),
    values: { ...draft.values, setsPerRound: exerciseIds.length },
  };
}

export function removeExercise(draft, exerciseId) {
  return setExercises(
    draft,
    draft.exerciseIds.filter((id) => id !== exerciseId),
  );
}

export function moveExercise(draft, exerciseId, targetIndex) {
  const exerciseIds = draft.exerciseIds.filter((id) => id !== exerciseId);
  exerciseIds.splice(targetIndex, 0, exerciseId);
  return { ...draft, exerciseIds };
}

export function stepDraftValue(draft, field, stepCount) {
  const value = stepValue(draft.values[field], stepCount, VALUE_LIMITS[field]);
  return { ...draft, values: { ...draft.values, [field]: value } };
}

export function clearWorkOverride(draft, exerciseId) {
  return { ...draft, workSecByExerciseId: filterOverrides(draft, (id) => id !== exerciseId) };
}

/** Steps the work time of one exercise. Reaching the shared `workSec` clears its override. */
export function stepWorkOverride(draft, exerciseId, stepCount) {
  const workSec = stepValue(getWorkSec(draft, exerciseId), stepCount, VALUE_LIMITS.workSec);
  if (workSec === draft.values.workSec) return clearWorkOverride(draft, exerciseId);
  return { ...draft, workSecByExerciseId: { ...draft.workSecByExerciseId, [exerciseId]: workSec } };
}
