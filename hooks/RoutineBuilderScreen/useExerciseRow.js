import { getExercise } from "../../domain/exercises";
import { getWorkSec } from "../../domain/phases";
import { useValueControl } from "../shared/useValueControl";

/** Returns the name of one listed exercise, and the control for its own work time. */
export function useExerciseRow({ draft, exerciseList, exerciseId }) {
  const { name } = getExercise(exerciseId);
  const timeControl = useValueControl({
    field: "workSec",
    label: name,
    value: getWorkSec(draft, exerciseId),
    onStep: (stepCount) => exerciseList.stepOwnTime(exerciseId, stepCount),
  });
  return { name, timeControl, hasOwnTime: exerciseId in draft.workSecByExerciseId };
}
