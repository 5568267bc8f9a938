import { useLayoutEffect } from "react";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { useServices } from "../../context/ServicesContext";
import { useObservable } from "../../context/useObservable";
import { useSessionValue } from "./useSessionValue";

/**
 * Returns a shared value that falls from 1 to 0 over the phase, on the UI thread. It is set once
 * per deadline; while paused, and under reduced motion, it follows the snapshot instead. In a phase
 * with no limit it stays at 1.
 */
export function useRingProgress(session) {
  const { appActivity, clock } = useServices();
  // The animation stops while the device sleeps, so it is set again when the app returns.
  const isAppActive = useObservable(appActivity);
  const progress = useSharedValue(1);
  const isMotionReduced = useReducedMotion();
  const deadlineMs = useSessionValue(session, (snapshot) => snapshot.deadlineMs);
  const fixedProgress = useSessionValue(session, ({ state, elapsedMs, limitMs }) =>
    state === "running" && limitMs < Infinity && !isMotionReduced ? null : 1 - elapsedMs / limitMs,
  );

  useLayoutEffect(() => {
    if (fixedProgress !== null) {
      progress.set(fixedProgress);
      return;
    }
    const duration = Math.max(0, deadlineMs - clock.now());
    progress.set(duration / session.getSnapshot().limitMs);
    progress.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [progress, clock, session, fixedProgress, deadlineMs, isAppActive]);

  return progress;
}
