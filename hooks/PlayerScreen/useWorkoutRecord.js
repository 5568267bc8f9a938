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
    if (!getPreset(plan.sourceId)) {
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
    session.events.on("complete", () => recordEntry("completed"));
    session.events.on("abandon", () => recordEntry("ended"));
  }, [plan, session, userData, createId]);
}
