import { createRoutine } from "../dev/sampleData";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function openPicker(app) {
  await app.open({ hasFakeClock: true });
  await app.press("down", "ok");
  await app.expectFocus("Push-ups");
}

test("refuses a 21st exercise with the limit tone and a reason", async ({ app }) => {
  await app.open({
    data: { routines: [createRoutine(0, { exerciseIds: Array(20).fill("jab") })] },
  });

  await app.activate("Routine 1", "Circuit", "Add exercises", "Push-ups");

  await expect(app.getText("20 exercises is the limit")).toBeVisible();
  await expect.poll(() => app.getPlayedIds("tones")).toEqual(["limit"]);
});

test("adds an exercise again on a held OK", async ({ app }) => {
  await openPicker(app);
  await app.press("ok", "right", "ok", "left");

  await app.holdOk();

  await app.expectFocus("Push-ups, number 1, 3");
});

test("keeps focus while Down is held to the last row", async ({ app }) => {
  await openPicker(app);

  await app.hold("down", () => app.expectFocus("Rest"));

  await expect(app.getControl("Rest")).toBeInViewport({ ratio: 1 });
});

test("filters by category as a tab takes focus", async ({ app }) => {
  await openPicker(app);

  await app.press("up", ...Array(6).fill("right"), "down");

  await app.expectFocus("Boxer bounce");
  await expect(app.page.getByRole("checkbox")).toHaveCount(8);
});

test("reopens on its last tab, to which Up returns", async ({ app }) => {
  await openPicker(app);
  await app.activate("Boxing", "Jab", "Done", "Add exercises");
  await app.expectFocus("Boxer bounce");

  await app.press("up");

  await app.expectFocus("Boxing");
});

test("reaches the shorter last row from a tile with none below it", async ({ app }) => {
  await openPicker(app);
  await app.activate("Boxing");
  await app.focus("Slips");

  await app.press("down");

  await app.expectFocus("Front kicks");
});

test("changes HIIT's exercises, which counts as modified", async ({ app }) => {
  await app.open();
  await app.activate("HIIT 30/15", "Exercises");
  await app.expectFocus("Push-ups");

  await app.press("right", "ok", "back");

  await app.expectFocus("Exercises, Squats, Push-ups, Knee push-ups");
  await expect(app.getByTestId("total-time")).toHaveText("17:55");
  await expect(app.getText("Modified")).toBeVisible();
});
