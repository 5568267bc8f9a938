import * as v from "valibot";
import en from "../i18n/locales/en.json";
import { startSession } from "../test/helpers/startSession";
import {
  FORMATS,
  getFormat,
  getRole,
  isListed,
  listEquipment,
  listExerciseIds,
  listFeaturedExerciseIds,
  normalizeBlock,
} from "./blocks";
import { findExceededLimit } from "./draft/blocks";
import { EXERCISES, getExercise, isStretch } from "./exercises";
import { buildPhases, getTotalSec, hasDoneButton, hasSideSwitch } from "./phases";
import { PRESETS } from "./presets";
import { getBlockSegments, sumSegments } from "./segments";
import { routineBlocksSchema } from "./stored/blockSchema";
import { getWorkout, WORKOUT_CATEGORIES, WORKOUTS } from "./workouts";

const GET_READY_SEC = 10;
const DONE_INTERVAL_SEC = 30;
const MAX_SESSION_SEC = 3600;

// These use one arm or leg, but have no `isOneSided`, so the coach calls no switch in them.
const SINGLE_LIMB_IDS = ["jab", "cross", "hooks", "front-kicks"];

const ALTERNATING_IDS = [
  "bicycle-crunches",
  "bird-dog",
  "dead-bug",
  "dumbbell-rows",
  "flutter-kicks",
  "lunges",
  "mountain-climbers",
  "push-up-and-rotation",
  "renegade-rows",
  "russian-twists",
  "shoulder-taps",
  "side-lunges",
];

const JUMPING_IDS = [
  "box-jumps",
  "boxer-bounce",
  "burpees",
  "butt-kicks",
  "high-knees",
  "jog",
  "jump-rope",
  "jump-squats",
  "jumping-jacks",
  "mountain-climbers",
  "run",
  "skaters",
  "sprint",
  "tuck-jumps",
];

const EXERCISE_IDS_BY_PATTERN = {
  squat: [
    "box-jumps",
    "goblet-squats",
    "jump-squats",
    "lunges",
    "squats",
    "sumo-squats",
    "thrusters",
  ],
  push: [
    "chest-press",
    "pike-push-ups",
    "push-up-and-rotation",
    "push-ups",
    "thrusters",
    "wide-push-ups",
  ],
  pullOrHinge: [
    "ball-slams",
    "deadlifts",
    "glute-bridge",
    "kettlebell-swings",
    "pull-ups",
    "superman",
  ],
  core: ["bicycle-crunches", "crunches", "leg-raises", "plank", "russian-twists", "shoulder-taps"],
};

function getWorkoutSec(workout) {
  return getTotalSec(buildPhases(workout, GET_READY_SEC));
}

function getBlockSec(block) {
  return sumSegments(getBlockSegments(block)).totalSec;
}

function filterByCategory(...categories) {
  return WORKOUTS.filter((workout) => categories.includes(workout.category));
}

function isSingleSided({ exerciseId }) {
  return getExercise(exerciseId).isOneSided || SINGLE_LIMB_IDS.includes(exerciseId);
}

/** Returns the summed reps or seconds of each exercise that `workout` plays on `side`. */
function sumAmountsOnSide(workout, side) {
  const amounts = {};
  for (const { items, durationSec } of buildPhases(workout, GET_READY_SEC)) {
    for (const { exerciseId, repCount } of items.filter((item) => item.side === side)) {
      amounts[exerciseId] = (amounts[exerciseId] ?? 0) + (repCount ?? durationSec);
    }
  }
  return amounts;
}

/** Runs a session of `blocks` for MAX_SESSION_SEC, and presses Done wherever it is offered. */
function runSession(blocks) {
  const { session, clock } = startSession({ blocks });
  for (let elapsedSec = 0; elapsedSec < MAX_SESSION_SEC; elapsedSec += DONE_INTERVAL_SEC) {
    clock.advance(DONE_INTERVAL_SEC * 1000);
    if (hasDoneButton(session.phases[session.getSnapshot().phaseIndex])) session.markDone();
  }
  return session;
}

