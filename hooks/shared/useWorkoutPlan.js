import { useMemo } from "react";
import { useTranslate } from "../../context/TranslationContext";
import { createWorkoutPlan } from "../../domain/workouts";

/** Returns the plan of the ready-made `workout`. */
export function useWorkoutPlan(workout) {
  const t = useTranslate();
  return useMemo(() => createWorkoutPlan(workout, t(`readyMade.${workout.id}.name`)), [workout, t]);
}
