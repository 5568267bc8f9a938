import { expect } from "@playwright/test";
import { DURATIONS_MS } from "../../constants/durations";
import { encodeSeedData } from "../../test/helpers/encodeSeedData";
import { SAMPLE_TIME_MS } from "../../test/states/data";
import { readFocus } from "./readFocus";
import { recordAudio } from "./recordAudio";

const KEYS = {
  left: "ArrowLeft",
  right: "ArrowRight",
  up: "ArrowUp",
  down: "ArrowDown",
  ok: "Enter",
  back: "Escape",
  playPause: "Space",
};

// The fake clock refuses to pause in the past, and runs on while the request travels.
const FREEZE_MARGIN_MS = 1000;

const AUDIO_WARM_UP_SEC = 0.5;

const SETTLED_READ_COUNT = 3;

/**
 * Runs in the page. Returns, after the next frame, the colours of every view and the bounds of
 * every text and control. It omits the ring's rotation and the figures, which never stop moving.
 */
async function readAppearance() {
  await new Promise(requestAnimationFrame);
  const colors = [...document.querySelectorAll("div")].map((element) => {
    const { backgroundColor, opacity } = getComputedStyle(element);
    return [backgroundColor, opacity];
  });
  const contents = [...document.querySelectorAll("[dir=auto], [data-focusable]")].map((element) => [
    element.textContent,
    element.getBoundingClientRect(),
  ]);
  return JSON.stringify([colors, contents]);
}

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}

/** Operates the preview as a user would, and reads what it shows, plays and stores. */
export class AppDriver {
  pressCount = 0;

  constructor(page, { device, fontScale }) {
    this.page = page;
    this.isTV = device === "tv";
    this.url = `/?device=${device}&fontScale=${fontScale}`;
  }

  /**
   * Opens Home. `data` maps a stored value's name to its data, or to raw text. With `hasFakeClock`,
   * `advance` can move time forward.
   */
  async open({ data = {}, hasFakeClock = false } = {}) {
    const entries = encodeSeedData(data);
    await this.page.addInitScript((storedEntries) => {
      if (localStorage.length === 0) {
        storedEntries.forEach((entry) => localStorage.setItem(...entry));
      }
    }, entries);
    await this.page.addInitScript(recordAudio);
    if (hasFakeClock) await this.page.clock.install({ time: SAMPLE_TIME_MS });
    await this.restart();
  }

  /** Opens Home with `data`, on a fake clock that starts at `timeMs`. */
  async launch({ data, timeMs }) {
    await this.page.clock.install({ time: timeMs });
    await this.open({ data });
  }

  async restart() {
    await this.page.goto(this.url);
    await this.page
      .getByText(/^(My routines|Resume\?)$/)
      .filter({ visible: true })
      .waitFor();
  }

  /** Makes the next press deliberate, as a pause of the user's would: not half of a doubled one. */
  async endDoublePressWindow() {
    await this.page.evaluate(() => window.roundcallServices.pressGuard.reset());
  }

  /** Presses remote keys in order: "left", "right", "up", "down", "ok", "back" or "playPause". */
  async press(...keyNames) {
    for (const keyName of keyNames) {
      await this.endDoublePressWindow();
      await this.pressRapidly(keyName);
    }
  }

  async pressRapidly(...keyNames) {
    for (const keyName of keyNames) {
      await this.page.keyboard.press(KEYS[keyName]);
      this.pressCount += 1;
    }
  }

  async pressTimes(keyName, count) {
    await this.press(...Array(count).fill(keyName));
  }

  /** Holds a key down until the promise of `waitForRelease()` resolves. */
  async hold(keyName, waitForRelease) {
    await this.page.keyboard.down(KEYS[keyName]);
    await waitForRelease();
    await this.page.keyboard.up(KEYS[keyName]);
  }

  /** Starts the focused card on a frozen clock, and returns just after get-ready has begun. */
  async startFrozenWorkout() {
    await this.freezeClock();
    await this.press("playPause");
    await this.getByTestId("time-left").waitFor();
    await this.advance(AUDIO_WARM_UP_SEC);
  }

  /** Holds OK for a long press, on the fake clock. */
  async holdOk() {
    await this.hold("ok", () => this.advance(DURATIONS_MS.longPress / 1000));
  }

  async openMenu() {
    await this.hold("ok", () => this.page.getByRole("dialog").waitFor());
  }

