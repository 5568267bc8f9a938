import { MAX_EXERCISE_COUNT, VALUE_LIMITS, VOLUME_LIMITS } from "../constants/limits";
import { getExercise } from "./exercises";
import { createPresetState, PRESETS, setPresetExercises } from "./presets";
import { DEFAULT_ROUTINE_VALUES, ROUTINE_ICON } from "./routines";
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from "./settings";
import { parseValue } from "./values";

/* Each parser accepts any JSON value, or undefined, and returns valid data. */

const EPOCH_TIMESTAMP = new Date(0).toISOString();
const HISTORY_ICONS = PRESETS.map((preset) => preset.icon);
const COUNT_LIMITS = { min: 0, max: Number.MAX_SAFE_INTEGER, step: 1 };

function isText(value) {
  return typeof value === "string" && value !== "";
}

function parseArray(value) {
  return Array.isArray(value) ? value : [];
}

function parseTimestamp(value, fallback) {
  return isText(value) && !Number.isNaN(Date.parse(value)) ? value : fallback;
}

function parseExerciseIds(value) {
  const knownIds = parseArray(value).filter((exerciseId) => getExercise(exerciseId));
  return [...new Set(knownIds)].slice(0, MAX_EXERCISE_COUNT);
}

function parseValues(values, fields, defaults) {
  const entries = fields.map((field) => [
    field,
    parseValue(values?.[field], VALUE_LIMITS[field], defaults[field]),
  ]);
  return { ...defaults, ...Object.fromEntries(entries) };
}

/** Parses each record of an array, and drops those that are invalid or repeat an id. */
function parseRecords(data, parseRecord) {
  const recordsById = new Map();
  for (const storedRecord of parseArray(data)) {
    const record =
      isText(storedRecord?.id) && isText(storedRecord.name) && parseRecord(storedRecord);
    if (record && !recordsById.has(record.id)) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

export function parseSettings(data) {
  const entries = Object.entries(DEFAULT_SETTINGS).map(([name, fallback]) => {
    const value = data?.[name];
    const options = SETTING_OPTIONS[name];
    if (options) return [name, options.includes(value) ? value : fallback];
    return [name, parseValue(value, VOLUME_LIMITS, fallback)];
  });
  return Object.fromEntries(entries);
}

function parsePresetState(preset, storedState) {
  const state = {
    ...createPresetState(preset),
    current: parseValues(storedState?.current, preset.fields, preset.defaults),
    updatedAt: parseTimestamp(storedState?.updatedAt, null),
  };
  const exerciseIds = parseExerciseIds(storedState?.exerciseIds);
  const hasOwnExercises = preset.hasEditableExercises && exerciseIds.length > 0;
  return hasOwnExercises ? setPresetExercises(state, exerciseIds) : state;
}

export function parsePresets(data) {
  return Object.fromEntries(
    PRESETS.map((preset) => [preset.id, parsePresetState(preset, data?.[preset.id])]),
  );
}

function parseRoutine(record) {
  const exerciseIds = parseExerciseIds(record.exerciseIds);
  if (exerciseIds.length === 0) return null;

  const overrides = exerciseIds
    .map((id) => [id, parseValue(record.workSecByExerciseId?.[id], VALUE_LIMITS.workSec, null)])
    .filter(([, workSec]) => workSec !== null);
  const values = parseValues(record.values, Object.keys(VALUE_LIMITS), DEFAULT_ROUTINE_VALUES);
  const createdAt = parseTimestamp(record.createdAt, EPOCH_TIMESTAMP);
  return {
    id: record.id,
    name: record.name,
    exerciseIds,
    workSecByExerciseId: Object.fromEntries(overrides),
    values: { ...values, setsPerRound: exerciseIds.length },
    createdAt,
    updatedAt: parseTimestamp(record.updatedAt, createdAt),
    lastUsedAt: parseTimestamp(record.lastUsedAt, null),
  };
}

export function parseRoutines(data) {
  return parseRecords(data, parseRoutine);
}

function parseHistoryEntry(record) {
  const startedAt = parseTimestamp(record.startedAt, null);
  if (startedAt === null) return null;

  return {
    id: record.id,
    name: record.name,
    icon: HISTORY_ICONS.includes(record.icon) ? record.icon : ROUTINE_ICON,
    startedAt,
    elapsedSec: parseValue(record.elapsedSec, COUNT_LIMITS, 0),
    doneRoundCount: parseValue(record.doneRoundCount, COUNT_LIMITS, 0),
    roundCount: parseValue(record.roundCount, VALUE_LIMITS.rounds, 1),
    status: record.status === "completed" ? "completed" : "ended",
  };
}

export function parseHistory(data) {
  return parseRecords(data, parseHistoryEntry);
}
