import mitt from "mitt";
import { createRepeater } from "./createRepeater";

const KEY_ACTION_DOWN = 0;
const KEY_ACTION_UP = 1;

const TAPPED_KEYS = ["left", "right", "up", "down", "playPause", "play", "pause"];
const HELD_KEYS = { longLeft: "left", longRight: "right", longUp: "up", longDown: "down" };
const SWIPED_KEYS = { swipeLeft: "left", swipeRight: "right", swipeUp: "up", swipeDown: "down" };

/**
 * Translates react-native-tvos events into { key, gesture, isFast }, where `gesture` is "press", "repeat"
 * or "swipe". OK is absent: it arrives through Pressable.
 */
export function createRemote({ tvEventHandler, backHandler, tvEventControl, clock }) {
  const events = mitt();
  const repeater = createRepeater(clock);
  let backListenerCount = 0;

  function emitKey(key, gesture, isFast = false) {
    events.emit("key", { key, gesture, isFast });
  }

  tvEventHandler.addListener(({ eventType, eventKeyAction }) => {
    const isKeyDown = eventKeyAction === KEY_ACTION_DOWN;
    if (eventType in HELD_KEYS) {
      // A held direction sends one event when the hold is recognised and one on release.
      if (eventKeyAction === KEY_ACTION_UP) repeater.stop();
      if (isKeyDown) {
        repeater.start(({ isRepeat, isFast }) =>
          emitKey(HELD_KEYS[eventType], isRepeat ? "repeat" : "press", isFast),
        );
      }
    } else if (eventType in SWIPED_KEYS) {
      emitKey(SWIPED_KEYS[eventType], "swipe");
    } else if (eventType === "longPlayPause" && isKeyDown) {
      emitKey("playPause", "press");
    } else if (TAPPED_KEYS.includes(eventType) && !isKeyDown) {
      repeater.stop();
      emitKey(eventType, "press");
    }
  });

  return {
    stopRepeat: repeater.stop,

    /** Removing `listener` also ends a repeat, so that a held key never reaches the next control. */
    subscribeToKeys(listener) {
      events.on("key", listener);
      return () => {
        events.off("key", listener);
        repeater.stop();
      };
    },

    /** With no listener, Back on Android and Menu on tvOS leave the app. */
    subscribeToBack(listener) {
      const subscription = backHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      backListenerCount += 1;
      tvEventControl.enableTVMenuKey();
      return () => {
        subscription.remove();
        backListenerCount -= 1;
        if (backListenerCount === 0) tvEventControl.disableTVMenuKey();
      };
    },
  };
}
