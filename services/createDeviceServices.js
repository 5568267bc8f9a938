import { randomUUID } from "expo-crypto";
import { getNetworkStateAsync } from "expo-network";
import {
  AppState,
  BackHandler,
  PixelRatio,
  Platform,
  Pressable,
  Settings,
  TVEventControl,
  TVEventHandler,
  TVFocusGuideView,
} from "react-native";
import { APP_VERSION } from "../constants/appInfo";
import { createAudio } from "./audio/createAudio";
import { systemClock } from "./clock";
import { createAppActivity } from "./createAppActivity";
import { createRemote } from "./createRemote";
import { createReporter } from "./reporter/createReporter";
import { createConfiguredTransport } from "./reporter/httpTransport";
import { createUserData } from "./storage/createUserData";
import { createUserDefaultsStorage } from "./storage/createUserDefaultsStorage";

/** Creates the services of a TV or phone, from the expo-audio and AsyncStorage modules. */
export function createDeviceServices({ audioModule, asyncStorage }) {
  const { isTV } = Platform;
  const isAppleTV = isTV && Platform.OS === "ios";
  const clock = systemClock;

  return {
    isTV,
    isAppleTV,
    clock,
    createId: randomUUID,
    getFontScale: () => PixelRatio.getFontScale(),
    appActivity: createAppActivity({
      appState: AppState,
      hasFocusEvents: Platform.OS === "android",
    }),
    audio: createAudio({ audioModule, clock, isTV }),
    focusEngine: {
      Pressable,
      FocusGuide: TVFocusGuideView,
      requestFocus: (view) => view.requestTVFocus(),
    },
    remote: createRemote({
      tvEventHandler: TVEventHandler,
      backHandler: BackHandler,
      tvEventControl: TVEventControl,
      clock,
    }),
    reporter: createReporter({
      sendEvents: createConfiguredTransport(process.env.EXPO_PUBLIC_REPORT_URL),
      storage: asyncStorage,
      isOnline: async () => (await getNetworkStateAsync()).isInternetReachable,
      appInfo: { appVersion: APP_VERSION, platform: isTV ? `${Platform.OS}-tv` : Platform.OS },
    }),
    userData: createUserData({
      storage: isAppleTV ? createUserDefaultsStorage(Settings) : asyncStorage,
      clock,
    }),
  };
}
