import { createBlock, createHistory, createRoutine, MIXED_ROUTINE } from "../../dev/sampleData";
import { getContentKey } from "../../domain/scores";
import { REFERENCE_WORKOUTS } from "../fixtures/referenceWorkouts";
import { MIXED_DATA, SAMPLE_TIME_MS } from "./data";
import { startWorkout } from "./steps";

const LONGEST_LIST = [
  "push-up-and-rotation",
  "hip-flexor-stretch",
  "mountain-climbers",
  "kettlebell-swings",
  "seated-side-reach",
].flatMap((exerciseId) => [
  { exerciseId, repCount: 100, side: "right" },
  { exerciseId, workSec: 600 },
]);

function defineRoutineState(blocks, startOptions, finish) {
  return {
    data: { routines: [createRoutine(0, { blocks })] },
    async open(app) {
      await startWorkout(app, "Routine 1", startOptions);
      await finish?.(app);
    },
  };
}

const getBlocks = (name) => REFERENCE_WORKOUTS[name].blocks;

const FOR_TIME_BLOCKS = getBlocks("21-15-9");
const BEST_DATA = {
  routines: [createRoutine(0, { blocks: FOR_TIME_BLOCKS })],
  history: createHistory(12, SAMPLE_TIME_MS).map((entry) => ({
    ...entry,
    contentKey: getContentKey(FOR_TIME_BLOCKS),
    scores: [{ blockIndex: 0, timeSec: 275 }],
  })),
};

export const PLAYER_FORMAT_STATES = {
  "player-reps": {
    data: MIXED_DATA,
    open: (app) => startWorkout(app, MIXED_ROUTINE.name, { skipCount: 5, elapsedSec: 19 }),
  },
  "player-side": {
    data: MIXED_DATA,
    open: (app) => startWorkout(app, MIXED_ROUTINE.name, { skipCount: 11, elapsedSec: 3 }),
  },
  "player-emom": defineRoutineState(getBlocks("Alternating EMOM"), {
    skipCount: 3,
    elapsedSec: 12,
  }),
  "player-interval": defineRoutineState(getBlocks("Run and walk"), {
    skipCount: 3,
    elapsedSec: 12,
  }),
  "player-amrap-get-ready": defineRoutineState(getBlocks("5-10-15"), { elapsedSec: 2 }),
  "player-amrap": defineRoutineState(
    getBlocks("5-10-15"),
    { skipCount: 1, elapsedSec: 68 },
    (app) => app.activate("Round done"),
  ),
  "player-for-time": defineRoutineState(getBlocks("21-15-9"), { skipCount: 1, elapsedSec: 131 }),
  "player-longest-list": defineRoutineState(
    [
      createBlock(LONGEST_LIST, { rounds: 50 }, { format: "forTime", timeCapSec: 3600 }),
      createBlock(["plank"]),
    ],
    { skipCount: 1, elapsedSec: 700 },
  ),
  "player-best": {
    ...defineRoutineState(FOR_TIME_BLOCKS, { skipCount: 1, elapsedSec: 31 }),
    data: BEST_DATA,
  },
  "complete-best": {
    ...defineRoutineState(FOR_TIME_BLOCKS, { skipCount: 1, elapsedSec: 252 }, (app) =>
      app.activate("Done"),
    ),
    data: BEST_DATA,
  },
};
