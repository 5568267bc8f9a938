import * as v from "valibot";
import {
  AMRAP_TIME_LIMITS,
  MAX_BLOCK_COUNT,
  MAX_BLOCK_ITEM_COUNT,
  REP_COUNT_LIMITS,
  TIME_CAP_LIMITS,
  VALUE_LIMITS,
  WORK_OVERRIDE_LIMITS,
} from "../../constants/limits";
import { mapValues } from "../../utils/mapValues";
import { DEFAULT_VALUES, FORMATS, getMaxItemCount, ROLES } from "../blocks";
import { getExercise } from "../exercises";
import { createLimitedSchema, createListSchema, createOptionalSchema } from "./fields";

export const exerciseIdSchema = v.custom((exerciseId) => getExercise(exerciseId) !== undefined);

const createOptionalNumberSchema = (limits) => createOptionalSchema(createLimitedSchema(limits));

const itemEntries = {
  exerciseId: exerciseIdSchema,
  workSec: createOptionalNumberSchema(WORK_OVERRIDE_LIMITS),
  repCount: createOptionalNumberSchema(REP_COUNT_LIMITS),
  side: createOptionalSchema(v.picklist(["left", "right"])),
};

const blockEntries = {
  format: createOptionalSchema(v.picklist(FORMATS)),
  role: createOptionalSchema(v.picklist(ROLES)),
  values: v.fallback(
    v.object(
      mapValues(VALUE_LIMITS, (limits, field) =>
        v.fallback(createLimitedSchema(limits), DEFAULT_VALUES[field]),
      ),
    ),
    DEFAULT_VALUES,
  ),
  items: createListSchema(v.object(itemEntries), MAX_BLOCK_ITEM_COUNT),
  timeCapSec: createOptionalNumberSchema(TIME_CAP_LIMITS),
  isCombined: createOptionalSchema(v.boolean()),
  recoveryAfterSec: createOptionalNumberSchema(VALUE_LIMITS.recoverySec),
};

/** Applies the limits that depend on the block's format. */
function applyFormatLimits(block) {
  const items = block.items.slice(0, getMaxItemCount(block));
  const needsTime = block.format === "amrap" && !block.timeCapSec;
  return { ...block, items, ...(needsTime && { timeCapSec: AMRAP_TIME_LIMITS.min }) };
}

function createBlocksSchema(entries) {
  return createListSchema(
    v.pipe(v.object(entries), v.transform(applyFormatLimits)),
    MAX_BLOCK_COUNT,
  );
}

export const routineBlocksSchema = createBlocksSchema(blockEntries);

/** The blocks of a plan, which may be a preset's. */
export const planBlocksSchema = createBlocksSchema({
  ...blockEntries,
  items: createListSchema(
    v.object({ ...itemEntries, exerciseId: v.nullable(exerciseIdSchema) }),
    MAX_BLOCK_ITEM_COUNT,
  ),
  hasBell: createOptionalSchema(v.boolean()),
  isRotating: createOptionalSchema(v.boolean()),
});
