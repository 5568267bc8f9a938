import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { getNetworkStateAsync } from "expo-network";
import {
  AppState,
  BackHandler,
  PermissionsAndroid,
  PixelRatio,
  Platform,
  Pressable,
  Settings,
  TurboModuleRegistry,
  TVEventControl,
  TVEventHandler,
  TVFocusGuideView,
} from "react-native";
import { APP_VERSION } from "../constants/appInfo";
import { AUDIO_TASK_HOST, createAndroidTaskHost } from "./backgroundExecution/taskHosts";
import { systemClock } from "./clock";
import { createAppActivity } from "./createAppActivity";
import { createServices } from "./createServices";
import { createReporter } from "./reporter/createReporter";
import { createConfiguredTransport } from "./reporter/httpTransport";
import { createUserDefaultsStorage } from "./storage/createUserDefaultsStorage";
import { createAndroidVibrator, createAppleVibrator } from "./vibration/vibrators";

function createAppleTVStorage() {
  const { settings } = TurboModuleRegistry.getEnforcing("SettingsManager").getConstants();
  return createUserDefaultsStorage(Settings, Object.keys(settings));
}

function createPhoneModules({ loadBackgroundActions, vibrationModule }) {
  if (Platform.OS === "ios") {
    return {
      taskHost: AUDIO_TASK_HOST,
      vibrator: createAppleVibrator(vibrationModule, systemClock),
    };
  }
  return {
    taskHost: createAndroidTaskHost({
      backgroundActions: loadBackgroundActions(),
      permissions: PermissionsAndroid,
    }),
    vibrator: createAndroidVibrator(vibrationModule),
  };
}

/** Creates the services of a TV or phone, from the native modules that index.js hands in. */
export function createDeviceServices({ audioModule, asyncStorage, ...nativeModules }) {
  const { isTV } = Platform;
  const isAppleTV = isTV && Platform.OS === "ios";

  return createServices({
    isTV,
    isAppleTV,
    createId: randomUUID,
    // expo-localization counts from 1 for Sunday.
    getFirstWeekday: () => getCalendars()[0].firstWeekday - 1,
    getFontScale: () => PixelRatio.getFontScale(),
    appActivity: createAppActivity({
      appState: AppState,
      hasFocusEvents: Platform.OS === "android",
    }),
    audioModule,
    focusEngine: {
      Pressable,
      FocusGuide: TVFocusGuideView,
      requestFocus: (view) => view.requestTVFocus(),
    },
    remoteModules: {
      tvEventHandler: TVEventHandler,
      backHandler: BackHandler,
      tvEventControl: TVEventControl,
    },
    reporter: createReporter({
      sendEvents: createConfiguredTransport(process.env.EXPO_PUBLIC_REPORT_URL),
      storage: asyncStorage,
      isOnline: async () => (await getNetworkStateAsync()).isInternetReachable,
      appInfo: { appVersion: APP_VERSION, platform: isTV ? `${Platform.OS}-tv` : Platform.OS },
    }),
    storage: isAppleTV ? createAppleTVStorage() : asyncStorage,
    ...(!isTV && createPhoneModules(nativeModules)),
  });
}
