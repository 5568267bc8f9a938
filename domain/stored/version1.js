import { parseJson } from "../../utils/parseJson";

/* Version 1 stored each key as one JSON value, { version: 1, data }. */

// Version 1 stored presets whole. What equals its defaults, frozen here, was not the user's choice.
const PRESET_DEFAULTS = {
  tabata: { workSec: 20, restSec: 10, rounds: 8, recoverySec: 0 },
  hiit3015: { workSec: 30, restSec: 15, rounds: 8, recoverySec: 0 },
  emom10: { workSec: 60, restSec: 0, rounds: 10, recoverySec: 0 },
  boxing: { workSec: 180, restSec: 0, rounds: 3, recoverySec: 60 },
  stretching: { workSec: 45, restSec: 5, rounds: 12, recoverySec: 0 },
  sevenMinute: { workSec: 30, restSec: 10, rounds: 1, recoverySec: 0 },
};
const HIIT_EXERCISE_IDS = "squats,push-ups";

// These find whole records in damaged text. A value must be followed by its delimiter.
const SETTING_PATTERN = /"(?!version")(\w+)":("\w*"|\w+)(?=[,}])/g;
const PRESET_PATTERN = /"(\w+)":(\{"current":\{[^{}]*\}[^{}]*\})/g;
const LIST_RECORD_START = /(?=\{"id":)/;
const LIST_RECORD_END = /\}(,|\].*)$/s;

function findEntries(text, pattern) {
  return Object.fromEntries(
    [...text.matchAll(pattern)].map(([, key, valueText]) => [key, parseJson(valueText)]),
  );
}

function findListRecords(text) {
  return text.split(LIST_RECORD_START).map((part) => parseJson(part.replace(LIST_RECORD_END, "}")));
}

function migratePreset([id, state]) {
  const changedValues = Object.entries(PRESET_DEFAULTS[id] ?? {})
    .filter(([field, value]) => (state?.current?.[field] ?? value) !== value)
    .map(([field]) => [field, state.current[field]]);
  const hasChangedExercises =
    id === "hiit3015" && String(state?.exerciseIds ?? HIIT_EXERCISE_IDS) !== HIIT_EXERCISE_IDS;
  if (changedValues.length === 0 && !hasChangedExercises) return [];

  return {
    id,
    ...Object.fromEntries(changedValues),
    ...(hasChangedExercises && { exerciseIds: state.exerciseIds }),
    ...(state.updatedAt && { updatedAt: state.updatedAt }),
  };
}

/** A routine was what is now one circuit block. */
function migrateRoutine(routine) {
  if (!Array.isArray(routine?.exerciseIds)) return null;
  const { exerciseIds, workSecByExerciseId, values, ...fields } = routine;
  const items = exerciseIds.map((exerciseId) => {
    const workSec = workSecByExerciseId?.[exerciseId];
    return workSec === undefined ? { exerciseId } : { exerciseId, workSec };
  });
  const { workSec, restSec, rounds, recoverySec } = values ?? {};
  return { ...fields, blocks: [{ values: { workSec, restSec, rounds, recoverySec }, items }] };
}

function migrateHistoryEntry(entry) {
  const endedAt = new Date(Date.parse(entry?.startedAt) + (Number(entry?.elapsedSec) || 0) * 1000);
  return { ...entry, endedAt: endedAt.toJSON() };
}

const MIGRATIONS = {
  settings: {
    findData: (text) => findEntries(text, SETTING_PATTERN),
    migrate: (data) => Object.entries(data).map(([id, value]) => ({ id, value })),
  },
  presets: {
    findData: (text) => findEntries(text, PRESET_PATTERN),
    migrate: (data) => Object.entries(data).flatMap(migratePreset),
  },
  routines: {
    findData: findListRecords,
    migrate: (data) => Object.values(data).map(migrateRoutine),
  },
  history: {
    findData: findListRecords,
    migrate: (data) => Object.values(data).map(migrateHistoryEntry),
  },
};

/** Returns the records of the collection `name` in the current shape, not yet validated. */
export function readVersion1(name, text) {
  if (!(name in MIGRATIONS)) return { candidates: [], isIntact: false };
  const { findData, migrate } = MIGRATIONS[name];
  const data = parseJson(text)?.data;
  const isIntact = typeof data === "object" && data !== null;
  return { candidates: migrate(isIntact ? data : findData(text)), isIntact };
}
