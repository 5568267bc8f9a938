import { VALUE_LIMITS } from "../constants/limits";
import { getExercisesInCategory } from "./exercises";
import { stepValue } from "./values";

const INTERVAL_FIELDS = ["workSec", "restSec", "rounds", "recoverySec"];

function definePreset({ type = "interval", exerciseIds = [], values, ...definition }) {
  const defaults = { restSec: 0, recoverySec: 0, setsPerRound: 1, ...values };
  const fields = type === "emom" ? ["rounds"] : INTERVAL_FIELDS;
  return { hasEditableExercises: false, ...definition, type, fields, exerciseIds, defaults };
}

export const PRESETS = [
  definePreset({ id: "tabata", icon: "flame", values: { workSec: 20, restSec: 10, rounds: 8 } }),
  definePreset({
    id: "hiit3015",
    icon: "flash",
    hasEditableExercises: true,
    exerciseIds: ["squats", "push-ups"],
    values: { workSec: 30, restSec: 15, rounds: 8, setsPerRound: 2 },
  }),
  definePreset({
    id: "emom10",
    icon: "stopwatch",
    type: "emom",
    values: { workSec: 60, rounds: 10 },
  }),
  definePreset({
    id: "boxing",
    icon: "notifications",
    values: { workSec: 180, rounds: 3, recoverySec: 60 },
  }),
  definePreset({
    id: "stretching",
    icon: "leaf",
    exerciseIds: getExercisesInCategory("stretch").map((exercise) => exercise.id),
    values: { workSec: 45, restSec: 5, rounds: 12 },
  }),
  definePreset({
    id: "sevenMinute",
    icon: "body",
    // The order of Klika and Jordan, 2013.
    exerciseIds: [
      "jumping-jacks",
      "wall-sit",
      "push-ups",
      "crunches",
      "step-ups",
      "squats",
      "triceps-dips",
      "plank",
      "high-knees",
      "lunges",
      "push-up-and-rotation",
      "side-plank",
    ],
    values: { workSec: 30, restSec: 10, rounds: 1, setsPerRound: 12 },
  }),
];

export function getPreset(presetId) {
  return PRESETS.find((preset) => preset.id === presetId);
}

/** Returns the stored, adjustable part of `preset` with its original values. */
export function createPresetState(preset) {
  return { current: preset.defaults, exerciseIds: preset.exerciseIds, updatedAt: null };
}

export function isPresetModified(preset, state) {
  return (
    preset.fields.some((field) => state.current[field] !== preset.defaults[field]) ||
    state.exerciseIds.join() !== preset.exerciseIds.join()
  );
}

export function stepPresetValue(state, field, stepCount) {
  const value = stepValue(state.current[field], stepCount, VALUE_LIMITS[field]);
  return { ...state, current: { ...state.current, [field]: value } };
}

export function setPresetExercises(state, exerciseIds) {
  return { ...state, exerciseIds, current: { ...state.current, setsPerRound: exerciseIds.length } };
}

export function createPresetPlan(preset, state, name) {
  return {
    sourceId: preset.id,
    name,
    icon: preset.icon,
    exerciseIds: state.exerciseIds,
    workSecByExerciseId: {},
    values: state.current,
  };
}
