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

    test("adjusts and restores a preset", async ({ app }) => {
      await app.open();

      await app.tap("Tabata", "Increase Rounds", "Increase Rounds");
      await expect(app.getByTestId("total-time")).toHaveText("5:00");
      await app.tap("Restore original");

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

    test("pauses, skips and ends a workout", async ({ app }) => {
      await app.open();
      await app.tap("More options for Tabata", "Start");

      await app.tap("Pause", "Skip");
      await expect(app.getByTestId("countdown")).toHaveText("20");
      await app.tap("End workout", "End workout");

      await expect(app.getText("My routines")).toBeVisible();
    });

    test("builds, reorders, times and names a routine", async ({ app }) => {
      await app.open();

      await app.tap("New routine", "Push-ups", "Boxing", "Jab", "Hooks", "Done");
      await app.tap("More options for Hooks", "Move up", "More options for Push-ups", "Remove");
      await app.tap("Jab", "Increase Jab", "Close");
      await app.tap("Next", "Next", "Next", "Decrease Rounds", "Next", "Next", "Quick", "Save");

      await expect(app.getControl("Quick, 2:50, 2 exercises")).toBeVisible();
      expect((await app.getRoutines())[0].blocks[0].items).toEqual([
        { exerciseId: "hooks" },
        { exerciseId: "jab", workSec: 35 },
      ]);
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
