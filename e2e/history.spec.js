import { createHistory } from "../dev/sampleData";
import { SAMPLE_TIME_MS } from "../test/states/data";
import { expect, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function endTabataAfter(app, elapsedSec) {
  await app.open({ hasFakeClock: true });
  await app.startFrozenWorkout();
  await app.advance(elapsedSec);
  await app.press("back", "right", "ok");
  await app.page.clock.resume();
  await app.expectFocus("Tabata");
  await app.activate("History");
}

test("Complete counts the workout into the week", async ({ app }) => {
  await app.open({ hasFakeClock: true, data: { history: createHistory(12, SAMPLE_TIME_MS) } });
  await app.startWorkout();

  await app.page.clock.fastForward(240_000);

  await expect(app.getText("8 workouts this week")).toBeVisible();
});

test("a workout ended after a minute is recorded", async ({ app }) => {
  await endTabataAfter(app, 65);

  await expect(app.page.getByRole("listitem")).toHaveAccessibleName(
    /^Tabata, Fri, Jan 8, 6:00\sPM, 1:05, 2\/8 rounds, Ended early$/,
  );
});

test("a workout whose every phase was skipped is not recorded", async ({ app }) => {
  await app.open();
  await app.startWorkout();

  await app.pressTimes("right", 16);

  await expect(app.getText("0 workouts this week")).toBeVisible();
});

test("the list follows a change of the time zone", async ({ app, page }) => {
  await app.open({ hasFakeClock: true, data: { history: createHistory(1, SAMPLE_TIME_MS) } });
  await app.activate("History");
  const cdpSession = await page.context().newCDPSession(page);

  await cdpSession.send("Emulation.setTimezoneOverride", { timezoneId: "Asia/Tokyo" });
  await app.advance(30);

  await expect(page.getByRole("listitem")).toContainText("Sat, Jan 9");
});

test("a workout ended before a minute or a done round is not recorded", async ({ app }) => {
  await endTabataAfter(app, 25);

  await expect(app.getText("No workouts yet")).toBeVisible();
});

test("clearing asks first, then shows the empty state", async ({ app }) => {
  await app.open({ data: { history: createHistory(3, SAMPLE_TIME_MS) } });
  await app.activate("History");
  await app.expectFocus("Tabata");

  await app.press("up", "ok");
  await app.expectFocus("Cancel");
  await app.press("right", "ok");

  await app.expectFocus("Choose a workout");
});
