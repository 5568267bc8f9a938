import { PresetEditor } from "../components/PresetEditorScreen/PresetEditor";

export function PresetEditorScreen({ navigation, route }) {
  return (
    <PresetEditor
      presetId={route.params.presetId}
      onStart={(plan) => navigation.navigate("Player", { plan })}
      onBack={() => navigation.popTo("Home")}
      onPickerToggle={(isOpen) => navigation.setOptions({ gestureEnabled: !isOpen })}
    />
  );
}
