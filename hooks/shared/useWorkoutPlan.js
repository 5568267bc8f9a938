import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createWorkoutPlan } from "../../domain/workouts";

/** Returns the plan of the ready-made `workout`. */
export function useWorkoutPlan(workout) {
  const { t } = useTranslation();
  return useMemo(() => createWorkoutPlan(workout, t(`readyMade.${workout.id}.name`)), [workout, t]);
}
