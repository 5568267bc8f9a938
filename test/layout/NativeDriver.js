import { fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DURATIONS_MS } from "../../constants/durations";
import { renderApp } from "../app/renderApp";
import { setDevice, settleLayout } from "./nativeLayout";

const WORKOUT_START_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

/** Operates the native tree in Jest, through the methods that test/states/ shares with AppDriver. */
export class NativeDriver {
  #app;
  #device;

  constructor(device) {
    this.#device = device;
    this.isTV = device.isTV;
  }

  async launch({ data, timeMs }) {
    jest.setSystemTime(timeMs);
    jest.spyOn(Platform, "isTV", "get").mockReturnValue(this.isTV);
    await setDevice(this.#device);
    this.#app = await renderApp({ data });
  }

  /** Returns the control `name` once the layout has settled, since a list mounts cells by layout. */
  async #findControl(name) {
    await settleLayout();
    const control = this.#app.getControl(name);
    if (!control) throw new Error(`No control is named "${name}" on ${this.#device.name}`);
    return control;
  }

  async focus(name) {
    await this.#findControl(name);
    await this.#app.focus(name);
  }

  async #tap(name) {
    const control = await this.#findControl(name);
    this.#app.services.pressGuard.reset();
    await this.#app.dispatch(() => fireEvent.press(control));
  }

  async activate(...names) {
    for (const name of names) {
      if (this.isTV) await this.focus(name);
      await (this.isTV ? this.press("ok") : this.#tap(name));
    }
  }

  async holdOk() {
    await this.#app.pressOk(DURATIONS_MS.longPress);
  }

  /** Jest has no focus engine, so a direction reaches the app's key handlers and moves no focus. */
  async press(...keyNames) {
    for (const keyName of keyNames) {
      if (keyName === "ok") await this.#app.pressOk();
      else if (keyName === "back") await this.#app.pressBack();
      else await this.#app.press(keyName);
    }
  }

  async skipTime(durationSec) {
    await this.#app.skipTime(durationSec * 1000);
  }

  async waitForWorkoutStart() {
    for (let waitedMs = 0; waitedMs < WORKOUT_START_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
      if (this.#app.fakeAudio.getPlayedIds("tones").includes("get-ready")) return;
      await this.#app.advance(POLL_INTERVAL_MS);
    }
    throw new Error(`The get-ready tone did not play within ${WORKOUT_START_TIMEOUT_MS} ms`);
  }

  async waitUntilSettled() {
    await settleLayout();
  }

  async setAppVisible(isVisible) {
    await this.#app.emitAppState("change", isVisible ? "active" : "background");
  }

  async setStorageFailing(isFailing) {
    this.#app.storage.isFailingWrites = isFailing;
  }

  async saveRoutine(routine) {
    await this.#app.dispatch(() => this.#app.services.userData.saveRoutine(routine));
  }
}
