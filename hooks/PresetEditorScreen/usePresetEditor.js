import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../../context/ToastContext";
import { setPresetExercises, stepPresetValue } from "../../domain/presets";
import { usePreset } from "../shared/usePreset";

/** Every change is saved at once, so leaving, starting and backgrounding have nothing to flush. */
export function usePresetEditor(presetId, onPickerToggle) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { updatePreset, ...presetProps } = usePreset(presetId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(isOpen) {
    setIsPickerOpen(isOpen);
    onPickerToggle(isOpen);
  }

  function closePicker(exerciseIds) {
    togglePicker(false);
    if (exerciseIds.length > 0) updatePreset((state) => setPresetExercises(state, exerciseIds));
    else {
      showToast({ icon: "information-circle", tone: "warning", title: t("editor.exercisesKept") });
    }
  }

  return {
    ...presetProps,
    isPickerOpen,
    openPicker: () => togglePicker(true),
    closePicker,
    stepField: (field, stepCount) =>
      updatePreset((state) => stepPresetValue(state, field, stepCount)),
  };
}
