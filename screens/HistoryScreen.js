import { History } from "../components/HistoryScreen/History";
import { useReadError } from "../context/userData";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function HistoryScreen({ navigation }) {
  const startWorkout = useStartWorkout();
  // The history is read just after start-up, and the screen takes its first focus from it.
  const isUnread = useReadError("history") === "unread";
  if (isUnread) return null;

  return <History onStart={startWorkout} onBack={() => navigation.popTo("Home")} />;
}
