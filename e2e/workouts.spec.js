import { SAMPLE_ROUTINES } from "../dev/sampleData";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("a beginner's workout starts in three presses from Home", async ({ app }) => {
  await app.open();

  await app.press("up", "ok");
  await app.expectFocus("First Steps, 10:00, Beginner, No equipment");
  await app.press("playPause");

  await expect(app.getByTestId("time-left")).toHaveText("10:00");
});

test("the panel describes the focused workout", async ({ app }) => {
  await app.open();
  await app.activate("Workouts");
  await app.expectFocus("First Steps");

  await app.press("down");

  await expect(app.getByTestId("workout-panel")).toContainText("Dumbbells");
});

test("Save a copy makes a routine that can be edited", async ({ app }) => {
  await app.open();

  await app.activate("Workouts", "First Steps", "Save a copy");
  await app.expectFocus("First Steps, 10:00");
  await app.press("ok");

  await expect(app.getControl("Add a block")).toBeVisible();
});

test("a finished workout is recorded in History", async ({ app }) => {
  await app.open({ hasFakeClock: true });
  await app.activate("Workouts", "First Steps", "Start");
  await app.waitForWorkoutStart();

  await app.skipTime(600);
  await app.activate("Home", "History");

  await app.expectFocus("First Steps");
});

test("Delete all leaves the ready-made workouts", async ({ app }) => {
  await app.open({ data: { routines: SAMPLE_ROUTINES } });
  await app.activate("Settings", "Delete all my routines", "Delete all");
  await app.press("back");

  await app.activate("Workouts");

  await app.expectFocus("First Steps");
});

test("the 7-Minute Workout's editor names what it needs", async ({ app }) => {
  await app.open();

  await app.activate("7-Minute Workout");

  await expect(app.getText("Wall, Chair")).toBeVisible();
});

test("Stretching's editor lists only the stretches that will play", async ({ app }) => {
  await app.open({ data: { presets: { stretching: { rounds: 2 } } } });

  await app.activate("Stretching");

  await expect(app.getByTestId("preset-exercises")).toHaveText("Neck stretch, Shoulder stretch");
});

test.describe("on a phone", () => {
  test.use(DEVICES.portrait);

  test("a beginner's workout starts in three taps from Home", async ({ app }) => {
    await app.open();

    await app.tap("Workouts", "First Steps", "Start");

    await expect(app.getByTestId("time-left")).toHaveText("10:00");
  });
});
