import { useTranslate } from "../../context/TranslationContext";
import { listEquipment } from "../../domain/blocks";
import { sumSegments } from "../../domain/segments";
import { describeEquipment } from "../../i18n/describeWorkout";
import { formatTotal } from "../../utils/formatDuration";
import { useSegments } from "../shared/useSegments";
import { useWorkoutPlan } from "../shared/useWorkoutPlan";

/** Returns the plan of the ready-made `workout`, and the texts that describe it. */
export function useWorkoutDetails(workout) {
  const t = useTranslate();
  const plan = useWorkoutPlan(workout);
  const segments = useSegments(plan.blocks);
  const totalText = formatTotal(sumSegments(segments));
  const levelText = t(`workouts.levels.${workout.level}`);
  const equipmentText = describeEquipment(t, plan.blocks);
  const description = t(`readyMade.${workout.id}.description`);

  return {
    plan,
    segments,
    totalText,
    levelText,
    equipmentText,
    description,
    needsEquipment: listEquipment(plan.blocks).length > 0,
    label: [plan.name, totalText, levelText, equipmentText, description].join(", "),
  };
}
