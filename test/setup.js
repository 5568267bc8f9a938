import { Platform, View } from "react-native";

// BackHandler reads Platform.isTV when its module loads, so this precedes every other import.
jest.spyOn(Platform, "isTV", "get").mockReturnValue(true);

// With reduced motion, the fake timers do not simulate every animation frame of a long workout.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(() => true),
}));
require("react-native-reanimated").setUpTests();

require("react-native-gesture-handler/jestSetup");

// Without a native tag, Reanimated calls findNodeHandle, which StrictMode reports.
View.prototype.__nativeTag = 1;

View.prototype.getBoundingClientRect = () => ({ width: 400, height: 400 });

// The preset's view lacks the commands that TVFocusGuideView sends.
jest.mock("react-native/Libraries/Components/View/ViewNativeComponent", () => ({
  __esModule: true,
  default: "View",
  Commands: { setDestinations: jest.fn() },
}));

// The presets lack tvOS's key module, which TVEventHandler and TVEventControl need. Android has none.
jest.mock(
  "react-native/src/private/specs_DEPRECATED/modules/NativeTVNavigationEventEmitter",
  () => {
    const isIOS = require("react-native/Libraries/Utilities/Platform").default.OS === "ios";
    const nativeModule = {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      enableTVMenuKey: jest.fn(),
      disableTVMenuKey: jest.fn(),
    };
    return { __esModule: true, default: isIOS ? nativeModule : null };
  },
);

require("react-native").NativeModules.SettingsManager = {
  getConstants: () => ({ settings: {} }),
  setValues: jest.fn(),
};

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-localization", () => ({ getCalendars: () => [{ firstWeekday: 2 }] }));

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
