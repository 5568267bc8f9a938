import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";
import { usePresetChanges } from "../../context/userData";
import {
  convertPresetBlock,
  getPreset,
  isPresetModified,
  resolvePreset,
} from "../../domain/presets";
import { useLatestCallback } from "./useLatestCallback";
import { usePresetPlan } from "./usePresetPlan";
import { useSaveCopy } from "./useSaveCopy";

/** Returns a preset with the user's values, and the functions that change and save them. */
export function usePreset(presetId) {
  const t = useTranslate();
  const { userData } = useServices();
  const showToast = useShowToast();
  const preset = getPreset(presetId);
  const changes = usePresetChanges(presetId);
  const saveCopy = useSaveCopy();
  const plan = usePresetPlan(presetId, changes);
  const changePreset = (nextChanges) => userData.changePreset(presetId, nextChanges);

  const restorePreset = useLatestCallback(() => {
    if (changes) userData.restorePreset(presetId);
    const onUndo = changes && (() => changePreset(changes));
    showToast({ icon: "refresh-circle", title: t("editor.restored"), onUndo });
  });
  const saveAsRoutine = useLatestCallback(() =>
    saveCopy({ name: plan.name, blocks: convertPresetBlock(plan.blocks[0]) }),
  );

  return {
    preset,
    plan,
    exerciseIds: resolvePreset(preset, changes).exerciseIds,
    saveAsRoutine,
    isModified: isPresetModified(preset, changes),
    changePreset,
    restorePreset,
  };
}
