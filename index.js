import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { preventAutoHideAsync } from "expo-splash-screen";
import { TurboModuleRegistry } from "react-native";
import { App } from "./App";
import { createDeviceServices } from "./services/createDeviceServices";

preventAutoHideAsync();

const services = createDeviceServices({
  audioModule: { createAudioPlayer, setAudioModeAsync },
  asyncStorage: AsyncStorage,
  // Only Android phones link this library, and on Apple importing it unlinked throws.
  loadBackgroundActions: () => require("react-native-background-actions").default,
  vibrationModule: TurboModuleRegistry.get("Vibration"),
});

registerRootComponent(() => <App services={services} />);
