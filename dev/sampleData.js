import { MAX_EXERCISE_COUNT } from "../constants/limits";
import { EXERCISES } from "../domain/exercises";
import { DEFAULT_ROUTINE_VALUES } from "../domain/routines";

const HOUR_MS = 3_600_000;
const SAMPLE_EPOCH_MS = Date.parse("2027-01-01T12:00:00Z");

/** Returns a stored routine. A higher `index` is older, and so is listed later. */
export function createRoutine(
  index,
  { name = `Routine ${index + 1}`, exerciseIds = ["squats"], ...values } = {},
) {
  const createdAt = new Date(SAMPLE_EPOCH_MS - index * HOUR_MS).toISOString();
  return {
    id: `routine-${index}`,
    name,
    exerciseIds,
    workSecByExerciseId: {},
    values: { ...DEFAULT_ROUTINE_VALUES, ...values, setsPerRound: exerciseIds.length },
    createdAt,
    updatedAt: createdAt,
    lastUsedAt: null,
  };
}

function getExerciseIds(startIndex, count) {
  return Array.from(
    { length: count },
    (_, offset) => EXERCISES[(startIndex + offset) % EXERCISES.length].id,
  );
}

export function createRoutines(count) {
  return Array.from({ length: count }, (_, index) =>
    createRoutine(index, {
      exerciseIds: getExerciseIds(index * 7, 1 + (index % MAX_EXERCISE_COUNT)),
    }),
  );
}

export const SAMPLE_ROUTINES = [
  createRoutine(0, {
    name: "Quick Core Circuit",
    exerciseIds: ["side-plank", "crunches", "bird-dog"],
  }),
  createRoutine(1, {
    name: "Strong Legs Burner",
    exerciseIds: ["squats", "lunges", "wall-sit", "high-knees"],
    workSec: 40,
    rounds: 4,
  }),
  createRoutine(2, {
    name: "Fierce Boxing Drill",
    exerciseIds: ["jab", "hooks", "front-kicks", "slips", "jump-rope"],
    recoverySec: 30,
  }),
  createRoutine(3, {
    name: "Easy Mobility Flow",
    exerciseIds: ["side-bend", "cobra", "childs-pose"],
  }),
];

/** The longest name and the longest total (15485:10, in 2,049 phases) that the builder allows. */
export const LARGEST_ROUTINE = createRoutine(0, {
  name: "Ultimate Upper Body Challenge 100",
  exerciseIds: getExerciseIds(5, MAX_EXERCISE_COUNT),
  workSec: 600,
  restSec: 300,
  rounds: 50,
  recoverySec: 600,
});

const SAMPLE_WORKOUTS = [
  { name: "Tabata", icon: "flame", elapsedSec: 240, doneRoundCount: 8, roundCount: 8 },
  {
    name: "Strong Legs Burner",
    icon: "barbell",
    elapsedSec: 800,
    doneRoundCount: 4,
    roundCount: 4,
  },
  {
    name: "Boxing rounds",
    icon: "notifications",
    elapsedSec: 452,
    doneRoundCount: 2,
    roundCount: 3,
  },
  { name: "7-Minute Workout", icon: "body", elapsedSec: 480, doneRoundCount: 1, roundCount: 1 },
  { name: "Stretching", icon: "leaf", elapsedSec: 605, doneRoundCount: 12, roundCount: 12 },
];

/** Returns `count` history entries, newest first, that start before the time `nowMs`. */
export function createHistory(count, nowMs) {
  return Array.from({ length: count }, (_, index) => {
    const workout = SAMPLE_WORKOUTS[index % SAMPLE_WORKOUTS.length];
    const startedAtMs = nowMs - (1 + index * 18.2) * HOUR_MS;
    return {
      ...workout,
      id: `entry-${index}`,
      startedAt: new Date(startedAtMs).toISOString(),
      endedAt: new Date(startedAtMs + workout.elapsedSec * 1000).toISOString(),
      status: workout.doneRoundCount === workout.roundCount ? "completed" : "ended",
    };
  });
}
