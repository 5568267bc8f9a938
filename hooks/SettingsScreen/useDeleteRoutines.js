import { useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";
import { useReadError, useRoutines } from "../../context/userData";

/** The "Delete all my routines" action and its confirmation. */
export function useDeleteRoutines() {
  const t = useTranslate();
  const { userData } = useServices();
  const showToast = useShowToast();
  const routineCount = useRoutines((routines) => routines.length);
  const readError = useReadError("routines");
  const [isConfirming, setIsConfirming] = useState(false);

  function openDeleteDialog() {
    if (routineCount > 0) {
      setIsConfirming(true);
    } else if (readError) {
      showToast({
        icon: "warning",
        tone: "warning",
        title: t(`storage.states.${readError}.title`),
      });
    } else {
      // A backup of damaged routines may remain, and goes with them.
      userData.deleteAllRoutines();
      showToast({ icon: "information-circle", tone: "accent", title: t("settings.noRoutines") });
    }
  }

  function confirmDelete() {
    setIsConfirming(false);
    userData.deleteAllRoutines();
    showToast({ icon: "checkmark-circle", title: t("settings.routinesDeleted") });
  }

  return {
    routineCount,
    isConfirming,
    openDeleteDialog,
    confirmDelete,
    cancelDelete: () => setIsConfirming(false),
  };
}