  /** Returns the control of the top screen or dialog whose accessible name starts with `name`. */
  getControl(name) {
    const controls = this.page.locator("[data-focusable]:not([aria-hidden=true] *):visible");
    return this.page.getByLabel(new RegExp(`^${escapeRegExp(name)}(,|\\.|$)`)).and(controls);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...names) {
    for (const name of names) {
      await this.endDoublePressWindow();
      await this.getControl(name).tap();
    }
  }

  /** Taps the centre of the control `name` `count` times, 200 ms apart on the fake clock. */
  async tapRepeatedly(name, count) {
    await this.getControl(name).scrollIntoViewIfNeeded();
    const { x, y, width, height } = await this.getControl(name).boundingBox();
    await this.freezeClock();
    for (let index = 0; index < count; index += 1) {
      await this.page.touchscreen.tap(x + width / 2, y + height / 2);
      await this.advance(0.2);
    }
  }

  async focus(name) {
    await this.getControl(name).first().focus();
  }

  /** Presses the named controls in order: with OK on a TV, and with a tap on a phone. */
  async activate(...names) {
    for (const name of names) {
      await this.focus(name);
      await this.endDoublePressWindow();
      await (this.isTV ? this.pressRapidly("ok") : this.getControl(name).first().tap());
    }
  }

  /** Waits until SETTLED_READ_COUNT consecutive reads find the same appearance. */
  async waitUntilSettled() {
    let previousAppearance;
    let equalReadCount = 0;
    const countEqualReads = async () => {
      const appearance = await this.page.evaluate(readAppearance);
      equalReadCount = appearance === previousAppearance ? equalReadCount + 1 : 1;
      previousAppearance = appearance;
      return equalReadCount;
    };
    await expect.poll(countEqualReads, { intervals: [20] }).toBe(SETTLED_READ_COUNT);
  }

  /** Waits until exactly one control is focused, outlined and on screen, and returns `readFocus()`. */
  async waitForValidFocus(beforeRead = () => {}) {
    let focus;
    async function readFault(page) {
      await beforeRead();
      focus = await page.evaluate(readFocus);
      return focus.fault;
    }
    await expect.poll(() => readFault(this.page), { intervals: [20] }).toBeNull();
    return focus;
  }

  async expectFocus(name) {
    await expect(this.getControl(name)).toBeFocused();
  }

  /** Moves the fake clock forward, running every timeout on the way. */
  async advance(durationSec) {
    await this.page.clock.runFor(durationSec * 1000);
  }

  /** Moves the fake clock forward in one jump, as a stall does. */
  async skipTime(durationSec) {
    await this.page.clock.fastForward(durationSec * 1000);
  }

  /** Waits for the get-ready tone, which marks the start of the workout clock. */
  async waitForWorkoutStart() {
    await expect.poll(() => this.getPlayedIds("tones")).toContain("get-ready");
  }

  /** Starts the focused card with Play/Pause. */
  async startWorkout() {
    await this.press("playPause");
    await this.waitForWorkoutStart();
  }

  /** Stops the fake clock, so that time passes only in `advance`. */
  async freezeClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + FREEZE_MARGIN_MS);
  }

  async setAppVisible(isVisible) {
    await this.page.evaluate(
      (visibilityState) => {
        Object.defineProperty(document, "visibilityState", {
          value: visibilityState,
          configurable: true,
        });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      isVisible ? "visible" : "hidden",
    );
  }

  async setStorageFailing(isFailing) {
    await this.page.evaluate((shouldFail) => {
      window.originalSetItem ??= Storage.prototype.setItem;
      Storage.prototype.setItem = shouldFail
        ? () => {
            throw new Error("setItem failed");
          }
        : window.originalSetItem;
    }, isFailing);
  }

  /** Saves `routine`, without the validation of stored data. */
  async saveRoutine(routine) {
    await this.page.evaluate(
      (draft) => window.roundcallServices.userData.saveRoutine(draft),
      routine,
    );
  }

  async getRoutines() {
    return this.page.evaluate(() => window.roundcallServices.userData.routines.getValue());
  }

  async getPlays(channel) {
    const plays = await this.page.evaluate(() => window.audioPlays);
    return plays.filter((play) => play.channel === channel && play.volume > 0);
  }

  async getSpokenExerciseIds() {
    const clipIds = await this.getPlayedIds("voice");
    return clipIds
      .filter((id) => id.startsWith("exercise-"))
      .map((id) => id.replace("exercise-", ""));
  }

  async getPlayedIds(channel) {
    return (await this.getPlays(channel)).map((play) => play.id);
  }
}
