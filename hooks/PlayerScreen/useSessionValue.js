import { useCallback, useSyncExternalStore } from "react";
import { subscribeTo } from "../../utils/subscribeTo";

/**
 * Returns the primitive `select(snapshot)` of `session`, and re-renders only when it changes. A tick
 * therefore renders only the few components that show seconds.
 */
export function useSessionValue(session, select) {
  const subscribe = useCallback(
    (listener) => subscribeTo(session.events, "*", listener),
    [session],
  );
  return useSyncExternalStore(subscribe, () => select(session.getSnapshot()));
}
