import { StatusBar } from "expo-status-bar";
import { StrictMode } from "react";
import { I18nextProvider } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { LayoutProvider } from "./context/LayoutContext";
import { ServicesContext } from "./context/ServicesContext";
import { ToastProvider } from "./context/ToastContext";
import { useServiceNotices } from "./hooks/shared/useServiceNotices";
import { useStartup } from "./hooks/shared/useStartup";
import { i18n } from "./i18n";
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
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <LayoutProvider>
              <ToastProvider>
                {!services.isTV && <StatusBar style="light" />}
                <AppContent />
              </ToastProvider>
            </LayoutProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesContext>
    </StrictMode>
  );
}
