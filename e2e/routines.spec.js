import { createRoutine, createRoutines, SAMPLE_ROUTINES } from "../dev/sampleData";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function focusFirstRoutine(app, routines = SAMPLE_ROUTINES, options = {}) {
  await app.open({ data: { routines }, ...options });
  await app.press("down", "right");
}

test.describe("the routine row", () => {
  test("a routine plays to the end with its names spoken in order", async ({ app }) => {
    const routine = createRoutine(0, {
      exerciseIds: ["jab", "cobra", "burpees"],
      workSec: 5,
      restSec: 0,
      rounds: 1,
    });
    await focusFirstRoutine(app, [routine], { hasFakeClock: true });

    await app.startFrozenWorkout();
    await app.advance(26);

    await expect(app.getText("Workout complete")).toBeVisible();
    expect(await app.getSpokenExerciseIds()).toEqual(["jab", "cobra", "burpees"]);
  });

  test("the last of 100 routines is first, and focused, after it was used", async ({ app }) => {
    await focusFirstRoutine(app, createRoutines(100));
    await app.hold("right", () =>
      expect(app.getControl("Routine 100")).toBeFocused({ timeout: 60_000 }),
    );

    await app.startWorkout();
    await app.press("back", "right", "ok");

    await app.expectFocus("Routine 100");
    await expect(app.getControl("Routine 100")).toBeInViewport();
    await app.press("left");
    await app.expectFocus("New routine");
  });

  test("focus returns to a distant routine after leaving its builder", async ({ app }) => {
    await focusFirstRoutine(app, createRoutines(100));
    for (let number = 2; number <= 30; number += 1) {
      await app.getControl(`Routine ${number}`).waitFor();
      await app.press("right");
    }

    await app.press("ok");
    await app.getText("Total time").waitFor();
    await app.press("back");

    await app.expectFocus("Routine 30");
    await expect(app.getControl("Routine 30")).toBeInViewport();
  });

  test("Duplicate focuses a copy with a suffix", async ({ app }) => {
    await focusFirstRoutine(app);

    await app.openMenu();
    await app.press("down", "down", "ok");

    await app.expectFocus("Quick Core Circuit 2");
  });

  test("with the clock set back, a new routine is still first and focused", async ({ app }) => {
    await focusFirstRoutine(app, SAMPLE_ROUTINES, { hasFakeClock: true });
    await app.page.clock.setSystemTime(Date.parse("2020-01-01T00:00:00Z"));

    await app.openMenu();
    await app.press("down", "down", "ok");

    await app.expectFocus("Quick Core Circuit 2");
    await app.press("left");
    await app.expectFocus("New routine");
  });

  test("Save as routine copies a preset and focuses it", async ({ app }) => {
    await app.open({ data: { presets: { tabata: { rounds: 10 } } } });

    await app.activate("Tabata", "Save as routine");

    await app.expectFocus("Tabata, 5:00, 1 interval");
  });

  test("Delete moves focus to the next routine", async ({ app }) => {
    await focusFirstRoutine(app);

    await app.openMenu();
    await app.press("down", "down", "down", "ok", "right", "ok");

    await app.expectFocus("Strong Legs Burner");
    await expect(app.getControl("Quick Core Circuit")).toHaveCount(0);
  });

  test("at 100 routines New routine takes focus, and says why it does not open", async ({
    app,
  }) => {
    await app.open({ data: { routines: createRoutines(100) } });

    await app.press("down", "ok");

    await app.expectFocus("New routine");
    await expect(app.getControl("New routine")).toContainText("Delete one to add another.");
  });
});
