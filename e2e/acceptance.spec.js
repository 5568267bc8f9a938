import path from "node:path";
import { SAMPLE_ROUTINES } from "../dev/sampleData";
import { expect, test } from "./support/test";

// With reduced motion, the fake clock does not simulate every animation frame of a long workout.
test.use({ contextOptions: { reducedMotion: "reduce" } });

async function addTwoTabataRounds(app) {
  await app.press("ok", "down", "down", "down", "right", "right");
}

test("1. Tabata's card has focus and shows 4:00", async ({ app }) => {
  await app.open();

  await app.expectFocus("Tabata");
  await expect(app.getControl("Tabata")).toContainText("4:00");
});

test("2. the total follows each press on Rounds", async ({ app }) => {
  await app.open();

  await app.press("ok", "down", "down", "down", "right");
  await expect(app.getByTestId("total-time")).toHaveText("4:30");
  await app.press("right");

  await expect(app.getByTestId("total-time")).toHaveText("5:00");
  await expect(app.getControl("Rounds")).toContainText("10");
});

test("3. adjusted values and the modified dot survive a restart", async ({ app }) => {
  await app.open();
  await addTwoTabataRounds(app);
  await app.press("back");

  await app.restart();

  await expect(app.getControl("Tabata").getByTestId("modified-dot")).toBeVisible();
  await app.press("ok");
  await expect(app.getControl("Rounds")).toContainText("10");
});

test("4. holding OK restores the original values", async ({ app }) => {
  await app.open();
  await addTwoTabataRounds(app);

  await app.hold("ok", () => app.getText("Restored").waitFor());

  await expect(app.getControl("Work")).toContainText("0:20");
  await expect(app.getControl("Rest")).toContainText("0:10");
  await expect(app.getControl("Rounds")).toContainText("8");
  await expect(app.getByTestId("modified-dot")).toHaveCount(0);
});

test("5. work stays at 5 s and the limit tone plays", async ({ app }) => {
  await app.open();
  await app.press("ok", "down", "left", "left", "left");
  expect(await app.getPlayedIds("tones")).toEqual([]);

  await app.press("left");

  await expect(app.getControl("Work")).toContainText("0:05");
  expect(await app.getPlayedIds("tones")).toEqual(["limit"]);
});

test("6. a routine of three exercises is saved in 16 presses with no text input", async ({
  app,
  page,
}) => {
  await app.open();

  await app.pressRapidly("down", "ok");
  await app.expectFocus("Push-ups");
  await app.pressRapidly("ok", "right", "ok", "right", "ok", "up", "up", "ok");
  await app.pressRapidly("ok", "ok", "ok", "ok", "ok");
  await expect(page.locator("input, textarea")).toHaveCount(0);
  await app.pressRapidly("ok");

  await app.expectFocus("Routine 1, 6:00, 3 exercises");
  expect(app.pressCount).toBe(16);
  await app.press("left");
  await app.expectFocus("New routine");
});

test("7. Boxing rounds goes from get-ready to 3:00 of work, called and counted down", async ({
  app,
}) => {
  await app.open({ hasFakeClock: true, data: { settings: { encouragement: false } } });
  await app.pressTimes("right", 3);
  await app.startFrozenWorkout();
  await expect(app.getByTestId("phase-name")).toHaveText("Get ready");

  await app.advance(10);
  await expect(app.getByTestId("countdown")).toHaveText("3:00");
  await expect(app.getByTestId("round-count")).toHaveText("1/3");

  await app.advance(177);
  await expect(app.getByTestId("phase-background")).toHaveCSS(
    "background-color",
    "rgb(35, 122, 54)",
  );
  await expect(app.getByTestId("countdown")).toHaveText("0:03");
  expect(await app.getPlayedIds("voice")).toEqual([
    "get-ready",
    "count-3",
    "count-2",
    "count-1",
    "round-1",
    "count-3",
  ]);
});

test("8. pausing loses no time, and Complete counts the skip", async ({ app }) => {
  await app.open({ hasFakeClock: true });
  await app.startFrozenWorkout();
  await app.advance(3);

  await app.press("playPause");
  await app.advance(30);
  await expect(app.getByTestId("countdown")).toHaveText("7");
  await app.press("playPause");
  await app.advance(1);
  await expect(app.getByTestId("countdown")).toHaveText("6");

  await app.press("right");
  await expect(app.getByTestId("phase-name")).toHaveText("Work");
  await app.advance(231);
  await expect(app.page.getByLabel("Phases skipped 1")).toBeVisible();
  await expect(app.page.getByLabel("Time 3:54")).toBeVisible();
});

test("9. offline, the 7-Minute Workout announces its 12 exercises in order and completes", async ({
  app,
  context,
}) => {
  await app.open({ hasFakeClock: true });
  // A device reads its sounds from the installed package; the preview's are served from disk.
  await context.route("**/assets/**", (route) =>
    route.fulfill({
      path: path.join("dev/dist", decodeURIComponent(new URL(route.request().url()).pathname)),
    }),
  );
  await context.setOffline(true);
  await app.pressTimes("right", 5);

  await app.startFrozenWorkout();
  await app.advance(483);

  await expect(app.getText("Workout complete")).toBeVisible();
  expect(await app.getSpokenExerciseIds()).toEqual([
    "jumping-jacks",
    "wall-sit",
    "push-ups",
    "crunches",
    "step-ups",
    "squats",
    "triceps-dips",
    "plank",
    "high-knees",
    "lunges",
    "push-up-and-rotation",
    "side-plank",
  ]);
  expect((await app.getPlayedIds("voice")).at(-1)).toBe("finish");
});

test("10. the background drops to 30% under the voice and returns", async ({ app, page }) => {
  const getBackgroundVolume = () => page.evaluate(() => window.audioElements.background.volume);
  await app.open({ hasFakeClock: true, data: { settings: { bgTrack: "gym" } } });
  await app.startFrozenWorkout();

  await app.advance(6);
  expect(await getBackgroundVolume()).toBeCloseTo(0.4);
  await app.advance(1.2);
  expect(await getBackgroundVolume()).toBeCloseTo(0.12);
  await app.advance(8);
  expect(await getBackgroundVolume()).toBeCloseTo(0.4);
});

test("11. with the voice at 0, each phase kind still has its own tone", async ({ app }) => {
  const presets = { tabata: { workSec: 5, restSec: 5, rounds: 2, recoverySec: 15 } };
  await app.open({ hasFakeClock: true, data: { presets, settings: { voiceVol: 0 } } });

  await app.startFrozenWorkout();
  await app.advance(41);

  const toneIds = await app.getPlayedIds("tones");
  expect(toneIds.filter((toneId) => toneId !== "beep")).toEqual([
    "get-ready",
    "work",
    "rest",
    "recovery",
    "work",
    "complete",
  ]);
  expect(await app.getPlayedIds("voice")).toEqual([]);
});

test("12. deleting all routines leaves New routine and the presets", async ({ app }) => {
  await app.open({
    data: { routines: SAMPLE_ROUTINES, presets: { tabata: { rounds: 10 } } },
  });
  await app.press("up", "right", "right", "ok");
  await app.pressTimes("down", 8);

  await app.press("ok", "right", "ok", "back");

  await expect(app.getText("Build your own workout")).toBeVisible();
  await expect(app.getControl("Quick Core Circuit")).toHaveCount(0);
  await expect(app.getControl("Tabata, 5:00, Modified")).toBeVisible();
});
