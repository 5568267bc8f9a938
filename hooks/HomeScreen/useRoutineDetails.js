import { useTranslate } from "../../context/TranslationContext";
import { useSetting } from "../../context/userData";
import { listFeaturedExerciseIds } from "../../domain/blocks";
import { createRoutinePlan } from "../../domain/routines";
import { sumBlocks } from "../../domain/totals";
import { describeSize } from "../../i18n/describeWorkout";
import { formatTotal } from "../../utils/formatDuration";

/** Returns the plan of `routine`, and what its card shows. */
export function useRoutineDetails(routine) {
  const t = useTranslate();
  const getReadySec = useSetting("getReadySec");
  return {
    plan: createRoutinePlan(routine),
    totalText: formatTotal(sumBlocks(routine.blocks, getReadySec)),
    sizeText: describeSize(t, routine.blocks),
    exerciseIds: listFeaturedExerciseIds(routine.blocks),
  };
}
