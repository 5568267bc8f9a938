import { createBlock } from "../dev/sampleData";
import { getContentKey, rankScores } from "./scores";

/** Returns a history, newest first, of `scores` given oldest first. An entry's id is its index. */
function createHistory(scores) {
  return scores
    .map((score, id) => ({ id, contentKey: "key", scores: [{ blockIndex: 0, ...score }] }))
    .reverse();
}

const getNewBestIds = (scores) => [...rankScores(createHistory(scores)).newBestIds];

test("marks more rounds than ever before as a new best, but not the first score or a tie", () => {
  expect(getNewBestIds([{ rounds: 8 }, { rounds: 8 }, { rounds: 9 }, { rounds: 7 }])).toEqual([2]);
});

test("marks a shorter time as a new best", () => {
  expect(getNewBestIds([{ timeSec: 300 }, { timeSec: 320 }, { timeSec: 280 }])).toEqual([2]);
});

test("ignores the score of an AMRAP whose time was extended", () => {
  const { getBest } = rankScores(createHistory([{ rounds: 8 }, { rounds: 12, isAdjusted: true }]));

  expect(getBest("key", 0).rounds).toBe(8);
});

test("gives edited content another key", () => {
  const getKey = (repCount) => getContentKey([createBlock([{ exerciseId: "squats", repCount }])]);

  expect(getKey(10)).not.toBe(getKey(11));
});

test("gives the same content the same key, whatever a draft added to it", () => {
  const block = createBlock(["squats"]);

  expect(getContentKey([{ key: "row-1", format: "circuit", ...block }])).toBe(
    getContentKey([block]),
  );
});
