import { History } from "../components/HistoryScreen/History";
import { UnreadHistory } from "../components/HistoryScreen/UnreadHistory";
import { useReadError } from "../context/userData";
import { useStartWorkout } from "../hooks/shared/useStartWorkout";

export function HistoryScreen({ navigation }) {
  const startWorkout = useStartWorkout();
  const isUnread = useReadError("history") === "unread";
  const goHome = () => navigation.popTo("Home");

  if (isUnread) return <UnreadHistory onBack={goHome} />;
  return <History onStart={startWorkout} onBack={goHome} />;
}
