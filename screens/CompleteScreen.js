import { Complete } from "../components/CompleteScreen/Complete";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function CompleteScreen({ navigation, route }) {
  const { plan } = route.params;
  const startWorkout = useStartWorkout({ replacesScreen: true });
  return (
    <Complete
      {...route.params}
      onRepeat={() => startWorkout(plan)}
      onHome={() => navigation.popTo("Home")}
    />
  );
}
