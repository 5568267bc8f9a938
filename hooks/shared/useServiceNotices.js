import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";
import { subscribeTo } from "../../utils/subscribeTo";

/** Shows a toast when saving fails or recovers, and when the background track or execution fails. */
export function useServiceNotices() {
  const t = useTranslate();
  const { audio, backgroundExecution, isAppleTV, userData } = useServices();
  const showToast = useShowToast();

  useEffect(() => {
    const unsubscribers = [
      subscribeTo(userData.events, "saveError", (saveError) =>
        showToast({
          icon: "warning",
          tone: "warning",
          title: t("storage.saveFailed"),
          message: t(`storage.saveErrors.${saveError}`, {
            context: isAppleTV ? "appleTV" : undefined,
          }),
        }),
      ),
      userData.saveError.subscribe((saveError) => {
        if (!saveError) showToast({ icon: "checkmark-circle", title: t("storage.saved") });
      }),
      subscribeTo(audio.events, "backgroundError", () =>
        showToast({ icon: "volume-mute", tone: "warning", title: t("player.backgroundFailed") }),
      ),
      backgroundExecution.status.subscribe((status) => {
        if (status !== "failed") return;
        showToast({ icon: "warning", tone: "warning", title: t("player.keepRunningFailed") });
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [audio, backgroundExecution, isAppleTV, userData, showToast, t]);
}
