import exerciseData from "../assets/data/exercises.json";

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
