import { SAMPLE_ROUTINES } from "../dev/sampleData";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

test.use({ ...DEVICES.portrait, contextOptions: { reducedMotion: "reduce" } });

test.beforeEach(async ({ app }) => {
  await app.open({ data: { routines: SAMPLE_ROUTINES }, hasFakeClock: true });
});

test("Delete in a routine's menu leaves the confirmation waiting", async ({ app }) => {
  await app.tap("More options for Quick Core Circuit");

  await app.tapRepeatedly("Delete", 2);

  await expect(app.getText("Delete routine?")).toBeVisible();
});

test("a card's menu button leaves the menu open", async ({ app }) => {
  await app.tapRepeatedly("More options for Tabata", 2);

  await expect(app.page.getByRole("dialog")).toBeVisible();
});

test("Remove in an item's menu does not also leave the block", async ({ app }) => {
  await app.tap("Quick Core Circuit", "Circuit", "More options for Side plank");

  await app.tapRepeatedly("Remove", 2);

  await expect(app.getByTestId("item-row")).toHaveCount(2);
});

test("the picker's Done does not also leave the step", async ({ app }) => {
  await app.tap("Quick Core Circuit", "Circuit", "Add exercises");

  await app.tapRepeatedly("Done", 2);

  await expect(app.getControl("Add exercises")).toBeVisible();
});

test("the picker's Done does not also start a preset", async ({ app }) => {
  await app.tap("HIIT 30/15", "Exercises");

  await app.tapRepeatedly("Done", 2);

  await expect(app.getControl("Start")).toBeVisible();
});

test("Start does not also pause", async ({ app }) => {
  await app.tap("Tabata");

  await app.tapRepeatedly("Start", 2);

  await expect(app.getControl("Pause")).toBeVisible();
});

test("three quick taps on + step three times", async ({ app }) => {
  await app.tap("Tabata");

  await app.tapRepeatedly("Increase Rounds", 3);

  await expect(app.getControl("Rounds")).toHaveAttribute("aria-valuenow", "11");
});

test.describe("on a small phone", () => {
  test.use(DEVICES.smallPortrait);

  test("the last Skip does not leave Complete", async ({ app }) => {
    await app.tap("More options for Boxing rounds", "Start");

    await app.tapRepeatedly("Skip", 7);

    await expect(app.getText("Workout complete")).toBeVisible();
  });
});
