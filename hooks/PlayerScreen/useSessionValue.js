import { useSyncExternalStore } from "react";
import { subscribeTo } from "../../utils/subscribeTo";

/**
 * Returns `select(snapshot)` of `session`, and re-renders only when it changes. A tick therefore
 * renders only the few components that show seconds.
 */
export function useSessionValue(session, select) {
  const subscribe = (listener) => subscribeTo(session.events, "*", listener);
  return useSyncExternalStore(subscribe, () => select(session.getSnapshot()));
}

export function usePhase(session) {
  return useSessionValue(session, ({ phaseIndex }) => session.phases[phaseIndex]);
}

export function useIsPaused(session) {
  return useSessionValue(session, ({ state }) => state === "paused");
}
