import { expect, test } from "./support/test";

const getReporter = (app) =>
  app.page.evaluate(() => ({ sentEvents: window.roundcallServices.reporter.sentEvents }));

async function openSettings(app, rowIndex) {
  app.url += "&reportEndpoint";
  await app.open();
  await app.press("up", "right", "right", "ok");
  await app.pressTimes("down", rowIndex);
}

for (const [rowIndex, label, channel, expectedVolume] of [
  [0, "Voice", "voice", 0.75],
  [1, "Effects", "tones", 0.75],
  [2, "Background", "background", 0.35],
]) {
  test(`${label} plays a sample at the new volume`, async ({ app }) => {
    await openSettings(app, rowIndex);

    await app.press("left");

    await expect
      .poll(async () => (await app.getPlays(channel)).map((play) => play.volume))
      .toEqual([expectedVolume]);
  });
}

test("Tones plays a sample of each set that is chosen", async ({ app }) => {
  await openSettings(app, 4);

  await app.press("right");
  await expect.poll(() => app.getPlayedIds("tones")).toEqual(["bell-work"]);
  await app.press("right");

  await expect.poll(() => app.getPlayedIds("tones")).toEqual(["bell-work", "beeps-work"]);
});

test("a shorter get-ready changes the totals, also after a restart", async ({ app }) => {
  await openSettings(app, 5);

  await app.press("left");
  await app.restart();

  await expect(app.getControl("Tabata, 3:55")).toBeVisible();
});

test("nothing is reported by default", async ({ app }) => {
  await openSettings(app, 0);
  await app.restart();

  await app.startWorkout();
  await app.press("back", "right", "ok");

  await app.expectFocus("Tabata");
  expect(await getReporter(app)).toEqual({ sentEvents: [] });
});

test("with reporting on, only timings are reported", async ({ app }) => {
  await openSettings(app, 7);
  await app.press("right");
  await app.restart();

  await app.startWorkout();
  await app.press("back", "right", "ok");

  await expect
    .poll(() => getReporter(app))
    .toEqual({
      sentEvents: [
        { type: "startup", durationMs: expect.any(Number) },
        { type: "workoutTiming", maxLatenessMs: expect.any(Number) },
      ],
    });
});
