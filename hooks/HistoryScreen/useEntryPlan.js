import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { useObservable } from "../../context/useObservable";
import { createPresetPlan, PRESETS } from "../../domain/presets";
import { findRecord } from "../../domain/records";
import { createRoutinePlan } from "../../domain/routines";
import { createWorkoutPlan, WORKOUTS } from "../../domain/workouts";

/** Returns the current plan of the workout that `entry` records, or undefined if it is gone. */
export function useEntryPlan(entry) {
  const t = useTranslate();
  const { userData } = useServices();
  const createPlan = (preset, changes) =>
    createPresetPlan(preset, changes, (values) => t(`presets.${preset.id}.name`, values));
  const routinePlans = useObservable(userData.routines).map(createRoutinePlan);
  const presetChanges = useObservable(userData.presets);

  // An entry of format version 1 has only a name, which for a preset was its default one.
  const sourceId =
    entry.sourceId ??
    [...PRESETS.map((preset) => createPlan(preset)), ...routinePlans].find(
      ({ name }) => name === entry.name,
    )?.sourceId;

  const [preset, workout] = [findRecord(PRESETS, sourceId), findRecord(WORKOUTS, sourceId)];
  if (preset) return createPlan(preset, findRecord(presetChanges, sourceId));
  if (workout) return createWorkoutPlan(workout, t(`readyMade.${sourceId}.name`));
  return routinePlans.find((plan) => plan.sourceId === sourceId);
}
