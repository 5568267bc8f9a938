import { createRoutine, createRoutines, LARGEST_ROUTINE, SAMPLE_ROUTINES } from "../dev/sampleData";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

const getListedNames = (app) =>
  app.page.getByRole("slider").evaluateAll((rows) => rows.map((row) => row.ariaLabel));

async function focusFirstRoutine(app, routines = SAMPLE_ROUTINES, options = {}) {
  await app.open({ data: { routines }, ...options });
  await app.press("down", "right");
}

async function editFirstRoutine(app) {
  await focusFirstRoutine(app);
  await app.press("ok");
  await app.expectFocus("Side plank");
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
    await app.getText("Edit routine").waitFor();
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

test.describe("the picker", () => {
  test("refuses a 21st exercise with the limit tone and a reason", async ({ app }) => {
    await focusFirstRoutine(app, [LARGEST_ROUTINE]);
    await app.press("ok", "up", "ok");
    await app.expectFocus("Push-ups");

    await app.press("ok");

    await expect(app.getText("20 exercises is the limit")).toBeVisible();
    expect(await app.getPlayedIds("tones")).toEqual(["limit"]);
  });

  test("keeps focus while Down is held to the last row", async ({ app }) => {
    await app.open();
    await app.press("down", "ok");
    await app.expectFocus("Push-ups");

    await app.hold("down", () => app.expectFocus("Cross"));

    await expect(app.getControl("Cross")).toBeInViewport({ ratio: 1 });
  });

  test("filters by category", async ({ app }) => {
    await app.open();
    await app.press("down", "ok", "up");

    await app.pressTimes("right", 6);
    await app.press("ok", "down");

    await app.expectFocus("Boxer bounce");
    await expect(app.page.getByRole("checkbox")).toHaveCount(8);
  });

  test("changes HIIT's exercises, which counts as modified", async ({ app }) => {
    await app.open();
    await app.press("right", "ok");
    await app.pressTimes("down", 5);
    await app.press("ok");
    await app.expectFocus("Push-ups");

    await app.press("right", "ok", "back");

    await app.expectFocus("Exercises, Squats, Push-ups, Knee push-ups");
    await expect(app.getByTestId("total-time")).toHaveText("17:55");
    await expect(app.getText("Modified")).toBeVisible();
  });
});

test.describe("the builder", () => {
  test("moves an exercise with OK, Down and OK", async ({ app }) => {
    await editFirstRoutine(app);

    await app.press("ok", "down", "down", "down", "ok");

    await app.expectFocus("Side plank");
    expect(await getListedNames(app)).toEqual(["Crunches", "Bird dog", "Side plank"]);
  });

  test("removes an exercise from its menu", async ({ app }) => {
    await editFirstRoutine(app);

    await app.openMenu();
    await app.press("down", "ok");

    await app.expectFocus("Crunches");
    expect(await getListedNames(app)).toEqual(["Crunches", "Bird dog"]);
  });

  test("an exercise's own time reaches the total and the Player", async ({ app }) => {
    await editFirstRoutine(app);

    await app.press("right", "right");
    await expect(app.getByTestId("total-time")).toHaveText("6:30");
    await app.startWorkout();
    await app.press("playPause", "right");

    await expect(app.getByTestId("countdown")).toHaveText("40");
  });

  test("the menu returns an exercise to the shared time", async ({ app }) => {
    await editFirstRoutine(app);
    await app.press("right", "right");

    await app.openMenu();
    await app.press("down", "ok");

    await expect(app.getByTestId("total-time")).toHaveText("6:00");
  });

  test("names a routine with the word wheels", async ({ app }) => {
    await app.open();
    await app.press("down", "ok");
    await app.expectFocus("Push-ups");
    await app.press("ok", "back");
    await app.pressTimes("ok", 5);

    await app.press("down", "right", "up", "right", "down", "ok");

    await app.expectFocus("Steady Cardio Flow");
  });

  test("Up from Save returns to the wheels without turning one", async ({ app }) => {
    await editFirstRoutine(app);
    await app.press("up", "up", "right", "right", "right", "right", "right", "ok");

    await app.press("right", "right", "right", "up");

    await app.expectFocus("Quick, first word");
  });

  test("says that an exercise is needed", async ({ app }) => {
    await app.open();
    await app.press("down", "ok", "up", "up", "ok");

    await app.press("down", "right", "ok");

    await expect(app.getText("Add at least one exercise first")).toBeVisible();
  });

  test("Discard leaves the saved routine unchanged", async ({ app }) => {
    await editFirstRoutine(app);

    await app.press("right", "back", "right", "ok");

    await app.expectFocus("Quick Core Circuit, 6:00");
  });

  test("draws the largest timeline with one path per phase kind", async ({ app }) => {
    await focusFirstRoutine(app, [LARGEST_ROUTINE]);

    await app.press("ok");

    await expect(app.getByTestId("total-time")).toHaveText("15485:10");
    await expect(app.getByTestId("timeline").locator("svg *")).toHaveCount(4);
  });
});
