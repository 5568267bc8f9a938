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

  await expect(app.getText("9 workouts this week")).toBeVisible();
});

test("a workout ended after a minute is recorded", async ({ app }) => {
  await endTabataAfter(app, 65);

  await expect(app.getByTestId("history-entry")).toHaveAccessibleName(
    /^Tabata, Today, 6:00\sPM, 1:05, 2\/8 rounds, Ended early$/,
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

  await expect(app.getByTestId("history-entry")).toContainText("Today, 2:00");
});

test("a workout ended before a minute or a done round is not recorded", async ({ app }) => {
  await endTabataAfter(app, 25);

  await expect(app.getText("No workouts yet")).toBeVisible();
});

test.describe("clearing", () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ data: { history: createHistory(3, SAMPLE_TIME_MS) } });
    await app.activate("History");
    await app.expectFocus("Tabata");
    await app.press("up", "ok");
  });

  test("asks first, with focus on Cancel", async ({ app }) => {
    await app.expectFocus("Cancel");
  });

  test("shows the empty state after the confirmation", async ({ app }) => {
    await app.expectFocus("Cancel");

    await app.press("right", "ok");

    await app.expectFocus("Choose a workout");
  });
});

test.describe("an entry", () => {
  async function openEntry(app, fields) {
    const history = createHistory(2, SAMPLE_TIME_MS).map((entry, index) =>
      index === 0 ? { ...entry, ...fields } : entry,
    );
    await app.open({ hasFakeClock: true, data: { history } });
    await app.activate("History");
    await app.expectFocus(history[0].name);
    await app.press("ok");
  }

  test("without a source id, as version 1 stored it, can be done again", async ({ app }) => {
    await openEntry(app);

    await app.press("ok");

    await expect(app.getByTestId("time-left")).toHaveText("4:00");
  });

  test("of a deleted routine offers only Delete", async ({ app }) => {
    await openEntry(app, { name: "Routine 1", sourceId: "deleted" });

    await expect(app.page.getByRole("dialog").getByRole("button")).toHaveText([/Delete/]);
  });

  test("is deleted after a confirmation, and the next takes focus", async ({ app }) => {
    await openEntry(app);

    await app.press("down", "ok", "right", "ok");

    await app.expectFocus("Strong Legs Burner");
    await expect(app.getByTestId("history-entry")).toHaveCount(1);
  });
});

test("on a Monday, last week's workouts show under their totals", async ({ app }) => {
  await app.launch({
    data: { history: createHistory(3, SAMPLE_TIME_MS) },
    timeMs: Date.parse("2027-01-11T09:00:00Z"),
  });

  await app.activate("History");

  await expect(app.getText("Last week · 3 workouts · 25 minutes")).toBeVisible();
});
