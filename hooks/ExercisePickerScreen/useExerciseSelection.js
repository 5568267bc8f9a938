import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_EXERCISE_COUNT } from "../../constants/limits";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { createObservable } from "../../utils/createObservable";
import { useLatestCallback } from "../shared/useLatestCallback";

/** Returns the ordered selection as an observable, so that a toggle renders only changed tiles. */
export function useExerciseSelection(initialIds) {
  const { t } = useTranslation();
  const { audio } = useServices();
  const showToast = useShowToast();
  const [selection] = useState(() => createObservable(initialIds));

  const toggleExercise = useLatestCallback((exerciseId) => {
    const selectedIds = selection.getValue();
    if (selectedIds.includes(exerciseId)) {
      selection.setValue(selectedIds.filter((id) => id !== exerciseId));
    } else if (selectedIds.length < MAX_EXERCISE_COUNT) {
      selection.setValue([...selectedIds, exerciseId]);
    } else {
      audio.playLimitTone();
      showToast({
        icon: "information-circle",
        tone: "warning",
        title: t("picker.limitTitle", { count: MAX_EXERCISE_COUNT }),
        message: t("picker.limitMessage"),
      });
    }
  });

  return { selection, toggleExercise };
}
