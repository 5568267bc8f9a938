import { useTranslate } from "../../context/TranslationContext";
import { createPresetPlan, getPreset } from "../../domain/presets";

/** Returns the plan of the preset `presetId` with the user's `changes`. */
export function usePresetPlan(presetId, changes) {
  const t = useTranslate();
  const formatName = (values) => t(`presets.${presetId}.name`, values);
  return createPresetPlan(getPreset(presetId), changes, formatName);
}
