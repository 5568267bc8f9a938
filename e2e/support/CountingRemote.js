import { stepValue } from "../../domain/values";

const MAX_PRESS_COUNT = 12;
const MAX_HOLD_POLL_COUNT = 200;
const POLL_SEC = 0.05;
// A user presses up to this many times, and holds the key for a value that is further away.
const MAX_SINGLE_STEP_COUNT = 2;

/** Runs in the page. */
function readFocusedControl() {
  const { ariaLabel, ariaValueNow } = document.activeElement;
  return { label: ariaLabel ?? "", value: Number(ariaValueNow) };
}

/** Presses and holds keys on a frozen clock, and counts them. A hold counts as one press. */
export class CountingRemote {
  pressCount = 0;

  constructor(app) {
    this.app = app;
  }

  async #readFocus() {
    await this.app.advance(POLL_SEC);
    return this.app.page.evaluate(readFocusedControl);
  }

  async press(...keyNames) {
    for (const keyName of keyNames) {
      await this.app.press(keyName);
      await this.app.advance(POLL_SEC);
      this.pressCount += 1;
    }
  }

  async holdOk() {
    await this.app.holdOk();
    await this.app.advance(POLL_SEC);
    this.pressCount += 1;
  }

  async #holdUntil(keyName, isReached) {
    this.pressCount += 1;
    await this.app.hold(keyName, async () => {
      for (let count = 0; count < MAX_HOLD_POLL_COUNT; count += 1) {
        if (isReached(await this.#readFocus())) return;
      }
      throw new Error(`Holding ${keyName} did not reach its target`);
    });
  }

  /** Use only for a control at the end of its row or column, where a held key stops by itself. */
  async holdUntilFocus(keyName, label) {
    await this.#holdUntil(keyName, (focus) => focus.label.startsWith(label));
  }

  async moveTo(keyName, label) {
    for (let count = 0; !(await this.#readFocus()).label.startsWith(label); count += 1) {
      if (count === MAX_PRESS_COUNT) throw new Error(`${keyName} did not reach "${label}"`);
      await this.press(keyName);
    }
  }

  async chooseFromMenu(label) {
    await this.holdOk();
    await this.moveTo("down", label);
    await this.press("ok");
  }

  /** Sets the focused value, which moves within `limits`. A hold that overshoots is corrected. */
  async setValue(targetValue, limits) {
    for (
      let { value } = await this.#readFocus();
      value !== targetValue;
      { value } = await this.#readFocus()
    ) {
      const direction = Math.sign(targetValue - value);
      const keyName = direction > 0 ? "right" : "left";
      const isReached = (otherValue) => direction * (targetValue - otherValue) <= 0;
      let nearValue = value;
      for (let count = 0; count < MAX_SINGLE_STEP_COUNT; count += 1) {
        nearValue = stepValue(nearValue, direction, limits);
      }

      if (isReached(nearValue)) await this.press(keyName);
      else await this.#holdUntil(keyName, (focus) => isReached(focus.value));
    }
  }
}
