import hashText from "@emotion/hash";
import { normalizeBlock } from "./blocks";

/* A score is { blockIndex, rounds } or { blockIndex, timeSec }. With `isAdjusted` it sets no best. */

/** Returns a key that is the same only for the same content, whatever the workout is called. */
export function getContentKey(blocks) {
  const lastIndex = blocks.length - 1;
  const playedBlocks = blocks.map((block, index) =>
    index === lastIndex ? { ...block, recoveryAfterSec: 0 } : block,
  );
  return hashText(JSON.stringify(playedBlocks.map(normalizeBlock)));
}

function isBetter(score, otherScore) {
  return score.rounds === undefined
    ? score.timeSec < otherScore.timeSec
    : score.rounds > otherScore.rounds;
}

/**
 * Walks `history` from its oldest entry. Returns `getBest(contentKey, blockIndex)`, and the ids of
 * the entries that beat an earlier score.
 */
export function rankScores(history) {
  const bestScores = new Map();
  const newBestIds = new Set();
  for (const { id, contentKey, scores = [] } of [...history].reverse()) {
    for (const score of scores.filter(({ isAdjusted }) => !isAdjusted)) {
      const key = `${contentKey}:${score.blockIndex}`;
      const bestScore = bestScores.get(key);
      if (bestScore && !isBetter(score, bestScore)) continue;
      if (bestScore) newBestIds.add(id);
      bestScores.set(key, score);
    }
  }
  return {
    newBestIds,
    getBest: (contentKey, blockIndex) => bestScores.get(`${contentKey}:${blockIndex}`),
  };
}
