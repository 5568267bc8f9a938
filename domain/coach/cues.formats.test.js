import * as fc from "fast-check";
import { createBlock } from "../../dev/sampleData";
import { blocksArbitrary } from "../../test/helpers/arbitraries";
import { buildTestCues, getOpening, getScript } from "../../test/helpers/getScript";
import { buildPhases, getLimitSec } from "../phases";
import { getSpeechEndMs } from "./clips";
import { selectWording } from "./selectWording";

const SQUATS = { exerciseId: "squats", repCount: 12 };
const LIST = [{ exerciseId: "burpees", repCount: 5 }, SQUATS];

test("says the reps and how to finish, with no countdown, in the first item with reps", () => {
  expect(Object.values(getScript({ exerciseIds: [SQUATS] }, 1))).toEqual([
    "round-1 number-12 exercise-squats press-done",
  ]);
});

test("says the reps again after a preview, without the hint", () => {
  const options = { previewedClipIds: ["number-12", "exercise-squats"] };

  expect(getOpening({ exerciseIds: [SQUATS] }, 3, options)).toBe(
    "round-2 number-12 exercise-squats",
  );
});

test("says an item's side, and no Switch sides", () => {
  const script = getScript({ exerciseIds: [{ exerciseId: "side-plank", side: "left" }] }, 1);

  expect(Object.values(script).slice(0, 2)).toEqual([
    "round-1 exercise-side-plank left-side",
    "encouragement-1",
  ]);
});

test("calls a set as a set", () => {
  expect(getOpening({ exerciseIds: ["squats"], fields: { format: "sets" } }, 3)).toBe(
    "set number-2 exercise-squats",
  );
});

test("says a plain interval by its own name", () => {
  expect(getOpening({ exerciseIds: ["jog", "walk"], rounds: 1 }, 2)).toBe("exercise-walk");
});

test("says nothing in a phase under 5 s", () => {
  expect(getScript({ exerciseIds: [{ exerciseId: "rest", workSec: 4 }] }, 1)).toEqual({});
});

test("says what kind of block follows a recovery", () => {
  const blocks = [
    createBlock(["jab"], { rounds: 1 }, { recoveryAfterSec: 30 }),
    createBlock(LIST, {}, { format: "amrap", timeCapSec: 720 }),
  ];

  expect(getOpening({ blocks }, 2)).toBe("recovery number-12 minutes block-amrap");
});

test("reads out a list and how to count its rounds", () => {
  expect(getOpening({ exerciseIds: LIST, fields: { format: "forTime" } }, 1)).toBe(
    "block-for-time number-5 exercise-burpees number-12 exercise-squats press-round-done",
  );
});

test.each([
  [0, false],
  [300, true],
])("a block for time with a cap of %i s counts down: %s", (timeCapSec, expected) => {
  const script = getScript({ exerciseIds: LIST, fields: { format: "forTime", timeCapSec } }, 1);

  expect(Object.values(script).includes("count-1")).toBe(expected);
});

test("in any phase of any routine, no cue overlaps the next or outlasts the phase", () => {
  const property = fc.property(blocksArbitrary, fc.nat(), (blocks, phaseNumber) => {
    const phases = buildPhases({ blocks }, 5);
    const phaseIndex = phaseNumber % phases.length;
    const cues = buildTestCues(phases, phaseIndex);

    cues.forEach((cue, index) => {
      const clipIds = selectWording(cue, cue.atMs, true);
      const endMs = clipIds.reduce((sumMs, clipId) => sumMs + getSpeechEndMs(clipId), cue.atMs);
      expect(cue.wordings.flat().filter((clipId) => !getSpeechEndMs(clipId))).toEqual([]);
      expect(endMs).toBeLessThanOrEqual(
        cues[index + 1]?.atMs ?? getLimitSec(phases[phaseIndex]) * 1000,
      );
    });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
