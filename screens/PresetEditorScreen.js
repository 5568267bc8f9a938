import { PresetEditor } from "../components/PresetEditorScreen/PresetEditor";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function PresetEditorScreen({ navigation, route }) {
  const startWorkout = useStartWorkout();
  return (
    <PresetEditor
      presetId={route.params.presetId}
      onStart={startWorkout}
      onBack={() => navigation.popTo("Home")}
      onPickerToggle={(isOpen) => navigation.setOptions({ gestureEnabled: !isOpen })}
    />
  );
}
