import { createRoutine } from "../dev/sampleData";
import { openState } from "../test/states";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

const getFigurePaths = (app) =>
  app.page
    .locator("svg:visible path")
    .evaluateAll((paths) => paths.map((path) => path.getAttribute("d")).join());

async function startRoutine(app, options) {
  await app.open({ data: { routines: [createRoutine(0, options)] }, hasFakeClock: true });
  await app.press("down", "right");
  await app.startFrozenWorkout();
  await app.getByTestId("countdown").waitFor();
}

async function hasFigureMoved(app) {
  await app.advance(0.1);
  const pathsBefore = await getFigurePaths(app);
  await app.advance(0.4);
  return (await getFigurePaths(app)) !== pathsBefore;
}

test("the figure moves while running and freezes when paused", async ({ app }) => {
  await startRoutine(app);
  expect(await hasFigureMoved(app)).toBe(true);

  await app.press("ok");

  expect(await hasFigureMoved(app)).toBe(false);
});

test("the figure is still under reduced motion", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });

  await startRoutine(app);

  expect(await hasFigureMoved(app)).toBe(false);
});

test.describe("on a small phone with large text", () => {
  test.use(DEVICES.largeTextPortrait);

  test("Complete's figure moves only until it is scrolled off screen", async ({ app }) => {
    await openState(app, "complete");
    await app.freezeClock();
    expect(await hasFigureMoved(app)).toBe(true);

    await app.getText("Workout complete").evaluate((title) => title.scrollIntoView());

    await expect.poll(() => hasFigureMoved(app)).toBe(false);
  });
});

test("form advice shows only while the exercise is next up", async ({ app }) => {
  const advice = "Sit back, chest up, heels on the floor.";
  await startRoutine(app);
  await expect(app.getText(advice)).toBeVisible();

  await app.press("right");

  await expect(app.getText(advice)).toHaveCount(0);
});

test("Switch sides is shown and spoken at the midpoint", async ({ app }) => {
  await startRoutine(app, { exerciseIds: ["side-plank"], workSec: 10 });
  await app.press("right");
  await app.advance(4.9);
  await expect(app.getText("Switch sides")).toHaveCount(0);

  await app.advance(0.2);

  await expect(app.getText("Switch sides")).toBeVisible();
  expect((await app.getPlayedIds("voice")).at(-1)).toBe("switch-sides");
});

test("hiding the tab pauses and asks to resume", async ({ app }) => {
  await startRoutine(app);

  await app.setAppVisible(false);
  await app.setAppVisible(true);

  await expect(app.getText("Resume?")).toBeVisible();
  await app.expectFocus("Resume");
});

test("Repeat starts the workout again", async ({ app }) => {
  await startRoutine(app, { rounds: 1 });
  await app.press("right", "right");
  await app.expectFocus("Home");

  await app.press("left", "ok");

  await expect(app.getByTestId("time-left")).toHaveText("0:40");
});

test.describe("with missing sound files", () => {
  test.use({ allowsPageErrors: true });

  test("a missing clip falls back to the phase's tone", async ({ app, page }) => {
    await page.route("**/voice/**", (route) => route.fulfill({ status: 404 }));
    await app.open();

    await app.startWorkout();

    await expect
      .poll(async () => (await app.getPlayedIds("tones")).slice(0, 2))
      .toEqual(["get-ready", "get-ready"]);
  });
});
