import { useState } from "react";
import { useTranslation } from "react-i18next";
import { VALUE_LIMITS } from "../../constants/limits";
import { useShowToast } from "../../context/ToastContext";
import { stepValue } from "../../domain/values";
import { usePreset } from "../shared/usePreset";

/** Every change is saved at once, so leaving, starting and backgrounding have nothing to flush. */
export function usePresetEditor(presetId, onPickerToggle) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { changePreset, ...presetProps } = usePreset(presetId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(isOpen) {
    setIsPickerOpen(isOpen);
    onPickerToggle(isOpen);
  }

  function closePicker(exerciseIds) {
    togglePicker(false);
    if (exerciseIds.length > 0) changePreset({ exerciseIds });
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
      changePreset({
        [field]: stepValue(presetProps.plan.values[field], stepCount, VALUE_LIMITS[field]),
      }),
  };
}
