import { useMemo } from "react";
import { useServices } from "../../context/ServicesContext";
import { useHistory } from "../../context/userData";
import { createCalendar } from "../../domain/calendar";
import { useToday } from "./useToday";

/** Returns the history's calendar and `today`, for the device's current date, zone and locale. */
export function useCalendar() {
  const { getFirstWeekday } = useServices();
  const history = useHistory();
  const today = useToday();
  return useMemo(
    () => ({ today, ...createCalendar(history, today, getFirstWeekday()) }),
    [history, today, getFirstWeekday],
  );
}
