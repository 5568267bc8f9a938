import { WorkoutOverview } from "../components/WorkoutOverviewScreen/WorkoutOverview";
import { getWorkout } from "../domain/workouts";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function WorkoutOverviewScreen({ navigation, route }) {
  const startWorkout = useStartWorkout();
  return (
    <WorkoutOverview
      workout={getWorkout(route.params.workoutId)}
      onStart={startWorkout}
      onBack={() => navigation.popTo("Workouts")}
    />
  );
}
