import { expect } from "@playwright/test";
import { encodeEnvelope } from "../../services/storage/envelope";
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

/** A Friday, so that sample history fills most of the week. */
export const START_TIME_MS = Date.parse("2027-01-08T18:00:00Z");

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}

/** Operates the preview as a user would, and reads what it shows, plays and stores. */
export class AppDriver {
  pressCount = 0;

  constructor(page, device) {
    this.page = page;
    this.isTV = device === "tv";
    this.url = `/?device=${device}`;
  }

  /**
   * Opens Home. `data` maps a stored value's name to its data, or to raw text. With `hasFakeClock`,
   * `advance` can move time forward.
   */
  async open({ data = {}, hasFakeClock = false } = {}) {
    const entries = Object.entries(data).map(([name, value]) => [
      `roundcall.${name}`,
      typeof value === "string" ? value : encodeEnvelope(value),
    ]);
    await this.page.addInitScript((storedEntries) => {
      if (localStorage.length === 0)
        storedEntries.forEach((entry) => localStorage.setItem(...entry));
    }, entries);
    await this.page.addInitScript(recordAudio);
    if (hasFakeClock) await this.page.clock.install({ time: START_TIME_MS });
    await this.restart();
  }

  async restart() {
    await this.page.goto(this.url);
    await this.page.getByText("My routines").waitFor();
  }

  /** Presses remote keys in order: "left", "right", "up", "down", "ok", "back" or "playPause". */
  async press(...keyNames) {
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
    for (const name of names) await this.getControl(name).tap();
  }

  async expectFocus(name) {
    await expect(this.getControl(name)).toBeFocused();
  }

  async advance(durationSec) {
    await this.page.clock.runFor(durationSec * 1000);
  }

  /** Waits for the get-ready tone, which marks the start of the workout clock. */
  async waitForWorkoutStart() {
    await expect.poll(() => this.getPlayedIds("tones")).toContain("get-ready");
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

  async getPlays(channel) {
    const plays = await this.page.evaluate(() => window.audioPlays);
    return plays.filter((play) => play.channel === channel && play.volume > 0);
  }

  async getPlayedIds(channel) {
    return (await this.getPlays(channel)).map((play) => play.id);
  }
}
