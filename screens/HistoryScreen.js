import { History } from "../components/HistoryScreen/History";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function HistoryScreen({ navigation }) {
  const startWorkout = useStartWorkout();
  return <History onStart={startWorkout} onBack={() => navigation.popTo("Home")} />;
}
