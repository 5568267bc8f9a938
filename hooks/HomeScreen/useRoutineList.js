import { useEffect, useMemo } from "react";
import { useServices } from "../../context/ServicesContext";
import { useRoutines } from "../../context/userData";
import { canAddRoutine, deleteRoutine, saveRoutine, sortRoutines } from "../../domain/routines";

export const NEW_ROUTINE_FOCUS_ID = "new-routine";

/** Returns the sorted routines and their menu actions. A card's `focusId` is its routine's id. */
export function useRoutineList(scope, focusRequest) {
  const { userData, createId } = useServices();
  const storedRoutines = useRoutines();
  const routines = useMemo(() => sortRoutines(storedRoutines), [storedRoutines]);

  useEffect(() => {
    if (focusRequest?.routineId) scope.moveFocus(focusRequest.routineId);
  }, [scope, focusRequest]);

  function duplicateRoutine(routine) {
    const copy = { ...routine, id: createId() };
    const timestamp = new Date().toISOString();
    userData.routines.update((current) => saveRoutine(current, copy, timestamp));
    scope.moveFocus(copy.id);
  }

  function removeRoutine(routine) {
    const index = routines.findIndex(({ id }) => id === routine.id);
    const neighbour = routines[index + 1] ?? routines[index - 1];
    userData.routines.update((current) => deleteRoutine(current, routine.id));
    scope.moveFocus(neighbour?.id ?? NEW_ROUTINE_FOCUS_ID);
  }

  return { routines, canAdd: canAddRoutine(routines), duplicateRoutine, removeRoutine };
}
