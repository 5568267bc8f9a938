import { isScored } from "./blocks";
import { getBlockSegments, listSegmentsByBlock, sumSegments } from "./segments";

/** Returns whether each round of `block` after the first adds the same segments. */
function hasEqualRounds(block) {
  return !isScored(block) && !block.isRotating;
}

function setRounds(block, rounds) {
  return { ...block, values: { ...block.values, rounds } };
}

function getLaterRoundsSec(block) {
  const getSec = (rounds) => sumSegments(getBlockSegments(setRounds(block, rounds))).totalSec;
  return (block.values.rounds - 1) * (getSec(2) - getSec(1));
}

/** Returns what `sumSegments` would for all segments of `blocks`, but builds only their first rounds. */
export function sumBlocks(blocks, getReadySec) {
  const firstRounds = blocks.map((block) => (hasEqualRounds(block) ? setRounds(block, 1) : block));
  const { totalSec, isEstimate } = sumSegments(
    listSegmentsByBlock(firstRounds, getReadySec).flat(),
  );
  const laterRoundsSec = blocks
    .filter(hasEqualRounds)
    .reduce((sumSec, block) => sumSec + getLaterRoundsSec(block), 0);
  return { totalSec: totalSec + laterRoundsSec, isEstimate };
}
