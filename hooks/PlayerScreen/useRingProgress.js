import { useLayoutEffect } from "react";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { useServices } from "../../context/ServicesContext";
import { useSessionValue } from "./useSessionValue";

/**
 * Returns a shared value that falls from 1 to 0 over the phase, on the UI thread. It is set once
 * per deadline; while paused, and under reduced motion, it follows the snapshot instead.
 */
export function useRingProgress(session, durationMs) {
  const { clock } = useServices();
  const progress = useSharedValue(1);
  const deadlineMs = useSessionValue(session, (snapshot) => snapshot.deadlineMs);
  const isAnimated = !useReducedMotion() && deadlineMs !== null;
  const fixedProgress = useSessionValue(session, ({ remainingMs }) =>
    isAnimated ? null : remainingMs / durationMs,
  );

  useLayoutEffect(() => {
    if (fixedProgress !== null) {
      progress.set(fixedProgress);
      return;
    }
    const duration = Math.max(0, deadlineMs - clock.now());
    progress.set(duration / durationMs);
    progress.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [progress, clock, fixedProgress, deadlineMs, durationMs]);

  return progress;
}
