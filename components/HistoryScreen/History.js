import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useServices } from "../../context/ServicesContext";
import { useHistory, useReadError } from "../../context/userData";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { createStyles } from "../../ui/createStyles";
import { EmptyState } from "../../ui/EmptyState";
import { RemoteHints } from "../../ui/RemoteHints";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { HistoryList } from "./HistoryList";

const EMPTY_STATE_FOCUS_ID = "choose-workout";

export function History({ onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isPortrait } = useLayout();
  const { userData } = useServices();
  const history = useHistory();
  const readError = useReadError("history");
  const hasEntries = history.length > 0;
  const scope = useNewFocusScope(history[0]?.id ?? EMPTY_STATE_FOCUS_ID);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearHistory() {
    setIsConfirmingClear(false);
    userData.clearHistory();
  }

  const dialog = isConfirmingClear && (
    <ConfirmDialog
      title={t("history.clearTitle")}
      message={t("history.clearMessage", { count: history.length })}
      confirmLabel={t("history.clear")}
      onCancel={() => setIsConfirmingClear(false)}
      onConfirm={clearHistory}
    />
  );

  return (
    <Screen scope={scope} dialog={dialog} onBack={onBack} style={styles.screen}>
      <ScreenHeader title={t("history.title")} hasControls={hasEntries} onBack={onBack}>
        {hasEntries && (
          <Button
            focusId="clear"
            isIconOnly={isPortrait}
            icon="trash"
            label={t("history.clear")}
            onPress={() => setIsConfirmingClear(true)}
          />
        )}
      </ScreenHeader>
      {hasEntries ? (
        <HistoryList history={history} />
      ) : (
        <EmptyState
          icon={readError ? "warning" : "stats-chart"}
          tone={readError ? "warning" : "accent"}
          title={t(readError ? `storage.states.${readError}.title` : "history.emptyTitle")}
          message={t(readError ? `storage.states.${readError}.message` : "history.emptyMessage")}
        >
          <Button
            focusId={EMPTY_STATE_FOCUS_ID}
            variant="primary"
            icon="play"
            label={t("history.chooseWorkout")}
            onPress={onBack}
          />
        </EmptyState>
      )}
      <RemoteHints hints={hasEntries ? { upDown: "scroll", back: "home" } : { back: "home" }} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ screen: { gap: SPACING.md } }));
