import { History } from "../components/HistoryScreen/History";

export function HistoryScreen({ navigation }) {
  return <History onBack={() => navigation.popTo("Home")} />;
}
