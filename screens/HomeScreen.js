import { Home } from "../components/HomeScreen/Home";

export function HomeScreen({ navigation, route }) {
  return (
    <Home
      focusRequest={route.params}
      onStart={(plan) => navigation.navigate("Player", { plan })}
      onEditPreset={(presetId) => navigation.navigate("PresetEditor", { presetId })}
      onEditRoutine={(routineId) => navigation.navigate("RoutineBuilder", { routineId })}
      onNewRoutine={() => navigation.navigate("RoutineBuilder", { routineId: null })}
      onOpenHistory={() => navigation.navigate("History")}
      onOpenSettings={() => navigation.navigate("Settings")}
    />
  );
}
