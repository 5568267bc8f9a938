import { StatusBar } from "expo-status-bar";
import { StrictMode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { LayoutProvider } from "./context/LayoutContext";
import { ServicesContext } from "./context/ServicesContext";
import { ToastProvider } from "./context/ToastContext";
import { TranslationProvider } from "./context/TranslationContext";
import { useServiceNotices } from "./hooks/shared/useServiceNotices";
import { useStartup } from "./hooks/shared/useStartup";
import { AppNavigator } from "./navigation/AppNavigator";

function AppContent() {
  const { isLoaded, finishStartup } = useStartup();
  useServiceNotices();
  if (!isLoaded) return null;

  return <AppNavigator onReady={finishStartup} />;
}

export function App({ services }) {
  return (
    <StrictMode>
      <ServicesContext value={services}>
        <TranslationProvider>
          <SafeAreaProvider>
            <LayoutProvider>
              <ToastProvider>
                {!services.isTV && <StatusBar style="light" />}
                <AppContent />
              </ToastProvider>
            </LayoutProvider>
          </SafeAreaProvider>
        </TranslationProvider>
      </ServicesContext>
    </StrictMode>
  );
}
