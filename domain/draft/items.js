import { isScored } from "../blocks";
import { isPlainInterval } from "../exercises";
import { addKey } from "./keys";

/* Each function returns the item, or the items, that replace a draft's `item`. */

const DEFAULT_REP_COUNT = 10;

function clearMeasure({ exerciseId, side, key }) {
  return { exerciseId, side, key };
}

/** Returns `item` on the block's shared time. */
export const clearWorkOverride = clearMeasure;

/** Reaching the shared time of `block` clears the override. */
export function setWorkOverride(item, block, workSec) {
  return workSec === block.values.workSec ? clearMeasure(item) : { ...clearMeasure(item), workSec };
}

export function setRepCount(item, repCount = DEFAULT_REP_COUNT) {
  return { ...clearMeasure(item), repCount };
}

export function duplicateItem(item) {
  return [item, addKey(item)];
}

export function splitSides(item) {
  return [{ ...item, side: "left" }, addKey({ ...item, side: "right" })];
}

export function clearSide(item) {
  return { ...item, side: undefined };
}

/**
 * Gives an exercise with no value of its own the default reps in a format that is counted in reps,
 * and removes them in one that is not, unless the user has changed them since.
 */
export function adaptToFormat(item, block) {
  const isCountedInReps = isScored(block) || block.format === "emom";
  if (!isCountedInReps) return item.hasDefaultReps ? clearMeasure(item) : item;
  if (item.repCount || item.workSec || isPlainInterval(item)) return item;
  return { ...setRepCount(item), hasDefaultReps: true };
}
