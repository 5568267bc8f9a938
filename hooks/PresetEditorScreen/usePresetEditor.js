import { useState } from "react";
import { useShowToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";
import { usePreset } from "../shared/usePreset";

/** Every change is saved at once, so leaving, starting and backgrounding have nothing to flush. */
export function usePresetEditor(presetId, onPickerToggle) {
  const t = useTranslate();
  const showToast = useShowToast();
  const presetProps = usePreset(presetId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(isOpen) {
    setIsPickerOpen(isOpen);
    onPickerToggle(isOpen);
  }

  function closePicker(items) {
    const exerciseIds = items.map((item) => item.exerciseId);
    togglePicker(false);
    const needsExercises = presetProps.preset.exerciseIds.length > 0;
    if (exerciseIds.length > 0 || !needsExercises) presetProps.changePreset({ exerciseIds });
    else {
      showToast({ icon: "information-circle", tone: "warning", title: t("editor.exercisesKept") });
    }
  }

  return {
    ...presetProps,
    isPickerOpen,
    openPicker: () => togglePicker(true),
    closePicker,
  };
}
