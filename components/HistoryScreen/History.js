import { useMemo, useState } from "react";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { useHistory, useReadError } from "../../context/userData";
import { useCalendar } from "../../hooks/shared/useCalendar";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { createStyles } from "../../ui/createStyles";
import { EmptyState } from "../../ui/EmptyState";
import { FocusHints } from "../../ui/FocusHints";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { EntryMenu } from "./EntryMenu";
import { HistoryList } from "./HistoryList";

const BUTTON_HINTS = { ok: "select" };
const SCREEN_HINTS = { back: "home" };
const EMPTY_STATE_FOCUS_ID = "choose-workout";

export function History({ onStart, onBack }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isPortrait } = useLayout();
  const { userData } = useServices();
  const history = useHistory();
  const readError = useReadError("history");
  const hasEntries = history.length > 0;
  const calendar = useCalendar();
  const weeks = useMemo(() => calendar.listActiveWeeks(), [calendar]);
  const scope = useNewFocusScope(weeks[0]?.entries[0].id ?? EMPTY_STATE_FOCUS_ID);
  const [menuEntry, setMenuEntry] = useState(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearHistory() {
    setIsConfirmingClear(false);
    userData.clearHistory();
  }

  function deleteEntry() {
    const entries = weeks.flatMap((week) => week.entries);
    const index = entries.indexOf(menuEntry);
    setMenuEntry(null);
    userData.deleteHistoryEntry(menuEntry.id);
    scope.moveFocus((entries[index + 1] ?? entries[index - 1])?.id ?? EMPTY_STATE_FOCUS_ID);
  }

  const entryMenu = menuEntry && (
    <EntryMenu
      entry={menuEntry}
      today={calendar.today}
      onStart={onStart}
      onDelete={deleteEntry}
      onClose={() => setMenuEntry(null)}
    />
  );
  const clearDialog = isConfirmingClear && (
    <ConfirmDialog
      title={t("history.clearTitle")}
      message={t("history.clearMessage", { count: history.length })}
      confirmLabel={t("history.clear")}
      onCancel={() => setIsConfirmingClear(false)}
      onConfirm={clearHistory}
    />
  );

  return (
    <Screen scope={scope} dialog={entryMenu ?? clearDialog} onBack={onBack} style={styles.screen}>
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
        <HistoryList calendar={calendar} weeks={weeks} onOpenMenu={setMenuEntry} />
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
      <FocusHints defaultHints={BUTTON_HINTS} extraHints={SCREEN_HINTS} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ screen: { gap: SPACING.md } }));
