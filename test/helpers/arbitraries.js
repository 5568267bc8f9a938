import * as fc from "fast-check";
import {
  AMRAP_TIME_LIMITS,
  MAX_ROUTINE_ITEM_COUNT,
  REP_COUNT_LIMITS,
  TIME_CAP_LIMITS,
  VALUE_LIMITS,
  WORK_OVERRIDE_LIMITS,
} from "../../constants/limits";
import { countItems, FORMATS, getMaxItemCount, normalizeBlock, ROLES } from "../../domain/blocks";
import { EXERCISES } from "../../domain/exercises";
import { roundToLimits } from "../../domain/values";
import { mapValues } from "../../utils/mapValues";

/** Any value within `limits`. Half are near the minimum, where phases are shortest. */
function createValueArbitrary(limits) {
  const { min, max } = limits;
  return fc
    .oneof(fc.integer({ min, max: min + 10 }), fc.integer({ min, max }))
    .map((value) => roundToLimits(value, limits));
}

const itemArbitrary = fc.record(
  {
    exerciseId: fc.constantFrom(...EXERCISES.map(({ id }) => id)),
    workSec: createValueArbitrary(WORK_OVERRIDE_LIMITS),
    repCount: createValueArbitrary(REP_COUNT_LIMITS),
    side: fc.constantFrom("left", "right"),
  },
  { requiredKeys: ["exerciseId"] },
);

const blockArbitrary = fc.constantFrom(...FORMATS).chain((format) =>
  fc
    .record({
      role: fc.constantFrom(...ROLES),
      values: fc.record(mapValues(VALUE_LIMITS, createValueArbitrary)),
      items: fc.array(itemArbitrary, { minLength: 1, maxLength: 20 }),
      timeCapSec: createValueArbitrary(format === "amrap" ? AMRAP_TIME_LIMITS : TIME_CAP_LIMITS),
      isCombined: fc.boolean(),
      recoveryAfterSec: createValueArbitrary(VALUE_LIMITS.recoverySec),
    })
    .map((fields) => {
      const block = { ...fields, format };
      return normalizeBlock({ ...block, items: block.items.slice(0, getMaxItemCount(block)) });
    }),
);

/** The blocks of any valid routine. */
export const blocksArbitrary = fc
  .array(blockArbitrary, { minLength: 1, maxLength: 10, size: "xsmall" })
  .filter((blocks) => countItems(blocks) <= MAX_ROUTINE_ITEM_COUNT);
