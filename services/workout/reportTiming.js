import { subscribeTo } from "../../utils/subscribeTo";

/**
 * Tracks the latest that any phase change of `session` runs after its deadline. Returns the
 * function that stops tracking and reports it.
 */
export function reportTiming(session, reporter) {
  let maxLatenessMs = 0;
  const unsubscribe = subscribeTo(session.events, "phase", ({ phaseIndex, remainingMs }) => {
    const latenessMs = session.phases[phaseIndex].durationSec * 1000 - remainingMs;
    maxLatenessMs = Math.max(maxLatenessMs, latenessMs);
  });

  return () => {
    unsubscribe();
    reporter.enqueue({ type: "workoutTiming", maxLatenessMs });
    reporter.flush();
  };
}
