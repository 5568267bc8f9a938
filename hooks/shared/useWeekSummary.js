import { useMemo, useState } from "react";
import { useHistory } from "../../context/userData";
import { summarizeWeek } from "../../domain/history";

/** Summarises the week in which the calling screen was opened. */
export function useWeekSummary() {
  const history = useHistory();
  const [openedAt] = useState(() => new Date());
  return useMemo(() => summarizeWeek(history, openedAt), [history, openedAt]);
}
