import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { createAudio } from "../services/audio/createAudio";
import { systemClock } from "../services/clock";
import { createAppActivity } from "../services/createAppActivity";
import { createRemote } from "../services/createRemote";
import { createUserData } from "../services/storage/createUserData";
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

/** Creates the app's services with browser stand-ins for the remote, focus and the reporter. */
export function createPreviewServices() {
  const isTV = isTVRequested();
  const clock = systemClock;

  return {
    isTV,
    isAppleTV: false,
    clock,
    createId: randomUUID,
    getFontScale: () => Number(query.get("fontScale") ?? 1),
    appActivity: createAppActivity({ appState: AppState, hasFocusEvents: false }),
    audio: createAudio({ audioModule: { createAudioPlayer, setAudioModeAsync }, clock, isTV }),
    focusEngine: { Pressable: TVPressable, FocusGuide, requestFocus: focusElement },
    remote: createRemote({ ...createKeyboardRemote({ isTV }), clock }),
    reporter: createFakeReporter(),
    userData: createUserData({ storage: AsyncStorage, clock }),
  };
}
