import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { addEntry, shouldRecordEntry } from "../../domain/history";
import { getPreset } from "../../domain/presets";
import { markRoutineUsed } from "../../domain/routines";

/** Marks a routine as used when `session` starts, and adds the history entry when it finishes. */
export function useWorkoutRecord(plan, session) {
  const { userData, createId } = useServices();

  useEffect(() => {
    const startedAt = new Date().toISOString();

    // This re-sorts Home and rewrites every routine, so it waits until the Player is on screen.
    function markUsedOnce() {
      session.events.off("phase", markUsedOnce);
      userData.routines.update((routines) => markRoutineUsed(routines, plan.sourceId, startedAt));
    }

    function recordEntry(status) {
      const { elapsedSec, doneRoundCount, roundCount } = session.getResult();
      const { name, icon } = plan;
      const entry = {
        id: createId(),
        name,
        icon,
        startedAt,
        elapsedSec,
        doneRoundCount,
        roundCount,
        status,
      };
      if (shouldRecordEntry(entry)) userData.history.update((history) => addEntry(history, entry));
    }

    // These listeners are released with the session, which is abandoned when the Player unmounts.
    if (!getPreset(plan.sourceId)) session.events.on("phase", markUsedOnce);
    session.events.on("complete", () => recordEntry("completed"));
    session.events.on("abandon", () => recordEntry("ended"));
  }, [plan, session, userData, createId]);
}
