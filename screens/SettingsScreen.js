import { Settings } from "../components/SettingsScreen/Settings";

export function SettingsScreen({ navigation }) {
  return (
    <Settings
      onBack={() => navigation.popTo("Home")}
      onOpenAbout={() => navigation.navigate("About")}
    />
  );
}
