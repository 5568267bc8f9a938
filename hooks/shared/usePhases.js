import { useMemo } from "react";
import { useSetting } from "../../context/userData";
import { buildPhases } from "../../domain/phases";

/** Returns the phases of `plan` (or of a routine) under the current get-ready setting. */
export function usePhases(plan) {
  const getReadySec = useSetting("getReadySec");
  return useMemo(() => buildPhases(plan, getReadySec), [plan, getReadySec]);
}
