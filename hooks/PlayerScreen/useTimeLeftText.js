import { getTimeLeft } from "../../domain/progress";
import { formatTotal } from "../../utils/formatDuration";
import { useSessionValue } from "./useSessionValue";

export function useTimeLeftText(session) {
  return useSessionValue(session, (snapshot) => formatTotal(getTimeLeft(session.phases, snapshot)));
}
