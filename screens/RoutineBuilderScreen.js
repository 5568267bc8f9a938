import { RoutineBuilder } from "../components/RoutineBuilderScreen/RoutineBuilder";

export function RoutineBuilderScreen({ navigation, route }) {
  return (
    <RoutineBuilder
      routineId={route.params.routineId}
      onSaved={(routineId) => navigation.popTo("Home", { routineId })}
      onStart={(plan) => navigation.replace("Player", { plan })}
      onLeave={() => navigation.popTo("Home")}
    />
  );
}
