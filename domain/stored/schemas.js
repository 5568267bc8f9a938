import * as v from "valibot";
import { MAX_BLOCK_ITEM_COUNT, VALUE_LIMITS, VOLUME_LIMITS } from "../../constants/limits";
import { WORKOUT_ICONS } from "../../constants/workoutIcons";
import { mapValues } from "../../utils/mapValues";
import { PRESETS } from "../presets";
import { ROUTINE_ICON } from "../routines";
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from "../settings";
import { exerciseIdSchema, planBlocksSchema, routineBlocksSchema } from "./blockSchema";
import {
  countSchema,
  createLimitedSchema,
  createListSchema,
  createOptionalSchema,
  textSchema,
  timestampSchema,
} from "./fields";

const EPOCH_TIMESTAMP = new Date(0).toISOString();

const iconSchema = v.fallback(
  v.picklist([...PRESETS.map((preset) => preset.icon), ...Object.values(WORKOUT_ICONS)]),
  ROUTINE_ICON,
);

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
  exerciseIds: createOptionalSchema(createListSchema(exerciseIdSchema, MAX_BLOCK_ITEM_COUNT)),
  updatedAt: createOptionalSchema(timestampSchema),
});

const routineSchema = v.object({
  id: textSchema,
  name: textSchema,
  blocks: routineBlocksSchema,
  createdAt: v.fallback(timestampSchema, EPOCH_TIMESTAMP),
  updatedAt: v.fallback(timestampSchema, EPOCH_TIMESTAMP),
  lastUsedAt: v.fallback(timestampSchema, null),
});

const scoreSchema = v.union([
  v.object({ blockIndex: countSchema, rounds: v.number(), isAdjusted: v.optional(v.boolean()) }),
  v.object({ blockIndex: countSchema, timeSec: v.number() }),
]);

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
  sourceId: createOptionalSchema(textSchema),
  blockCount: createOptionalSchema(v.number()),
  contentKey: createOptionalSchema(textSchema),
  scores: createOptionalSchema(v.array(scoreSchema)),
});

// JSON stores the Infinity of an untimed phase as null.
const limitSchema = v.nullable(v.pipe(v.number(), v.minValue(1000)), Infinity);
const positionEntries = { phaseIndex: countSchema, elapsedMs: countSchema, limitMs: limitSchema };

const checkpointSchema = v.object({
  id: textSchema,
  plan: v.object({
    sourceId: textSchema,
    icon: iconSchema,
    name: textSchema,
    blocks: planBlocksSchema,
  }),
  getReadySec: v.picklist(SETTING_OPTIONS.getReadySec),
  startedAt: timestampSchema,
  savedAt: timestampSchema,
  progress: v.object({
    ...positionEntries,
    totalElapsedMs: countSchema,
    lapRecords: v.array(v.object({ ...positionEntries, lapsMs: v.array(countSchema) })),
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
