import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { randomUUID } from "expo-crypto";
import { AppState, Vibration } from "react-native";
import { AUDIO_TASK_HOST } from "../services/backgroundExecution/taskHosts";
import { createAppActivity } from "../services/createAppActivity";
import { createServices } from "../services/createServices";
import { createFakeReporter } from "./fakeReporter";
import { FocusGuide } from "./focus/FocusGuide";
import { focusElement } from "./focus/moveFocus";
import { TVPressable } from "./focus/TVPressable";
import { createKeyboardRemote } from "./keyboardRemote";

const query = new URLSearchParams(window.location.search);

function isTVRequested() {
  const device = query.get("device");
  return device ? device === "tv" : window.innerWidth >= window.innerHeight;
}

/** Creates the app's services with browser stand-ins for the remote, focus, the reporter and vibration. */
export function createPreviewServices() {
  const isTV = isTVRequested();

  return createServices({
    isTV,
    isAppleTV: false,
    createId: randomUUID,
    getFirstWeekday: () => new Intl.Locale(navigator.language).getWeekInfo().firstDay % 7,
    getFontScale: () => Number(query.get("fontScale") ?? 1),
    appActivity: createAppActivity({ appState: AppState, hasFocusEvents: false }),
    audioModule: { createAudioPlayer, setAudioModeAsync },
    focusEngine: { Pressable: TVPressable, FocusGuide, requestFocus: focusElement },
    remoteModules: createKeyboardRemote({ isTV }),
    reporter: createFakeReporter({ hasEndpoint: query.has("reportEndpoint") }),
    storage: AsyncStorage,
    // A hidden tab keeps running its timers and sound, as iOS does.
    taskHost: AUDIO_TASK_HOST,
    vibrator: { play: Vibration.vibrate, stop: Vibration.cancel },
  });
}
