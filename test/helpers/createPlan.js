import { createBlock } from "../../dev/sampleData";

const TABATA_VALUES = { workSec: 20, restSec: 10, rounds: 8 };

/**
 * Returns a plan of `blocks`, or of one block of `exerciseIds`, which may also be whole items, and
 * `fields`. Unlisted values are those of Tabata, which names no exercise.
 */
export function createPlan({ blocks, exerciseIds = [], fields, ...values } = {}) {
  const items = exerciseIds.length > 0 ? exerciseIds : [{ exerciseId: null }];
  return { blocks: blocks ?? [createBlock(items, { ...TABATA_VALUES, ...values }, fields)] };
}
