import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";

/** Reads the history at once, if History opens before the read that follows start-up. */
export function UnreadHistory({ onBack }) {
  const t = useTranslate();
  const { userData } = useServices();
  const scope = useNewFocusScope("back");

  useEffect(() => {
    userData.synchronize();
  }, [userData]);

  return (
    <Screen scope={scope} onBack={onBack}>
      <ScreenHeader title={t("history.title")} onBack={onBack} />
    </Screen>
  );
}
