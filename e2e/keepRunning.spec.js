import { startWorkout } from "../test/states/steps";
import { DEVICES } from "./support/devices";
import { expect, test } from "./support/test";

test.use(DEVICES.portrait);

test("a hidden tab keeps the workout running with the setting on", async ({ app }) => {
  await app.open({ data: { settings: { keepRunning: true } }, hasFakeClock: true });
  await startWorkout(app, "Tabata");
  await app.freezeClock();

  await app.setAppVisible(false);
  await app.advance(32);
  const toneIds = await app.getPlayedIds("tones");
  await app.setAppVisible(true);

  expect(toneIds).toEqual(["get-ready", "work", "rest"]);
  await expect(app.getByTestId("phase-name")).toHaveText("Rest");
});
