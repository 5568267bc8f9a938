import { useTranslate } from "../../context/TranslationContext";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { RemoteHints } from "../../ui/RemoteHints";
import { Screen } from "../../ui/Screen";

export function RenderError({ onHome }) {
  const t = useTranslate();
  const scope = useNewFocusScope("home");

  return (
    <Screen scope={scope} onBack={onHome}>
      <EmptyState
        icon="bandage"
        tone="warning"
        title={t("error.title")}
        message={t("error.message")}
      >
        <Button
          focusId="home"
          variant="primary"
          icon="home"
          label={t("common.home")}
          onPress={onHome}
        />
      </EmptyState>
      <RemoteHints hints={{ ok: "home" }} />
    </Screen>
  );
}
