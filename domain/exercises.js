import exerciseData from "../assets/data/exercises.json";

/** The exercises, and the plain intervals, which have a `phaseKind`. */
export const EXERCISES = exerciseData;
export const CATEGORIES = [...new Set(EXERCISES.map((exercise) => exercise.category))];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns the exercise with `exerciseId`, or undefined for null or an unknown id. */
export function getExercise(exerciseId) {
  return exercisesById.get(exerciseId);
}

export function getExercisesInCategory(category) {
  return EXERCISES.filter((exercise) => exercise.category === category);
}

/* An item is { exerciseId, workSec?, repCount?, side? }. A preset's `exerciseId` may be null. */

export function getPhaseKind(item) {
  return getExercise(item.exerciseId)?.phaseKind ?? "work";
}

export function isPlainInterval(item) {
  return getExercise(item.exerciseId)?.category === "intervals";
}

export function isStretch(item) {
  return getExercise(item.exerciseId)?.category === "stretch";
}
