import { Complete } from "../components/CompleteScreen/Complete";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function CompleteScreen({ navigation, route }) {
  const { plan, result } = route.params;
  const startWorkout = useStartWorkout({ replacesScreen: true });
  return (
    <Complete
      name={plan.name}
      result={result}
      onRepeat={() => startWorkout(plan)}
      onHome={() => navigation.popTo("Home")}
    />
  );
}
