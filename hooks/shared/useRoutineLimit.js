import { useReadError, useRoutines } from "../../context/userData";
import { canAddRoutine } from "../../domain/routines";

/** Returns the name of the limit that prevents a new routine: "newerVersion", "routines" or null. */
export function useRoutineLimit() {
  const isFull = !useRoutines(canAddRoutine);
  // A routine could never be stored beside those of a newer release.
  if (useReadError("routines") === "newer") return "newerVersion";
  return isFull ? "routines" : null;
}
