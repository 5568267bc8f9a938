import { Workouts } from "../components/WorkoutsScreen/Workouts";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function WorkoutsScreen({ navigation }) {
  const startWorkout = useStartWorkout();
  return (
    <Workouts
      onOpen={(workoutId) => navigation.navigate("WorkoutOverview", { workoutId })}
      onStart={startWorkout}
      onBack={() => navigation.popTo("Home")}
    />
  );
}
