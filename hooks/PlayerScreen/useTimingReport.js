import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { subscribeTo } from "../../utils/subscribeTo";

/** Reports the latest that any phase change of `session` ran after its deadline. */
export function useTimingReport(session) {
  const { reporter } = useServices();

  useEffect(() => {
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
  }, [reporter, session]);
}
