import { getTotalRemainingSec } from "../../domain/progress";
import { formatDuration } from "../../utils/formatDuration";
import { useSessionValue } from "./useSessionValue";

export function useTimeLeftText(session) {
  return useSessionValue(session, (snapshot) =>
    formatDuration(getTotalRemainingSec(session.phases, snapshot)),
  );
}
