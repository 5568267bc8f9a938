import { getFormat, getWorkSec } from "./blocks";
import { getPhaseKind } from "./exercises";

/*
 * A segment is a phase before it has a position in a workout:
 *   kind, durationSec   The duration is an estimate if `isUntimed`.
 *   items               What the user does: none in a shared rest, several in a list.
 *   round, roundCount   In a block of sets, the set.
 *   itemIndex           The index of a single item in its block, or null where it is not counted.
 *   roundIndex          Numbers the rounds of the block, counting each set as one.
 *   isUntimed           It waits for Done, within `capSec` if that is above 0.
 *   hasLaps             Done counts a round of its list. `lapTarget` laps end it, if set.
 */

const ESTIMATED_SEC_PER_REP = 3;
const NO_ITEMS = [];

function getItemSec(block, item) {
  return item.repCount ? item.repCount * ESTIMATED_SEC_PER_REP : getWorkSec(block, item);
}

function createItemSegment(block, item, position) {
  const isUntimed = Boolean(item.repCount) && block.format !== "emom";
  const durationSec = isUntimed ? getItemSec(block, item) : getWorkSec(block, item);
  return { kind: getPhaseKind(item), durationSec, items: [item], isUntimed, ...position };
}

/** Returns each round's item segments, in a block that plays its items in turn. */
function listRounds(block) {
  const { items, values, isRotating } = block;
  return Array.from({ length: values.rounds }, (_, roundIndex) => {
    const position = { round: roundIndex + 1, roundCount: values.rounds, roundIndex };
    if (isRotating) {
      const item = items[roundIndex % items.length];
      return [createItemSegment(block, item, { ...position, itemIndex: null })];
    }
    return items.map((item, itemIndex) =>
      createItemSegment(block, item, { ...position, itemIndex }),
    );
  });
}

/** Returns each item's sets. */
function listSets(block) {
  const roundCount = block.values.rounds;
  return block.items.map((item, itemIndex) =>
    Array.from({ length: roundCount }, (_, setIndex) => {
      const roundIndex = itemIndex * roundCount + setIndex;
      return createItemSegment(block, item, {
        round: setIndex + 1,
        roundCount,
        roundIndex,
        itemIndex,
      });
    }),
  );
}

/** Joins `groups`, with a rest between two work segments and then a recovery between two groups. */
function joinGroups(groups, { restSec, recoverySec }) {
  const segments = [];
  let previous = null;

  function appendBreak(kind, durationSec) {
    if (durationSec === 0) return;
    segments.push({ ...previous, kind, durationSec, items: NO_ITEMS, isUntimed: false });
  }

  for (const group of groups) {
    for (const segment of group) {
      if (previous?.kind === "work" && segment.kind === "work") appendBreak("rest", restSec);
      if (previous && segment === group[0]) appendBreak("recovery", recoverySec);
      segments.push(segment);
      previous = segment;
    }
  }
  return segments;
}

function createListSegment(block, fields) {
  const position = { round: 1, roundCount: 1, roundIndex: 0, itemIndex: null };
  return { kind: "work", items: block.items, isUntimed: false, ...position, ...fields };
}

function buildEmom(block) {
  if (!block.isCombined) return listRounds(block).flat();
  const { workSec: durationSec, rounds: roundCount } = block.values;
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    createListSegment(block, { durationSec, round: roundIndex + 1, roundCount, roundIndex }),
  );
}

function buildForTime(block) {
  const { rounds } = block.values;
  const capSec = block.timeCapSec ?? 0;
  const roundSec = block.items.reduce((sumSec, item) => sumSec + getItemSec(block, item), 0);
  const durationSec = Math.min(rounds * roundSec, capSec || Infinity);
  const fields = { durationSec, capSec, roundCount: rounds, lapTarget: rounds };
  return [createListSegment(block, { ...fields, isUntimed: true, hasLaps: true })];
}

const BUILDERS = {
  circuit: (block) => joinGroups(listRounds(block), block.values),
  sets: (block) => joinGroups(listSets(block), block.values),
  emom: buildEmom,
  amrap: (block) => [createListSegment(block, { durationSec: block.timeCapSec, hasLaps: true })],
  forTime: buildForTime,
};

// Blocks are immutable, so an edit rebuilds only the block that it replaced.
const segmentsByBlock = new WeakMap();

export function getBlockSegments(block) {
  if (!segmentsByBlock.has(block)) {
    segmentsByBlock.set(block, block.items.length > 0 ? BUILDERS[getFormat(block)](block) : []);
  }
  return segmentsByBlock.get(block);
}

function createBreak(kind, durationSec, nextSegment) {
  const { round, roundCount, roundIndex, itemIndex } = nextSegment;
  const position = { round, roundCount, roundIndex, itemIndex };
  return { kind, durationSec, items: NO_ITEMS, isUntimed: false, ...position };
}

/**
 * Returns the segments of each of `blocks`, after the break that leads into it: get-ready, or the
 * previous block's recovery.
 */
export function listSegmentsByBlock(blocks, getReadySec) {
  return blocks.map((block, blockIndex) => {
    const segments = getBlockSegments(block);
    const [kind, durationSec] =
      blockIndex === 0
        ? ["getReady", getReadySec]
        : ["recovery", blocks[blockIndex - 1].recoveryAfterSec];
    const hasBreak = segments.length > 0 && durationSec > 0;
    return hasBreak ? [createBreak(kind, durationSec, segments[0])].concat(segments) : segments;
  });
}

/** Returns { totalSec, isEstimate } of `segments`, which may be phases. */
export function sumSegments(segments) {
  return {
    totalSec: segments.reduce((sumSec, segment) => sumSec + segment.durationSec, 0),
    isEstimate: segments.some((segment) => segment.isUntimed),
  };
}

/** Returns the summed duration of each kind that occurs, in order of first occurrence. */
export function getTotalSecByKind(segments) {
  const totalSecByKind = {};
  for (const { kind, durationSec } of segments) {
    totalSecByKind[kind] = (totalSecByKind[kind] ?? 0) + durationSec;
  }
  return totalSecByKind;
}
