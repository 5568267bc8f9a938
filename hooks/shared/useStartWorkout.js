import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../context/ServicesContext";

/** Returns startWorkout(plan), which opens the Player over the calling screen or replaces it. */
export function useStartWorkout({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const { workoutRunner } = useServices();

  return function startWorkout(plan) {
    workoutRunner.start(plan);
    if (replacesScreen) navigation.replace("Player");
    else navigation.navigate("Player");
  };
}
