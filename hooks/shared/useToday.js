import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useServices } from "../../context/ServicesContext";

// No event reports midnight or a change of the device's clock or zone.
const POLL_INTERVAL_MS = 30_000;

function getMidnightMs() {
  return new Date().setHours(0, 0, 0, 0);
}

/** Returns local midnight of the current day, as a new Date when the day or the zone changes. */
export function useToday() {
  const { appActivity } = useServices();
  const subscribe = useCallback(
    (listener) => {
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = appActivity.subscribe(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appActivity],
  );
  const midnightMs = useSyncExternalStore(subscribe, getMidnightMs);
  return useMemo(() => new Date(midnightMs), [midnightMs]);
}
