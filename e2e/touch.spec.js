import { SAMPLE_ROUTINES } from "../dev/sampleData";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

/** Drags from the centre of `locator` by the given pixel offsets. */
async function dragBy(locator, xOffset, yOffset) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + xOffset, y + height / 2 + yOffset, { steps: 10 });
  await mouse.up();
}

test.describe("at 360x640", () => {
  test.use(DEVICES.smallPortrait);

  for (const presetName of ["Tabata", "7-Minute Workout"]) {
    test(`no value of ${presetName} moves its own + button`, async ({ app }) => {
      await app.open();
      await app.tap(presetName);

      for (const field of ["Recovery", "Rounds", "Rest", "Work"]) {
        const button = app.getControl(`Increase ${field}`);
        await button.scrollIntoViewIfNeeded();
        const expectedBox = await button.boundingBox();
        await app.tap(...Array(13).fill(`Increase ${field}`));

        expect(await button.boundingBox()).toEqual(expectedBox);
      }
    });
  }
});

for (const orientation of ["portrait", "landscape"]) {
  test.describe(orientation, () => {
    test.use(DEVICES[orientation]);

    test("adjusts a preset", async ({ app }) => {
      await app.open();

      await app.tap("Tabata", "Increase Rounds", "Increase Rounds");

      await expect(app.getByTestId("total-time")).toHaveText("5:00");
    });

    test("restores a preset", async ({ app }) => {
      await app.open({ data: { presets: { tabata: { rounds: 10 } } } });

      await app.tap("Tabata", "Restore original");

      await expect(app.getByTestId("total-time")).toHaveText("4:00");
    });

    test("undoes Restore original", async ({ app }) => {
      await app.open({ data: { presets: { tabata: { rounds: 10 } } } });

      await app.tap("Tabata", "Restore original", "Undo");

      await expect(app.getByTestId("total-time")).toHaveText("5:00");
    });

    test("swiping up over a volume slider leaves its value", async ({ app }) => {
      await app.open();
      await app.tap("Settings");

      await dragBy(app.getByTestId("voiceVol-slider"), 4, -60);

      await expect(app.getControl("Voice")).toHaveAttribute("aria-valuenow", "80");
    });

    test("holding + repeats up to the limit", async ({ app, page }) => {
      await app.open();
      await app.tap("Tabata");

      await app.getControl("Increase Rounds").hover();
      await page.mouse.down();

      await expect(app.getControl("Rounds")).toHaveAttribute("aria-valuenow", "50");
    });

    test.describe("in a workout", () => {
      test.beforeEach(async ({ app }) => {
        await app.open();
        await app.tap("More options for Tabata", "Start");
      });

      test("pauses", async ({ app }) => {
        await app.tap("Pause");

        await expect(app.getText("Paused")).toBeVisible();
      });

      test("skips a phase", async ({ app }) => {
        await app.tap("Pause", "Skip");

        await expect(app.getByTestId("countdown")).toHaveText("20");
      });

      test("ends it", async ({ app }) => {
        await app.tap("End workout", "End workout");

        await expect(app.getText("My routines")).toBeVisible();
      });
    });

    test.describe("in a new routine", () => {
      async function saveRoutine(app) {
        await app.tap("Next", "Next", "Next", "Next", "Next", "Save");
        return (await app.getRoutines())[0];
      }

      test.beforeEach(async ({ app }) => {
        await app.open();
        await app.tap("New routine", "Push-ups", "Boxing", "Jab", "Done");
      });

      test("moves an exercise up", async ({ app }) => {
        await app.tap("More options for Jab", "Move up");

        const { blocks } = await saveRoutine(app);
        expect(blocks[0].items).toEqual([{ exerciseId: "jab" }, { exerciseId: "push-ups" }]);
      });

      test("removes an exercise", async ({ app }) => {
        await app.tap("More options for Push-ups", "Remove");

        const { blocks } = await saveRoutine(app);
        expect(blocks[0].items).toEqual([{ exerciseId: "jab" }]);
      });

      test("overrides an exercise's work time", async ({ app }) => {
        await app.tap("Jab", "Increase Jab", "Close");

        const { blocks } = await saveRoutine(app);
        expect(blocks[0].items[1]).toEqual({ exerciseId: "jab", workSec: 35 });
      });

      test("sets the rounds", async ({ app }) => {
        await app.tap("Next", "Next", "Next", "Decrease Rounds", "Next", "Next", "Save");

        await expect(app.getControl("Routine 1, 2:40, 2 exercises")).toBeVisible();
      });

      test("sets the name", async ({ app }) => {
        await app.tap("Next", "Next", "Next", "Next", "Next", "Quick", "Save");

        await expect(app.getControl("Quick")).toHaveAccessibleName(/^Quick, .*2 exercises$/);
      });
    });

    test("drags a word wheel", async ({ app }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });
      await app.tap("Quick Core Circuit", "Name");

      await dragBy(app.getControl("No word, second word"), 0, -110);

      await expect(app.page.getByRole("heading", { name: "Full Body" })).toBeVisible();
    });

    test("deletes a routine from its menu", async ({ app }) => {
      await app.open({ data: { routines: SAMPLE_ROUTINES } });

      await app.tap("More options for Quick Core Circuit", "Delete", "Delete");

      await expect(app.getControl("Quick Core Circuit")).toHaveCount(0);
    });

    test("drags a volume slider", async ({ app }) => {
      await app.open();
      await app.tap("Settings");

      await dragBy(app.getByTestId("voiceVol-slider"), -180, 0);

      await expect(app.getControl("Voice")).toHaveAttribute("aria-valuenow", "0");
    });

    test("picks a background sound", async ({ app }) => {
      await app.open();

      await app.tap("Settings", "Beat");

      await expect.poll(() => app.getPlayedIds("background")).toEqual(["beat"]);
    });
  });
}
