import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "./App";
import { createDeviceServices } from "./services/createDeviceServices";

preventAutoHideAsync();

const services = createDeviceServices({
  audioModule: { createAudioPlayer, setAudioModeAsync },
  asyncStorage: AsyncStorage,
});

registerRootComponent(() => <App services={services} />);
