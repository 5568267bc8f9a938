import { act, render, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform, Settings } from "react-native";
import { App } from "../../App";
import { createDeviceServices } from "../../services/createDeviceServices";
import { encodeEnvelope } from "../../services/storage/envelope";
import { createFakeAudio } from "../helpers/createFakeAudio";
import { createMemoryStorage } from "../helpers/createMemoryStorage";

const STORED_NAMES = ["settings", "presets", "routines", "history"];
const KEY_DOWN = 0;
const KEY_UP = 1;
const SETTLE_MS = 20;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  DeviceEventEmitter.emit("onHWKeyEvent", { eventType: "longLeft", eventKeyAction: KEY_UP });
  jest.clearAllTimers();
});

async function advance(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function dispatch(sendEvent) {
  await act(async () => sendEvent());
  await advance(SETTLE_MS);
}

function emitKey(eventType, eventKeyAction) {
  return dispatch(() => DeviceEventEmitter.emit("onHWKeyEvent", { eventType, eventKeyAction }));
}

function getControl(name) {
  const matchesName = (label) => label === name || label.startsWith(`${name}, `);
  return screen
    .getAllByLabelText(/./)
    .find(({ props }) => props.onPressIn && matchesName(props.accessibilityLabel));
}

function storeData(data, storage) {
  for (const name of STORED_NAMES) {
    const key = `roundcall.${name}`;
    const text = name in data ? encodeEnvelope(data[name]) : null;
    if (Platform.OS === "ios") Settings.set({ [key]: text });
    else storage.items.set(key, text);
  }
}

/**
 * Renders the app with the production services, and returns a remote that sends the native
 * events of the Jest project's platform. Jest has no focus engine, so `focus` names the target.
 */
export async function renderApp({ data = {} } = {}) {
  const fakeAudio = createFakeAudio();
  const storage = createMemoryStorage();
  storeData(data, storage);
  AppState.addEventListener.mockClear();
  const services = createDeviceServices({
    audioModule: fakeAudio.audioModule,
    asyncStorage: storage,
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
    storage,
    advance,
    dispatch,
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

    async pressOk(holdMs = 0) {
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

    emitAppState(eventName, state) {
      const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === eventName);
      return dispatch(() => listeners.forEach(([, listener]) => listener(state)));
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
