import { Home } from "../components/HomeScreen/Home";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function HomeScreen({ navigation, route }) {
  const startWorkout = useStartWorkout();
  return (
    <Home
      focusRequest={route.params}
      onStart={startWorkout}
      onEditPreset={(presetId) => navigation.navigate("PresetEditor", { presetId })}
      onEditRoutine={(routineId) => navigation.navigate("RoutineBuilder", { routineId })}
      onNewRoutine={() => navigation.navigate("RoutineBuilder", { routineId: null })}
      onOpenWorkouts={() => navigation.navigate("Workouts")}
      onOpenHistory={() => navigation.navigate("History")}
      onOpenSettings={() => navigation.navigate("Settings")}
    />
  );
}
