import { RoutineBuilder } from "../components/RoutineBuilderScreen/RoutineBuilder";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function RoutineBuilderScreen({ navigation, route }) {
  const startWorkout = useStartWorkout({ replacesScreen: true });
  return (
    <RoutineBuilder
      routineId={route.params.routineId}
      onSaved={(routineId) => navigation.popTo("Home", { routineId })}
      onStart={startWorkout}
      onLeave={() => navigation.popTo("Home")}
    />
  );
}
