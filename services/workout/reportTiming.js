import { subscribeTo } from "../../utils/subscribeTo";

/**
 * Tracks the latest that any phase change of `session` runs after its deadline. Returns the
 * function that stops tracking and reports it.
 */
export function reportTiming(session, reporter) {
  let maxLatenessMs = 0;
  const unsubscribe = subscribeTo(session.events, "phase", ({ phaseIndex, elapsedMs }) => {
    // A phase with laps can be entered again part of the way through.
    if (!session.phases[phaseIndex].hasLaps) maxLatenessMs = Math.max(maxLatenessMs, elapsedMs);
  });

  return () => {
    unsubscribe();
    reporter.enqueue({ type: "workoutTiming", maxLatenessMs });
    reporter.flush();
  };
}
