import { useMemo } from "react";
import { useHistory } from "../../context/userData";
import { summarizeWeek } from "../../domain/history";
import { useToday } from "./useToday";

export function useWeekSummary() {
  const history = useHistory();
  const today = useToday();
  return useMemo(() => summarizeWeek(history, today), [history, today]);
}
