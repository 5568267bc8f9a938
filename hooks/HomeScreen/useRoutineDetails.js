import { useTranslation } from "react-i18next";
import { listFeaturedExerciseIds } from "../../domain/blocks";
import { createRoutinePlan } from "../../domain/routines";
import { sumSegments } from "../../domain/segments";
import { describeSize } from "../../i18n/describeWorkout";
import { formatTotal } from "../../utils/formatDuration";
import { useSegments } from "../shared/useSegments";

/** Returns the plan of `routine`, and what its card shows. */
export function useRoutineDetails(routine) {
  const { t } = useTranslation();
  return {
    plan: createRoutinePlan(routine),
    totalText: formatTotal(sumSegments(useSegments(routine.blocks))),
    sizeText: describeSize(t, routine.blocks),
    exerciseIds: listFeaturedExerciseIds(routine.blocks),
  };
}
