import { act, render, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform, Settings } from "react-native";
import { App } from "../../App";
import { getTotalSec } from "../../domain/phases";
import { systemClock } from "../../services/clock";
import { createDeviceServices } from "../../services/createDeviceServices";
import { createFakeAudio } from "../helpers/createFakeAudio";
import { createFakePhone } from "../helpers/createFakePhone";
import { createMemoryStorage } from "../helpers/createMemoryStorage";
import { encodeSeedData } from "../helpers/encodeSeedData";

const STORED_NAMES = ["settings", "presets", "routines", "history", "checkpoints"];
const KEY_DOWN = 0;
const KEY_UP = 1;
const SETTLE_MS = 20;
const TICK_MS = 1000;

let clockOffsetMs = 0;
systemClock.now = () => performance.now() + clockOffsetMs;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  DeviceEventEmitter.emit("onHWKeyEvent", { eventType: "longLeft", eventKeyAction: KEY_UP });
  jest.clearAllTimers();
});

async function advance(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves time on in one jump, as a stall does, and then lets the session's next tick run. */
async function skipTime(durationMs) {
  const jumpMs = Math.max(0, durationMs - TICK_MS);
  clockOffsetMs += jumpMs;
  jest.setSystemTime(Date.now() + jumpMs);
  await advance(durationMs - jumpMs);
}

async function dispatch(sendEvent) {
  await act(async () => sendEvent());
  await advance(SETTLE_MS);
}

function emitKey(eventType, eventKeyAction) {
  return dispatch(() => DeviceEventEmitter.emit("onHWKeyEvent", { eventType, eventKeyAction }));
}

function emitAppState(eventName, state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === eventName);
  return dispatch(() => listeners.forEach(([, listener]) => listener(state)));
}

function getControl(name) {
  const matchesName = (label) => label === name || label.startsWith(`${name}, `);
  return screen
    .getAllByLabelText(/./)
    .find(({ props }) => props.onPressIn && matchesName(props.accessibilityLabel));
}

function createStorage(data) {
  const entries = encodeSeedData(data);
  if (Platform.OS === "ios") {
    Settings.set(Object.fromEntries(STORED_NAMES.map((name) => [`roundcall.${name}`, null])));
    Settings.set(Object.fromEntries(entries));
  }
  return createMemoryStorage(entries);
}

/**
 * Renders the app with the production services, and returns a remote that sends the native
 * events of the Jest project's platform. Jest has no focus engine, so `focus` names the target.
 */
export async function renderApp({ data = {}, storage = createStorage(data) } = {}) {
  const fakeAudio = createFakeAudio();
  const phone = createFakePhone({ fakeAudio, emitAppState });

  AppState.addEventListener.mockClear();
  const services = createDeviceServices({
    audioModule: fakeAudio.audioModule,
    asyncStorage: storage,
    ...phone.nativeModules,
  });

  let focusedView;
  function setNativeFocus(view) {
    focusedView = view;
    view.props.onFocus({});
  }
  services.focusEngine.requestFocus = setNativeFocus;

  render(<App services={services} />);
  await advance(SETTLE_MS);
  await advance(SETTLE_MS);

  const app = {
    services,
    fakeAudio,
    phone,
    storage,
    advance,
    skipTime,
    dispatch,
    emitAppState,
    getControl,
    getFocusedLabel: () => focusedView.props.accessibilityLabel,
    getText: (testId) => screen.getByTestId(testId).props.children,
    focus: (name) => dispatch(() => setNativeFocus(getControl(name))),
    press: (eventType) => emitKey(eventType, KEY_UP),
    swipe: (eventType) => emitKey(eventType, undefined),
    startHold: (eventType) => emitKey(eventType, KEY_DOWN),
    endHold: (eventType) => emitKey(eventType, KEY_UP),
    pressOkIn: () => dispatch(() => focusedView.props.onPressIn({})),
    pressOkOut: () => dispatch(() => focusedView.props.onPressOut({})),

    /** Keeps the app in the background for `durationMs`, and then returns to it. */
    async leaveAndReturn(durationMs) {
      await phone.leaveApp();
      await advance(durationMs);
      await phone.returnToApp();
    },

    /** Closes the app without notice, as the system does, and launches it on the same storage. */
    restart(delayMs = 0) {
      const launchAtMs = Date.now() + delayMs;
      screen.unmount();
      jest.clearAllTimers();
      jest.setSystemTime(launchAtMs);
      return renderApp({ storage });
    },

    /** Presses OK deliberately: not as the second half of a doubled press. */
    async pressOk(holdMs = 0) {
      services.pressGuard.reset();
      await app.pressOkIn();
      await advance(holdMs);
      await app.pressOkOut();
    },

    async select(...names) {
      for (const name of names) {
        await app.focus(name);
        await app.pressOk();
      }
    },

    pressBack: () =>
      Platform.OS === "ios"
        ? emitKey("menu", KEY_UP)
        : dispatch(() => DeviceEventEmitter.emit("hardwareBackPress")),

    /** Lets every timed phase run out, and presses Done after the estimated time of any other. */
    async runToComplete() {
      const { session } = services.workoutRunner.getWorkout();
      while (!session.isOver()) {
        const { phaseIndex, startMs, lapsMs } = session.getSnapshot();
        const phase = session.phases[phaseIndex];
        const nextPhase = session.phases.find(
          (other) => other.index >= phaseIndex && other.isUntimed,
        );
        const lapSec = ((lapsMs.length + 1) * phase.durationSec) / (phase.lapTarget ?? 1);
        const untilSec = phase.isUntimed
          ? lapSec
          : (nextPhase?.startSec ?? getTotalSec(session.phases)) - phase.startSec;
        await skipTime(Math.max(0, startMs + untilSec * 1000 - systemClock.now()));
        if (phase.isUntimed) await app.pressOk();
        else if (session.getSnapshot().phaseIndex === phaseIndex) await advance(TICK_MS);
      }
    },

    /** Starts the workout of the card `name`, and returns once the audio is warm and the clock runs. */
    async startWorkout(name) {
      await app.focus(name);
      await app.press("playPause");

      await advance(500);
    },
  };
  return app;
}
