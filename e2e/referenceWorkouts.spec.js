import { buildPhases } from "../domain/phases";
import { REFERENCE_WORKOUTS } from "../test/fixtures/referenceWorkouts";
import { DEVICES } from "./support/devices";
import { RemoteBuilder } from "./support/RemoteBuilder";
import { expect, test } from "./support/test";

const MAX_MEDIAN_PRESS_COUNT = 45;
const MAX_PRESS_COUNT = 100;

test.use({ contextOptions: { reducedMotion: "reduce" } });

function describePhases(routine) {
  return buildPhases(routine, 10).map(({ kind, durationSec, isUntimed, items }) => ({
    kind,
    durationSec,
    isUntimed,
    items: items.map(({ exerciseId, repCount, side }) => [exerciseId, repCount, side]),
  }));
}

async function expectSavedWorkout(app, name) {
  const workout = REFERENCE_WORKOUTS[name];
  await expect(app.getControl(`Routine 1, ${workout.total}`)).toBeVisible();
  const [routine] = await app.getRoutines();
  expect(describePhases(routine)).toEqual(describePhases(workout));
}

test.describe("by remote", () => {
  // The last test reads the counts of the others.
  test.describe.configure({ mode: "default" });
  const pressCounts = [];

  for (const [name, { blocks }] of Object.entries(REFERENCE_WORKOUTS)) {
    test(`${name} is built in at most ${MAX_PRESS_COUNT} presses`, async ({ app }) => {
      await app.open({ hasFakeClock: true });
      await app.freezeClock();
      const builder = new RemoteBuilder(app);

      await builder.build(blocks);

      await expectSavedWorkout(app, name);
      pressCounts.push(builder.remote.pressCount);
      console.log(`${name}: ${builder.remote.pressCount} presses`);
      expect(builder.remote.pressCount).toBeLessThanOrEqual(MAX_PRESS_COUNT);
    });
  }

  test(`the median is at most ${MAX_MEDIAN_PRESS_COUNT} presses`, () => {
    const sortedCounts = pressCounts.toSorted((first, second) => first - second);

    expect(sortedCounts).toHaveLength(Object.keys(REFERENCE_WORKOUTS).length);
    expect(sortedCounts[Math.floor(sortedCounts.length / 2)]).toBeLessThanOrEqual(
      MAX_MEDIAN_PRESS_COUNT,
    );
  });
});

test.describe("by touch", () => {
  test.use(DEVICES.portrait);

  // prettier-ignore
  const TAPS = {
    "Heavy bag": ["Equipment", "Heavy bag", "Done", "Next", "3:00", "Next", "Off", "Next", "6", "Next", "1:00", "Name", "Save"],
    "Norwegian 4×4": [
      "Intervals", "Hard", "Done", "Next", "4:00", "Next", "3:00", "Next", "4", "Name", "Add a block",
      "Cool-down: timer only", "Add a block", "Warm-up: timer only", "Warm-up, block 1", "Warm-up, 5:00",
      "10:00", "Done", "Done", "Save",
    ],
    "Three back exercises": [
      "Core", "Curl-ups", "Side plank", "Bird dog", "Done", "More options for Side plank",
      "Split into left and right", "More options for Bird dog", "Split into left and right", "Circuit", "Sets",
      "Next", "0:10", "Next", "Decrease Rest", "Next", "5", "Name", "Save",
    ],
    "5-10-15": [
      "Equipment", "Pull-ups", "All", "Push-ups", "Squats", "Done", "Circuit", "AMRAP", "Pull-ups", "5", "Done",
      "Squats", "15", "Done", "Next", "20:00", "Next", "Save",
    ],
    "10-20-30": [
      "Intervals", "Easy", "Moderate", "Sprint", "Done", "Moderate", "0:20", "Done", "Sprint", "0:10", "Done",
      "Rest", "Off", "Rounds", "5", "Name", "Add a block", "Close", "More options for Block 1", "Duplicate",
      "Recovery after block 1", "2:00", "Done", "More options for Block 2", "Duplicate", "Save",
    ],
  };

  for (const [name, labels] of Object.entries(TAPS)) {
    test(`${name} is built`, async ({ app }) => {
      await app.open();

      await app.tap("New routine", ...labels);

      await expectSavedWorkout(app, name);
    });
  }
});