describe("getWorkout", () => {
  test("returns the workout with an id", () => {
    expect(getWorkout("core-in-ten")).toMatchObject({ id: "core-in-ten", category: "core" });
  });

  test("returns undefined for an unknown id", () => {
    expect(getWorkout("tabata")).toBeUndefined();
  });
});

describe("the collection", () => {
  const workoutIds = WORKOUTS.map((workout) => workout.id);
  const allBlocks = WORKOUTS.flatMap((workout) => workout.blocks);

  test("has 24 distinct ids", () => {
    expect(new Set(workoutIds).size).toBe(24);
  });

  test("shares no id with a preset or an exercise", () => {
    expect([...PRESETS, ...EXERCISES].filter(({ id }) => workoutIds.includes(id))).toEqual([]);
  });

  test("has text for exactly the bundled workouts", () => {
    expect(Object.keys(en.readyMade)).toEqual(workoutIds);
  });

  test.each(WORKOUT_CATEGORIES)("has at least 3 workouts in %s", (category) => {
    expect(filterByCategory(category).length).toBeGreaterThanOrEqual(3);
  });

  test("has totals from 5 to 40 minutes", () => {
    const totalsSec = WORKOUTS.map(getWorkoutSec);

    expect([Math.min(...totalsSec), Math.max(...totalsSec)]).toEqual([300, 2400]);
  });

  test.each([
    [0, 10],
    [10, 20],
    [20, 30],
    [30, 40],
  ])("has at least 4 totals above %i and up to %i minutes", (minMinutes, maxMinutes) => {
    const totalsInRange = WORKOUTS.map((workout) => getWorkoutSec(workout) / 60).filter(
      (minutes) => minutes > minMinutes && minutes <= maxMinutes,
    );

    expect(totalsInRange.length).toBeGreaterThanOrEqual(4);
  });

  test("uses every format", () => {
    expect(new Set(allBlocks.map(getFormat))).toEqual(new Set(FORMATS));
  });

  test("uses at least three quarters of the exercises and plain intervals", () => {
    expect(listExerciseIds(allBlocks).length / EXERCISES.length).toBeGreaterThanOrEqual(0.75);
  });

  test("has at least 14 workouts without equipment", () => {
    const workouts = WORKOUTS.filter(({ blocks }) => listEquipment(blocks).length === 0);

    expect(workouts.length).toBeGreaterThanOrEqual(14);
  });

  test("has at least 2 workouts with dumbbells", () => {
    const workouts = WORKOUTS.filter(({ blocks }) => listEquipment(blocks).includes("dumbbells"));

    expect(workouts.length).toBeGreaterThanOrEqual(2);
  });

  test("starts with a 10-minute beginner workout without equipment", () => {
    const [workout] = WORKOUTS;

    expect(workout).toMatchObject({ category: "beginner", level: "beginner" });
    expect(getWorkoutSec(workout)).toBe(600);
    expect(listEquipment(workout.blocks)).toEqual([]);
  });

  test("has a different category in each of the first 6 workouts", () => {
    expect(new Set(WORKOUTS.slice(0, 6).map((workout) => workout.category)).size).toBe(6);
  });
});

