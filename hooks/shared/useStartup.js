import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { FONT_ASSETS } from "../../constants/typography";
import { useServices } from "../../context/ServicesContext";
import { connectServices } from "../../services/connectServices";

const FONTS = { ...FONT_ASSETS, ...Ionicons.font };
const HISTORY_DELAY_MS = 100;

/** Loads fonts, stored data and any interrupted workout. The splash screen stays until `finishStartup` is called. */
export function useStartup() {
  const services = useServices();
  const { clock, reporter, userData, workoutRunner } = services;
  const [startedAtMs] = useState(clock.now);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isDataLoaded, setIsDataLoaded] = useState(false);

  useEffect(() => {
    let isMounted = true;
    let disconnect;
    userData.readForStartup().then(() => {
      if (!isMounted) return;
      disconnect = connectServices(services);
      workoutRunner.restore();
      setIsDataLoaded(true);
    });
    return () => {
      isMounted = false;
      disconnect?.();
    };
  }, [services, userData, workoutRunner]);

  function finishStartup() {
    hideSplashScreen();
    // This reads the history. The timeout lets the first screen paint before that.
    clock.setTimeout(userData.synchronize, HISTORY_DELAY_MS);
    reporter.enqueue({ type: "startup", durationMs: Math.round(clock.now() - startedAtMs) });
    reporter.flush();
  }

  return { isLoaded: isDataLoaded && (areFontsLoaded || fontError !== null), finishStartup };
}
