import workoutData from "../assets/data/workouts.json";
import { WORKOUT_ICONS } from "../constants/workoutIcons";
import { findRecord } from "./records";

/** The ready-made workouts, { id, category, level, blocks }, in display order. */
export const WORKOUTS = workoutData;

export const WORKOUT_CATEGORIES = [
  "beginner",
  "hiit",
  "strength",
  "core",
  "boxing",
  "runAndRide",
  "mobility",
];

/** Returns the workout with `workoutId`, or undefined for an unknown id. */
export function getWorkout(workoutId) {
  return findRecord(WORKOUTS, workoutId);
}

export function createWorkoutPlan({ id, category, blocks }, name) {
  return { sourceId: id, name, icon: WORKOUT_ICONS[category], blocks };
}