describe.each(WORKOUTS)("$id", (workout) => {
  const { id, category, level, blocks } = workout;
  const phases = buildPhases(workout, GET_READY_SEC);

  test("has an id in kebab case", () => {
    expect(id).toMatch(/^[a-z]+(-[a-z]+)*$/);
  });

  test("has a known category and level", () => {
    expect(WORKOUT_CATEGORIES).toContain(category);
    expect(["beginner", "regular", "advanced"]).toContain(level);
  });

  test("has a name of at most 20 characters", () => {
    expect(en.readyMade[id].name).toMatch(/^.{1,20}$/);
  });

  test("has a one-sentence description of at most 85 characters", () => {
    expect(en.readyMade[id].description).toMatch(/^[^.]{1,84}\.$/);
  });

  test("passes the stored routine schema unchanged", () => {
    expect(v.parse(routineBlocksSchema, blocks)).toEqual(blocks);
  });

  test("has normalized blocks, including their field order", () => {
    expect(JSON.stringify(blocks)).toBe(JSON.stringify(blocks.map(normalizeBlock)));
  });

  test("exceeds no limit", () => {
    expect(findExceededLimit(blocks)).toBeNull();
  });

  test("runs to completion with every round done", () => {
    const session = runSession(blocks);
    const { doneRoundCount, roundCount } = session.getResult();

    expect(session.getSnapshot().state).toBe("completed");
    expect(doneRoundCount).toBe(roundCount);
  });

  test("totals a whole number of minutes", () => {
    expect(getWorkoutSec(workout) % 60).toBe(0);
  });

  test("needs at most 2 kinds of equipment", () => {
    expect(listEquipment(blocks).length).toBeLessThanOrEqual(2);
  });

  test("has reps on every listed item, as a list times no item", () => {
    const listedItems = blocks.filter(isListed).flatMap((block) => block.items);

    expect(listedItems.filter((item) => !item.repCount)).toEqual([]);
  });

  test("gives a single-sided exercise a side or a switch at its midpoint", () => {
    const items = phases.filter((phase) => !hasSideSwitch(phase)).flatMap((phase) => phase.items);

    expect(items.filter((item) => isSingleSided(item) && !item.side)).toEqual([]);
  });

  test("has equal amounts on the left and the right side", () => {
    expect(sumAmountsOnSide(workout, "left")).toEqual(sumAmountsOnSide(workout, "right"));
  });

  test("has an even rep count for an alternating exercise", () => {
    const items = blocks
      .flatMap((block) => block.items)
      .filter((item) => ALTERNATING_IDS.includes(item.exerciseId));

    expect(items.filter((item) => item.repCount % 2 === 1)).toEqual([]);
  });

  test("holds each stretch for 20 to 30 s a side", () => {
    const holdsSec = phases
      .filter((phase) => phase.items.some(isStretch))
      .map((phase) => (hasSideSwitch(phase) ? phase.durationSec / 2 : phase.durationSec));

    expect(holdsSec.filter((holdSec) => holdSec < 20 || holdSec > 30)).toEqual([]);
  });
});

describe("training rules", () => {
  const hardWorkouts = WORKOUTS.filter(
    ({ level, blocks }) =>
      level !== "beginner" || listExerciseIds(blocks).some((id) => JUMPING_IDS.includes(id)),
  );
  const advancedWorkouts = WORKOUTS.filter((workout) => workout.level === "advanced");
  const longWorkouts = WORKOUTS.filter((workout) => getWorkoutSec(workout) >= 15 * 60);

  test.each(hardWorkouts)("$id starts with a warm-up", ({ blocks }) => {
    expect(getRole(blocks[0])).toBe("warmUp");
  });

  test.each(advancedWorkouts)("$id warms up for at least 5 minutes", ({ blocks }) => {
    expect(getBlockSec(blocks[0])).toBeGreaterThanOrEqual(300);
  });

  test.each(longWorkouts)("$id ends with a cool-down of at least 2 minutes", ({ blocks }) => {
    expect(getRole(blocks.at(-1))).toBe("coolDown");
    expect(getBlockSec(blocks.at(-1))).toBeGreaterThanOrEqual(120);
  });

  test.each(filterByCategory("hiit", "strength"))(
    "$id has every movement pattern",
    ({ blocks }) => {
      const exerciseIds = listFeaturedExerciseIds(blocks);
      const patterns = Object.keys(EXERCISE_IDS_BY_PATTERN).filter((pattern) =>
        EXERCISE_IDS_BY_PATTERN[pattern].some((exerciseId) => exerciseIds.includes(exerciseId)),
      );

      expect(patterns).toEqual(["squat", "push", "pullOrHinge", "core"]);
    },
  );

  test.each(filterByCategory("beginner"))("$id has no jumping", ({ blocks }) => {
    expect(listExerciseIds(blocks).filter((id) => JUMPING_IDS.includes(id))).toEqual([]);
  });

  test("chair-workout has only exercises that stay seated", () => {
    const exerciseIds = listExerciseIds(getWorkout("chair-workout").blocks);

    // The "seated" category also holds sit-to-stand, which leaves the chair.
    expect(exerciseIds.filter((exerciseId) => !exerciseId.startsWith("seated-"))).toEqual([]);
  });
});
