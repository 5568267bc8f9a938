import { expect } from "@playwright/test";
import timings from "../../assets/audio/timings.json";

/** Returns the voice clips that began while the previous clip was still speaking. */
function findOverlappingClips(plays) {
  return plays.filter((play, index) => {
    const previous = plays[index - 1];
    return (
      previous &&
      play.atMs <
        Math.min(previous.pausedAtMs ?? Infinity, previous.atMs + timings.speechEndMs[previous.id])
    );
  });
}

/** Runs in the page. Returns the centre and label of a tappable control, chosen by `number`. */
function selectTapTarget(number) {
  const targets = [...document.querySelectorAll("[data-focusable]")].flatMap((control) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    const point = [x + width / 2, y + height / 2];
    const isOnTop = document.elementFromPoint(...point)?.closest("[data-focusable]") === control;
    return isOnTop ? [{ point, label: control.ariaLabel }] : [];
  });
  return targets[number % targets.length];
}

async function press(app, keyName) {
  const label = await app.page.evaluate(() => document.activeElement.ariaLabel);
  await app.press(keyName);
  return keyName === "ok" ? label : null;
}

async function tap(app, number, tapCount = 1) {
  const { point, label } = await app.page.evaluate(selectTapTarget, number);
  await app.endDoublePressWindow();
  for (let count = 0; count < tapCount; count += 1) {
    await app.page.touchscreen.tap(...point);
    await app.advance(0.2);
  }
  return label;
}

/** Each action takes the driver and a value. One that presses a control resolves to its label. */
export const RANDOM_ACTIONS = {
  press,
  tap,
  tapTwice: (app, number) => tap(app, number, 2),
  wait: (app, durationSec) => app.advance(durationSec),
  stall: (app, durationSec) => app.skipTime(durationSec),
  setStorageFailing: (app, isFailing) => app.setStorageFailing(isFailing),

  async pressTwice(app, keyName) {
    const label = await press(app, keyName);
    await app.advance(0.2);
    await app.pressRapidly(keyName);
    return label;
  },

  async hold(app, keyName) {
    const label = await app.page.evaluate(() => document.activeElement.ariaLabel);
    await app.hold(keyName, () => app.advance(1));
    return keyName === "ok" ? label : null;
  },

  async setAudioFailing({ page }, isFailing) {
    await page.unrouteAll();
    if (isFailing) await page.route(/\.(mp3|wav)/, (route) => route.fulfill({ body: "not audio" }));
  },

  async background(app, durationSec) {
    await app.setAppVisible(false);
    await app.skipTime(durationSec);
    await app.setAppVisible(true);
  },

  /** Relaunches the app: after it went to the background if `hasLeft`, else as after a crash. */
  async restart(app, hasLeft) {
    expect(findOverlappingClips(await app.getPlays("voice"))).toEqual([]);
    await app.setStorageFailing(false);
    if (hasLeft) await app.setAppVisible(false);
    await app.page.evaluate(() => window.roundcallServices.userData.synchronize());
    await app.page.clock.resume();
    await app.restart();
    await app.freezeClock();
  },
};
