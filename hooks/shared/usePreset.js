import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { usePresetChanges } from "../../context/userData";
import { createPresetPlan, getPreset, isPresetModified } from "../../domain/presets";

/** Returns a preset with the user's values, and the functions that change and save them. */
export function usePreset(presetId) {
  const { t } = useTranslation();
  const { userData } = useServices();
  const showToast = useShowToast();
  const preset = getPreset(presetId);
  const changes = usePresetChanges(presetId);
  const name = t(`presets.${presetId}.name`);
  const plan = useMemo(() => createPresetPlan(preset, changes, name), [preset, changes, name]);
  const changePreset = (nextChanges) => userData.changePreset(presetId, nextChanges);

  function restorePreset() {
    if (changes) userData.restorePreset(presetId);
    const onUndo = changes && (() => changePreset(changes));
    showToast({ icon: "refresh-circle", title: t("editor.restored"), onUndo });
  }

  return {
    preset,
    plan,
    isModified: isPresetModified(preset, changes),
    changePreset,
    restorePreset,
  };
}
