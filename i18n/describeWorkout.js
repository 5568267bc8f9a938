import { countItems, getFormat, getRole, hasWorkOverride, listEquipment } from "../domain/blocks";
import { isPlainInterval, isStretch } from "../domain/exercises";
import { formatDuration } from "../utils/formatDuration";

/* These describe the parts of a workout in the user's words. `t` is i18next's translate function. */

const MAX_NAMED_EQUIPMENT_COUNT = 2;

export function getExerciseName(t, exerciseId) {
  return t(`exercises.${exerciseId}`);
}

/** Returns "Side plank, left". */
export function getItemName(t, { exerciseId, side }) {
  const name = getExerciseName(t, exerciseId);
  return side ? t(`item.nameOnSide.${side}`, { name }) : name;
}

/** Returns "12 Squats". */
export function describeItem(t, item) {
  const name = getItemName(t, item);
  return item.repCount ? t("item.withReps", { reps: item.repCount, name }) : name;
}

/** Returns "Side plank, left · 0:25" for an item with its own time. */
export function describeItemWithTime(t, block, item) {
  const text = describeItem(t, item);
  return hasWorkOverride(block, item) ? `${text} · ${formatDuration(item.workSec)}` : text;
}

export function getBlockTitle(t, block) {
  const role = getRole(block);
  return role === "main" ? t(`formats.${getFormat(block)}.name`) : t(`roles.${role}`);
}

/** Returns "Block 2 of 4 · Circuit". */
export function describeBlockPosition(t, plan, { block, blockIndex }) {
  const position = t("block.position", { number: blockIndex + 1, total: plan.blocks.length });
  return `${position} · ${getBlockTitle(t, block)}`;
}

/** Returns the word in the Player's dial. A plain interval goes by its own name. */
export function getPhaseName(t, { kind, items, block, isUntimed, hasLaps }) {
  if (hasLaps) return t(`formats.${block.format}.name`);
  if (isUntimed) return t("phases.reps");
  if (items.length === 1 && isPlainInterval(items[0])) {
    return getExerciseName(t, items[0].exerciseId);
  }
  return t(items.length === 1 && isStretch(items[0]) ? "phases.hold" : `phases.${kind}`);
}

function describeItemCount(t, items) {
  const count = items.length;
  if (items.every(isStretch)) return t("common.stretchCount", { count });
  return t(items.every(isPlainInterval) ? "common.intervalCount" : "common.exerciseCount", {
    count,
  });
}

function describeTimes(t, block) {
  const { items, values } = block;
  if (items.some((item) => item.repCount || hasWorkOverride(block, item))) return null;
  const times = { work: formatDuration(values.workSec), rest: formatDuration(values.restSec) };
  return t(values.restSec > 0 ? "block.onOff" : "block.each", times);
}

function describeRepetition(t, block) {
  const { items, values } = block;
  const count = values.rounds;
  const itemsText = items.length === 1 ? getItemName(t, items[0]) : describeItemCount(t, items);
  const timesText = describeTimes(t, block);
  if (count === 1) return [itemsText, items.length > 1 && timesText];
  return [
    t(block.format === "sets" ? "block.sets" : "block.rounds", { count }),
    timesText ?? itemsText,
  ];
}

const DESCRIBERS = {
  circuit: describeRepetition,
  sets: describeRepetition,
  emom: (t, { values }) => [
    t("block.rounds", { count: values.rounds }),
    t("block.every", { time: formatDuration(values.workSec) }),
  ],
  amrap: (t) => [t("block.amrap")],
  forTime: (t, { values, timeCapSec }) => [
    t("block.rounds", { count: values.rounds }),
    timeCapSec > 0 && t("block.cap", { time: formatDuration(timeCapSec) }),
  ],
};

/** Returns "3 rounds · 0:40 on, 0:20 off". */
export function describeBlock(t, block) {
  return DESCRIBERS[getFormat(block)](t, block).filter(Boolean).join(" · ");
}

/** Returns "4 blocks" or, for a single block, "3 exercises". */
export function describeSize(t, blocks) {
  if (blocks.length === 1 && countItems(blocks) > 0) return describeItemCount(t, blocks[0].items);
  return t("common.blockCount", { count: blocks.length });
}

/** Returns "Chair, Wall", or "No equipment". */
export function describeEquipment(t, blocks) {
  const names = listEquipment(blocks).map((equipmentId) => t(`equipment.${equipmentId}`));
  if (names.length === 0) return t("equipment.none");
  if (names.length <= MAX_NAMED_EQUIPMENT_COUNT) return names.join(", ");
  return t("equipment.andMore", { name: names[0], count: names.length - 1 });
}

/** Returns "9 rounds" for an AMRAP and "4:12" for a block for time, joined if there are several. */
export function describeScores(t, scores) {
  return scores
    .map(({ rounds, timeSec }) =>
      rounds === undefined ? formatDuration(timeSec) : t("block.rounds", { count: rounds }),
    )
    .join(", ");
}
