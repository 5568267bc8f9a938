import { useEffect } from "react";
import { useLatestCallback } from "../shared/useLatestCallback";
import { useSessionValue } from "./useSessionValue";

/** Calls `onComplete(result)` when `session` has completed, or `onEnd()` when it was abandoned. */
export function useWorkoutEnd(session, { onComplete, onEnd }) {
  const finalState = useSessionValue(session, ({ state }) => (session.isOver() ? state : null));

  const handleFinalState = useLatestCallback(() => {
    if (finalState === "completed") onComplete(session.getResult());
    if (finalState === "abandoned") onEnd();
  });
  useEffect(() => handleFinalState(), [handleFinalState, finalState]);
}
