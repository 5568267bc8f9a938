import mitt from "mitt";
import { subscribeTo } from "../utils/subscribeTo";
import { moveFocus } from "./focus/moveFocus";

const KEY_ACTION_DOWN = 0;
const KEY_ACTION_UP = 1;
const HOLD_DELAY_MS = 400;
const FOCUS_REPEAT_INTERVAL_MS = 50;

const DIRECTIONS = {
  ArrowLeft: { direction: "left", heldEventType: "longLeft" },
  ArrowRight: { direction: "right", heldEventType: "longRight" },
  ArrowUp: { direction: "up", heldEventType: "longUp" },
  ArrowDown: { direction: "down", heldEventType: "longDown" },
};

/**
 * Stands in for TVEventHandler, BackHandler and TVEventControl. It follows Android TV: focus moves
 * on key-down, a tap is reported on release, and a hold at its start and its end.
 */
export function createKeyboardRemote({ isTV }) {
  const events = mitt();
  const backListeners = [];
  /** Maps each key that is down to the function that handles its release. */
  const releaseHandlers = new Map();

  function emitKeyEvent(eventType, eventKeyAction) {
    // Android delivers no key events while no view has focus.
    if (document.activeElement === document.body) return;
    events.emit("key", { eventType, eventKeyAction });
  }

  function pressDirection({ direction, heldEventType }) {
    let isHeld = false;
    let timeoutId = setTimeout(repeat, HOLD_DELAY_MS);
    moveFocus(direction);

    function repeat() {
      if (!isHeld) emitKeyEvent(heldEventType, KEY_ACTION_DOWN);
      isHeld = true;
      moveFocus(direction);
      timeoutId = setTimeout(repeat, FOCUS_REPEAT_INTERVAL_MS);
    }

    return () => {
      clearTimeout(timeoutId);
      emitKeyEvent(isHeld ? heldEventType : direction, KEY_ACTION_UP);
    };
  }

  function pressSelect() {
    document.activeElement.dispatchEvent(new Event("tvpressin"));
    return () => document.activeElement.dispatchEvent(new Event("tvpressout"));
  }

  const backKey = { Escape: () => () => backListeners.at(-1)?.() };
  const tvKeys = { Enter: pressSelect, " ": () => () => emitKeyEvent("playPause", KEY_ACTION_UP) };
  for (const [key, direction] of Object.entries(DIRECTIONS)) {
    tvKeys[key] = () => pressDirection(direction);
  }
  const pressHandlers = isTV ? { ...tvKeys, ...backKey } : backKey;

  function releaseKey(key) {
    releaseHandlers.get(key)?.();
    releaseHandlers.delete(key);
  }

  // The capture phase keeps these keys from react-native-web's own keyboard handling.
  function listenForKeys(eventName, handleKey) {
    function handleEvent(event) {
      if (!(event.key in pressHandlers)) return;
      event.preventDefault();
      event.stopPropagation();
      handleKey(event.key);
    }
    window.addEventListener(eventName, handleEvent, { capture: true });
  }

  listenForKeys("keydown", (key) => {
    if (!releaseHandlers.has(key)) releaseHandlers.set(key, pressHandlers[key]());
  });
  listenForKeys("keyup", releaseKey);
  window.addEventListener("blur", () => Object.keys(DIRECTIONS).forEach(releaseKey));

  // A click on the background would move the browser's focus to the body; a TV never loses focus.
  window.addEventListener("mousedown", (event) => {
    if (isTV && !event.target.closest("[data-focusable]")) event.preventDefault();
  });

  return {
    tvEventHandler: {
      addListener: (listener) => ({ remove: subscribeTo(events, "key", listener) }),
    },
    tvEventControl: { enableTVMenuKey() {}, disableTVMenuKey() {} },
    backHandler: {
      addEventListener(eventName, listener) {
        backListeners.push(listener);
        return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
      },
    },
  };
}
