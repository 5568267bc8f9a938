import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { usePresetState } from "../../context/userData";
import {
  createPresetPlan,
  createPresetState,
  getPreset,
  isPresetModified,
} from "../../domain/presets";

/** Returns a preset with the user's values, and the functions that change and save them. */
export function usePreset(presetId) {
  const { t } = useTranslation();
  const { userData } = useServices();
  const showToast = useShowToast();
  const preset = getPreset(presetId);
  const state = usePresetState(presetId);
  const name = t(`presets.${presetId}.name`);
  const plan = useMemo(() => createPresetPlan(preset, state, name), [preset, state, name]);

  function updatePreset(applyChange) {
    const updatedAt = new Date().toISOString();
    userData.presets.update((states) => ({
      ...states,
      [presetId]: { ...applyChange(states[presetId]), updatedAt },
    }));
  }

  function restorePreset() {
    updatePreset(() => createPresetState(preset));
    showToast({ icon: "refresh-circle", title: t("editor.restored") });
  }

  return { preset, plan, isModified: isPresetModified(preset, state), updatePreset, restorePreset };
}
