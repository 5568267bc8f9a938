import { REP_COUNT_LIMITS, WORK_OVERRIDE_LIMITS } from "../../constants/limits";
import { getWorkSec } from "../../domain/blocks";
import { setRepCount, setWorkOverride } from "../../domain/draft/items";

/**
 * Returns { value, unit, limits, onChange } of the reps or time of `item`. A timed item of an EMOM
 * lasts its whole slot, so changing it counts reps instead.
 */
export function getItemValueProps(block, item, changeItem) {
  const change = (applyChange) => (value) =>
    changeItem(item.key, (current) => applyChange(current, value));
  if (item.repCount) {
    return {
      value: item.repCount,
      unit: "reps",
      limits: REP_COUNT_LIMITS,
      onChange: change(setRepCount),
    };
  }
  const applyChange =
    block.format === "emom"
      ? (current) => setRepCount(current)
      : (current, workSec) => setWorkOverride(current, block, workSec);
  return {
    value: getWorkSec(block, item),
    unit: "seconds",
    limits: WORK_OVERRIDE_LIMITS,
    onChange: change(applyChange),
  };
}
