import { getExercisesInCategory } from "./exercises";
import { findRecord, putRecord, removeRecord } from "./records";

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

/*
 * A preset's `changes` are its stored record: { id, updatedAt } and only those of its `fields` and
 * `exerciseIds` that differ from the defaults. They are undefined for an untouched preset.
 */

function getChangedEntries(preset, changes = {}) {
  const defaults = { ...preset.defaults, exerciseIds: preset.exerciseIds };
  const names = preset.hasEditableExercises ? [...preset.fields, "exerciseIds"] : preset.fields;
  return names
    .map((name) => [name, changes[name]])
    .filter(([name, value]) => value !== undefined && String(value) !== String(defaults[name]));
}

export function isPresetModified(preset, changes) {
  return getChangedEntries(preset, changes).length > 0;
}

/** Returns the stored `records` with `changes` applied to the preset `presetId`. */
export function changePreset(records, presetId, changes, updatedAt) {
  const allChanges = { ...findRecord(records, presetId), ...changes };
  const entries = getChangedEntries(getPreset(presetId), allChanges);
  if (entries.length === 0) return removeRecord(records, presetId);
  return putRecord(records, { id: presetId, ...Object.fromEntries(entries), updatedAt });
}

export function createPresetPlan(preset, changes, name) {
  const { exerciseIds, ...values } = Object.fromEntries(getChangedEntries(preset, changes));
  return {
    sourceId: preset.id,
    name,
    icon: preset.icon,
    exerciseIds: exerciseIds ?? preset.exerciseIds,
    workSecByExerciseId: {},
    values: {
      ...preset.defaults,
      ...values,
      ...(exerciseIds && { setsPerRound: exerciseIds.length }),
    },
  };
}
