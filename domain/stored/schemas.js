import * as v from "valibot";
import { MAX_EXERCISE_COUNT, VALUE_LIMITS, VOLUME_LIMITS } from "../../constants/limits";
import { mapValues } from "../../utils/mapValues";
import { EXERCISES } from "../exercises";
import { PRESETS } from "../presets";
import { DEFAULT_ROUTINE_VALUES, ROUTINE_ICON } from "../routines";
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from "../settings";
import {
  countSchema,
  createLimitedSchema,
  createListSchema,
  createOptionalSchema,
  textSchema,
  timestampSchema,
} from "./fields";

const EPOCH_TIMESTAMP = new Date(0).toISOString();

const exerciseIdSchema = v.picklist(EXERCISES.map((exercise) => exercise.id));
const exerciseIdsSchema = createListSchema(exerciseIdSchema, MAX_EXERCISE_COUNT);
const iconSchema = v.fallback(v.picklist(PRESETS.map((preset) => preset.icon)), ROUTINE_ICON);

const settingSchema = v.variant(
  "id",
  Object.keys(DEFAULT_SETTINGS).map((name) =>
    v.object({
      id: v.literal(name),
      value:
        name in SETTING_OPTIONS
          ? v.picklist(SETTING_OPTIONS[name])
          : createLimitedSchema(VOLUME_LIMITS),
    }),
  ),
);

const presetSchema = v.object({
  id: v.picklist(PRESETS.map((preset) => preset.id)),
  ...mapValues(VALUE_LIMITS, (limits) => createOptionalSchema(createLimitedSchema(limits))),
  exerciseIds: createOptionalSchema(exerciseIdsSchema),
  updatedAt: createOptionalSchema(timestampSchema),
});

const contentEntries = {
  name: textSchema,
  exerciseIds: exerciseIdsSchema,
  workSecByExerciseId: v.fallback(
    v.record(exerciseIdSchema, createLimitedSchema(VALUE_LIMITS.workSec)),
    {},
  ),
  values: v.object({
    ...mapValues(VALUE_LIMITS, (limits, field) =>
      v.fallback(createLimitedSchema(limits), DEFAULT_ROUTINE_VALUES[field]),
    ),
    setsPerRound: countSchema,
  }),
};

const routineSchema = v.pipe(
  v.object({
    id: textSchema,
    ...contentEntries,
    createdAt: v.fallback(timestampSchema, EPOCH_TIMESTAMP),
    updatedAt: v.fallback(timestampSchema, EPOCH_TIMESTAMP),
    lastUsedAt: v.fallback(timestampSchema, null),
  }),
  v.transform((routine) => ({
    ...routine,
    values: { ...routine.values, setsPerRound: routine.exerciseIds.length },
  })),
);

const historyEntrySchema = v.object({
  id: textSchema,
  name: textSchema,
  icon: iconSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  elapsedSec: countSchema,
  doneRoundCount: countSchema,
  roundCount: countSchema,
  status: v.fallback(v.picklist(["completed", "ended"]), "ended"),
});

const checkpointSchema = v.object({
  id: textSchema,
  plan: v.object({
    sourceId: textSchema,
    icon: iconSchema,
    ...contentEntries,
    exerciseIds: v.array(exerciseIdSchema),
  }),
  getReadySec: v.picklist(SETTING_OPTIONS.getReadySec),
  startedAt: timestampSchema,
  savedAt: timestampSchema,
  progress: v.object({
    phaseIndex: countSchema,
    remainingMs: countSchema,
    elapsedMs: countSchema,
    skippedCount: countSchema,
    finishedIndexes: v.array(countSchema),
  }),
});

/** The schema of one record of each stored collection. */
export const RECORD_SCHEMAS = {
  settings: settingSchema,
  presets: presetSchema,
  routines: routineSchema,
  history: historyEntrySchema,
  checkpoints: checkpointSchema,
};
