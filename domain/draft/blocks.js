import { MAX_BLOCK_COUNT, MAX_ROUTINE_ITEM_COUNT } from "../../constants/limits";
import { countItems, DEFAULT_VALUES, getMaxItemCount, getRole, isListed } from "../blocks";
import { isPlainInterval } from "../exercises";
import { adaptToFormat } from "./items";
import { addBlockKeys, findKeyIndex, moveEntry } from "./keys";

const EMOM_INTERVAL_SEC = 60;
const DEFAULT_AMRAP_SEC = 600;
const DEFAULT_RECOVERY_AFTER_SEC = 30;

function createTemplate(role, workSec, exerciseIds) {
  const values = { workSec, restSec: 0, rounds: 1, recoverySec: 0 };
  return { role, values, items: exerciseIds.map((exerciseId) => ({ exerciseId })) };
}

/** The blocks that "Add a block" offers besides the user's own exercises. */
export const BLOCK_TEMPLATES = {
  guidedWarmUp: createTemplate("warmUp", 30, [
    "boxer-bounce",
    "arm-circles",
    "squats",
    "inchworms",
    "side-lunges",
    "jumping-jacks",
  ]),
  plainWarmUp: createTemplate("warmUp", 300, ["warm-up"]),
  guidedCoolDown: createTemplate("coolDown", 45, [
    "quad-stretch",
    "forward-fold",
    "chest-opener",
    "childs-pose",
  ]),
  plainCoolDown: createTemplate("coolDown", 300, ["cool-down"]),
};

/** Returns a block without items. It takes the format and values of the last main one of `blocks`. */
export function createEmptyBlock(blocks = []) {
  const lastMainBlock = blocks.findLast((block) => getRole(block) === "main");
  return addBlockKeys({ values: DEFAULT_VALUES, ...lastMainBlock, items: [] });
}

export function setItems(block, items) {
  return { ...block, items: items.map((item) => adaptToFormat(item, block)) };
}

export function setFormat(block, format) {
  if (format === (block.format ?? "circuit")) return block;
  let { workSec } = block.values;
  if (format === "emom") workSec = EMOM_INTERVAL_SEC;
  else if (block.format === "emom") workSec = DEFAULT_VALUES.workSec;

  const timeCapSec = format === "amrap" ? block.timeCapSec || DEFAULT_AMRAP_SEC : 0;
  const values = { ...block.values, workSec };
  return setItems({ ...block, format, values, timeCapSec }, block.items);
}

function isPlainEnd(block) {
  return getRole(block) !== "main" && block.items.every(isPlainInterval);
}

/** Returns the recovery between two blocks that become neighbours in `blocks`. */
function getInitialRecoverySec(blocks, firstBlock, secondBlock) {
  if (isPlainEnd(firstBlock) || isPlainEnd(secondBlock)) return 0;
  const isMain = (block) => block !== undefined && getRole(block) === "main";
  const previousGap = blocks.findLast((block, index) => isMain(block) && isMain(blocks[index + 1]));
  const isBetweenMains = isMain(firstBlock) && isMain(secondBlock);
  return previousGap && isBetweenMains
    ? (previousGap.recoveryAfterSec ?? 0)
    : DEFAULT_RECOVERY_AFTER_SEC;
}

/** Inserts `block` at `index`. The recovery that was there stays after it. */
export function insertBlock(blocks, block, index) {
  const [previous, next] = [blocks[index - 1], blocks[index]];
  const getRecoveryAfterSec = () =>
    previous ? previous.recoveryAfterSec : getInitialRecoverySec(blocks, block, next);
  const nextBlocks = [...blocks];
  nextBlocks.splice(index, 0, { ...block, recoveryAfterSec: next ? getRecoveryAfterSec() : 0 });
  if (previous) {
    const recoveryAfterSec = getInitialRecoverySec(blocks, previous, block);
    nextBlocks[index - 1] = { ...previous, recoveryAfterSec };
  }
  return nextBlocks;
}

/** A warm-up goes first, a cool-down last, and any other block before the cool-downs. */
export function addBlock(blocks, block) {
  const indexesByRole = {
    warmUp: 0,
    main: blocks.findLastIndex((other) => getRole(other) !== "coolDown") + 1,
    coolDown: blocks.length,
  };
  return insertBlock(blocks, block, indexesByRole[getRole(block)]);
}

/** Removes a block. The recovery after it then follows the block before it. */
export function removeBlock(blocks, key) {
  const removedIndex = findKeyIndex(blocks, key);
  const { recoveryAfterSec } = blocks[removedIndex];
  return blocks
    .map((block, index) => (index === removedIndex - 1 ? { ...block, recoveryAfterSec } : block))
    .filter((block) => block.key !== key);
}

/** Moves a block. The recoveries keep their positions. */
export function moveBlock(blocks, key, targetIndex) {
  return moveEntry(blocks, key, targetIndex).map((block, index) =>
    block === blocks[index]
      ? block
      : { ...block, recoveryAfterSec: blocks[index].recoveryAfterSec },
  );
}

/** Returns the name of the limit that `blocks` exceed, or null. */
export function findExceededLimit(blocks) {
  if (blocks.length > MAX_BLOCK_COUNT) return "blocks";
  const fullBlock = blocks.find((block) => block.items.length > getMaxItemCount(block));
  if (fullBlock) return isListed(fullBlock) ? "listItems" : "blockItems";
  return countItems(blocks) > MAX_ROUTINE_ITEM_COUNT ? "routineItems" : null;
}
