import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { useRoutines } from "../../context/userData";

/** The "Delete all my routines" action and its confirmation. */
export function useDeleteRoutines() {
  const { t } = useTranslation();
  const { userData } = useServices();
  const showToast = useShowToast();
  const routineCount = useRoutines((routines) => routines.length);
  const [isConfirming, setIsConfirming] = useState(false);

  function askToDelete() {
    if (routineCount > 0) setIsConfirming(true);
    else showToast({ icon: "information-circle", tone: "accent", title: t("settings.noRoutines") });
  }

  function confirmDelete() {
    setIsConfirming(false);
    userData.routines.update(() => []);
    showToast({ icon: "checkmark-circle", title: t("settings.routinesDeleted") });
  }

  return {
    routineCount,
    isConfirming,
    askToDelete,
    confirmDelete,
    cancelDelete: () => setIsConfirming(false),
  };
}
