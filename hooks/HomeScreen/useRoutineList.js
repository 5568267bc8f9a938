import { useEffect, useMemo } from "react";
import { useServices } from "../../context/ServicesContext";
import { useReadError, useRoutines } from "../../context/userData";
import { sortRoutines } from "../../domain/routines";
import { useRoutineLimit } from "../shared/useRoutineLimit";
import { useSaveCopy } from "../shared/useSaveCopy";

export const NEW_ROUTINE_FOCUS_ID = "new-routine";

/** Returns the sorted routines and their menu actions. A card's `focusId` is its routine's id. */
export function useRoutineList(scope, focusRequest) {
  const { userData } = useServices();
  const duplicateRoutine = useSaveCopy();
  const readError = useReadError("routines");
  const limitName = useRoutineLimit();
  const storedRoutines = useRoutines();
  const routines = useMemo(() => sortRoutines(storedRoutines), [storedRoutines]);

  useEffect(() => {
    if (focusRequest?.routineId) scope.moveFocus(focusRequest.routineId);
  }, [scope, focusRequest]);

  function removeRoutine(routine) {
    const index = routines.findIndex(({ id }) => id === routine.id);
    const neighbour = routines[index + 1] ?? routines[index - 1];
    userData.deleteRoutine(routine.id);
    scope.moveFocus(neighbour?.id ?? NEW_ROUTINE_FOCUS_ID);
  }

  return {
    routines,
    readError,
    limitName,
    duplicateRoutine,
    renameRoutine: (routine, name) => userData.saveRoutine({ ...routine, name }),
    removeRoutine,
  };
}
