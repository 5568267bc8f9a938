import { MAX_BLOCK_ITEM_COUNT, VALUE_LIMITS } from "../constants/limits";
import { normalizeBlock } from "./blocks";
import { getExercisesInCategory } from "./exercises";
import { findRecord, putRecord, removeRecord } from "./records";
import { roundToLimits } from "./values";

const INTERVAL_FIELDS = ["workSec", "restSec", "rounds", "recoverySec"];

/** With `isRotating`, each round plays the next exercise; otherwise it plays them all. */
function definePreset({ format = "circuit", exerciseIds = [], values, ...definition }) {
  const defaults = { restSec: 0, recoverySec: 0, ...values };
  const fields = format === "emom" ? ["rounds"] : INTERVAL_FIELDS;
  return { ...definition, format, fields, exerciseIds, defaults };
}

export const PRESETS = [
  definePreset({
    id: "tabata",
    icon: "flame",
    hasEditableExercises: true,
    isRotating: true,
    values: { workSec: 20, restSec: 10, rounds: 8 },
  }),
  definePreset({
    id: "hiit3015",
    icon: "flash",
    hasEditableExercises: true,
    exerciseIds: ["squats", "push-ups"],
    values: { workSec: 30, restSec: 15, rounds: 8 },
  }),
  definePreset({
    id: "emom10",
    icon: "stopwatch",
    hasEditableExercises: true,
    format: "emom",
    isRotating: true,
    values: { workSec: 60, rounds: 10 },
  }),
  definePreset({
    id: "boxing",
    icon: "notifications",
    hasBell: true,
    values: { workSec: 180, rounds: 3, recoverySec: 60 },
  }),
  definePreset({
    id: "stretching",
    icon: "leaf",
    isRotating: true,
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
    values: { workSec: 30, restSec: 10, rounds: 1 },
  }),
];

export function getPreset(presetId) {
  return findRecord(PRESETS, presetId);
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

/** Returns the { values, exerciseIds } of `preset` with `changes` applied. */
export function resolvePreset(preset, changes) {
  const changedFields = Object.fromEntries(getChangedEntries(preset, changes));
  const { exerciseIds = preset.exerciseIds, ...values } = changedFields;
  return { values: { ...preset.defaults, ...values }, exerciseIds };
}

/** `formatName(values)` returns the preset's name. */
export function createPresetPlan(preset, changes, formatName) {
  const { id, icon, format, isRotating, hasBell } = preset;
  const { values, exerciseIds } = resolvePreset(preset, changes);
  const playedIds = isRotating ? exerciseIds.slice(0, values.rounds) : exerciseIds;
  const items = (playedIds.length > 0 ? playedIds : [null]).map((exerciseId) => ({ exerciseId }));
  const blocks = [{ format, values, items, isRotating, hasBell }];
  return { sourceId: id, name: formatName(values), icon, blocks };
}

/** Returns routine blocks that play each round of the rotating `block` as an item. */
function expandRotation({ format, values, items }) {
  const allItems = Array.from({ length: values.rounds }, (_, index) => items[index % items.length]);
  const breakSec = roundToLimits(values.restSec + values.recoverySec, VALUE_LIMITS.recoverySec);
  const blocks = [];
  while (allItems.length > 0) {
    blocks.push({
      format: format === "emom" ? "emom" : "sets",
      values: { ...values, rounds: 1 },
      items: allItems.splice(0, MAX_BLOCK_ITEM_COUNT),
      recoveryAfterSec: allItems.length > 0 ? breakSec : 0,
    });
  }
  return blocks;
}

/** Returns the blocks of a routine that plays like the block of a preset's plan. */
export function convertPresetBlock(presetBlock) {
  const { values, isRotating } = presetBlock;
  const items = presetBlock.items.map(({ exerciseId }) => ({ exerciseId: exerciseId ?? "work" }));
  const block = { ...presetBlock, items };
  if (!isRotating || items.length === 1) return [normalizeBlock(block)];

  const rounds = values.rounds / items.length;
  const isCircuit = Number.isInteger(rounds) && values.recoverySec === 0;
  const blocks = isCircuit ? [{ ...block, values: { ...values, rounds } }] : expandRotation(block);
  return blocks.map(normalizeBlock);
}
