import { createRoutine, LARGEST_ROUTINE, MIXED_ROUTINE, SAMPLE_ROUTINES } from "../dev/sampleData";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

const getListedNames = (app) =>
  app.page.getByRole("slider").evaluateAll((rows) => rows.map((row) => row.ariaLabel));

async function openOverview(app, routine = SAMPLE_ROUTINES[0], options = {}) {
  await app.open({ data: { routines: [routine] }, ...options });
  await app.press("down", "right", "ok");
  await app.expectFocus("Start");
}

async function openFirstBlock(app, ...overviewArguments) {
  await openOverview(app, ...overviewArguments);
  await app.press("right", "ok");
  await app.getText("Block 1").waitFor();
}

async function openNameStep(app) {
  await app.open({ hasFakeClock: true });
  await app.activate("New routine", "Push-ups", "Done");
  await app.pressTimes("ok", 5);
}

test.describe("the overview", () => {
  test("saves changes before it starts", async ({ app }) => {
    await openFirstBlock(app);
    await app.press("right", "right", "back", "left");
    await app.expectFocus("Save and start");

    await app.press("ok");

    await expect(app.getByTestId("time-left")).toHaveText("6:30");
    expect((await app.getRoutines())[0].blocks[0].items[0].workSec).toBe(40);
  });

  test("moves a block with its menu, Down and OK", async ({ app }) => {
    await openOverview(app, MIXED_ROUTINE);
    await app.press("right");

    await app.openMenu();
    await app.press("down", "ok", "down", "ok");

    await app.expectFocus("Warm-up, block 2");
  });

  test("refuses an eleventh block with the limit tone and a reason", async ({ app }) => {
    await openOverview(app, LARGEST_ROUTINE);

    await app.activate("Add a block", "Warm-up: timer only");

    await expect(app.getText("10 blocks is the limit")).toBeVisible();
    await expect.poll(() => app.getPlayedIds("tones")).toEqual(["limit"]);
  });

  test("drops a new block that was left without exercises", async ({ app }) => {
    await openOverview(app);
    await app.activate("Add a block", "Exercises");

    await app.press("back", "back");

    await app.expectFocus("Quick Core Circuit, 6:00");
  });

  test("leaves the saved routine unchanged after Discard", async ({ app }) => {
    await openFirstBlock(app);

    await app.press("right", "back", "back", "right", "ok");

    await app.expectFocus("Quick Core Circuit, 6:00");
  });

  test("draws the largest timeline with one path per phase kind", async ({ app }) => {
    await openOverview(app, LARGEST_ROUTINE);

    await expect(app.getByTestId("timeline").locator("svg *")).toHaveCount(4);
  });
});

test.describe("a block", () => {
  test("moves an item with OK, Down and OK", async ({ app }) => {
    await openFirstBlock(app);

    await app.press("ok", "down", "down", "down", "ok");

    await app.expectFocus("Side plank");
    expect(await getListedNames(app)).toEqual(["Crunches", "Bird dog", "Side plank"]);
  });

  test("cancels a move on Back", async ({ app }) => {
    await openFirstBlock(app);

    await app.press("ok", "down", "down", "back");

    await app.expectFocus("Side plank");
    expect(await getListedNames(app)).toEqual(["Side plank", "Crunches", "Bird dog"]);
  });

  test("removes an item from its menu", async ({ app }) => {
    await openFirstBlock(app);

    await app.openMenu();
    await app.activate("Remove");

    await app.expectFocus("Crunches");
    expect(await getListedNames(app)).toEqual(["Crunches", "Bird dog"]);
  });

  test("returns an item to the shared time from its menu", async ({ app }) => {
    await openFirstBlock(app);
    await app.press("right", "right");

    await app.openMenu();
    await app.activate("Use the shared time (0:30)");

    await expect(app.getByTestId("total-time")).toHaveText("6:00");
  });

  test("says on the Work step that an own time overrides it", async ({ app }) => {
    await openFirstBlock(app);
    await app.press("right");

    await app.activate("Work");

    await expect(app.getText("One exercise has its own time or reps, and keeps it.")).toBeVisible();
  });

  test("saves nothing on Play/Pause", async ({ app }) => {
    await openFirstBlock(app);

    await app.press("right", "playPause");

    expect(await app.getRoutines()).toEqual([SAMPLE_ROUTINES[0]]);
  });

  test("goes from 0:30 to 10:00 within a hold of 4 s", async ({ app }) => {
    await openFirstBlock(app, undefined, { hasFakeClock: true });
    await app.activate("Work");
    await app.freezeClock();

    await app.hold("right", () => app.advance(4));

    await expect(app.page.getByRole("slider")).toHaveAttribute("aria-valuetext", "10:00");
  });

  test("keeps eleven items and its format when a list format is refused", async ({ app }) => {
    await openFirstBlock(app, createRoutine(0, { exerciseIds: Array(11).fill("jab") }));
    await app.activate("Format: Circuit", "AMRAP");
    await expect(app.getText("A list holds 10 exercises")).toBeVisible();

    await app.press("back");

    await app.expectFocus("Format: Circuit");
    expect(await getListedNames(app)).toHaveLength(11);
  });

  test("says that an exercise is needed", async ({ app }) => {
    await app.open();

    await app.activate("New routine", "Done", "Next");

    await expect(app.getText("Add at least one exercise first")).toBeVisible();
  });
});

test.describe("the name step", () => {
  test("shows no word while the name is the generated one", async ({ app }) => {
    await openNameStep(app);

    await app.expectFocus("No word, first word");
  });

  test("names a routine with the wheels", async ({ app }) => {
    await openNameStep(app);

    await app.press("down", "right", "up", "right", "up", "ok");

    await app.expectFocus("Quick Dumbbell Tabata");
  });

  test("keeps the name when a word is turned and turned back", async ({ app }) => {
    await openNameStep(app);

    await app.press("up", "down", "ok");

    await app.expectFocus("Routine 1");
  });

  test("restores the original name on a held OK", async ({ app }) => {
    await openNameStep(app);
    await app.press("down", "down", "right", "down");

    await app.holdOk();

    await expect(app.getText("Routine 1")).toBeVisible();
  });

  test("returns from the footer to the wheels without turning one", async ({ app }) => {
    await openNameStep(app);

    await app.press("right", "right", "right", "up");

    await app.expectFocus("No word, first word");
  });
});
