import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { subscribeTo } from "../../utils/subscribeTo";

/** Shows a toast when saving fails or recovers, and when the background track fails. */
export function useServiceNotices() {
  const { t } = useTranslation();
  const { audio, userData } = useServices();
  const showToast = useShowToast();

  useEffect(() => {
    const failureToast = {
      icon: "warning",
      tone: "warning",
      title: t("storage.saveFailed"),
      message: t("storage.saveFailedMessage"),
    };
    const recoveryToast = { icon: "checkmark-circle", title: t("storage.saved") };
    return userData.hasSaveError.subscribe((hasError) =>
      showToast(hasError ? failureToast : recoveryToast),
    );
  }, [userData, showToast, t]);

  useEffect(() => {
    const toast = { icon: "volume-mute", tone: "warning", title: t("player.backgroundFailed") };
    return subscribeTo(audio.events, "backgroundError", () => showToast(toast));
  }, [audio, showToast, t]);
}
