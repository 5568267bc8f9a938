import { createBlock } from "../../dev/sampleData";
import {
  addBlock,
  BLOCK_TEMPLATES,
  findExceededLimit,
  moveBlock,
  removeBlock,
  setFormat,
} from "./blocks";
import { setRepCount } from "./items";
import { addBlockKeys } from "./keys";

const createDraftBlock = (items, fields) => addBlockKeys(createBlock(items, {}, fields));
const getRecoveries = (blocks) => blocks.slice(0, -1).map((block) => block.recoveryAfterSec);
const getFirstIds = (blocks) => blocks.map((block) => block.items[0].exerciseId);

const [jab, cross, hooks] = [
  ["jab", 15],
  ["cross", 45],
  ["hooks", 0],
].map(([exerciseId, recoveryAfterSec]) => createDraftBlock([exerciseId], { recoveryAfterSec }));

test("adds a warm-up first, a cool-down last and exercises before the cool-down", () => {
  const newBlocks = [BLOCK_TEMPLATES.plainCoolDown, BLOCK_TEMPLATES.plainWarmUp, cross];

  expect(getFirstIds(newBlocks.reduce(addBlock, [jab]))).toEqual([
    "warm-up",
    "jab",
    "cross",
    "cool-down",
  ]);
});

test.each([
  ["guidedWarmUp", 30],
  ["plainWarmUp", 0],
  ["guidedCoolDown", 30],
  ["plainCoolDown", 0],
])("starts the recovery beside a %s at %i s", (templateId, expectedSec) => {
  expect(getRecoveries(addBlock([hooks], BLOCK_TEMPLATES[templateId]))).toEqual([expectedSec]);
});

test("repeats the recovery that the user set between the earlier blocks", () => {
  expect(getRecoveries(addBlock([cross, hooks], jab))).toEqual([45, 45]);
});

test("leaves the recoveries in their positions when a block moves", () => {
  const blocks = moveBlock([jab, cross, hooks], hooks.key, 0);

  expect([getFirstIds(blocks), getRecoveries(blocks)]).toEqual([
    ["hooks", "jab", "cross"],
    [15, 45],
  ]);
});

test("keeps the recovery before the next block when one is removed", () => {
  expect(getRecoveries(removeBlock([jab, cross, hooks], cross.key))).toEqual([45]);
});

test("gives an EMOM one-minute slots and default reps", () => {
  expect(setFormat(jab, "emom")).toMatchObject({
    values: { workSec: 60 },
    items: [{ repCount: 10 }],
  });
});

test("takes back only untouched default reps on returning to a circuit", () => {
  const amrap = setFormat(createDraftBlock(["jab", "cross"]), "amrap");
  const items = [amrap.items[0], setRepCount(amrap.items[1], 12)];

  expect(setFormat({ ...amrap, items }, "circuit").items.map((item) => item.repCount)).toEqual([
    undefined,
    12,
  ]);
});

test.each([
  [null, 3, 20, "circuit"],
  ["blocks", 11, 1, "circuit"],
  ["blockItems", 1, 21, "circuit"],
  ["listItems", 1, 11, "amrap"],
  ["routineItems", 4, 16, "circuit"],
])(
  "finds the limit %s in %i blocks of %i items as %s",
  (expected, blockCount, itemCount, format) => {
    const block = createBlock(Array(itemCount).fill("jab"), {}, { format });

    expect(findExceededLimit(Array(blockCount).fill(block))).toBe(expected);
  },
);
