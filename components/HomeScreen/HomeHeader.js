import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { useObservable } from "../../context/useObservable";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Logo } from "../shared/Logo";

export function HomeHeader({ onOpenWorkouts, onOpenHistory, onOpenSettings }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isPortrait, hasLargeText } = useLayout();
  const { userData } = useServices();
  const hasSaveError = useObservable(userData.saveError, Boolean);

  const retryButton = hasSaveError && (
    <Button
      focusId="retry-save"
      variant="warning"
      isIconOnly={hasLargeText && !isPortrait}
      icon="warning"
      label={t("storage.retry")}
      onPress={userData.retrySave}
      style={isPortrait && styles.ownRow}
    />
  );

  return (
    <>
      <ScreenHeader title={t("common.appName")} leading={<Logo />} hasControls>
        {!isPortrait && retryButton}
        {isTV && (
          <Button
            focusId="workouts"
            variant="primary"
            icon="albums"
            label={t("workouts.title")}
            onPress={onOpenWorkouts}
          />
        )}
        <Button
          isIconOnly
          focusId="history"
          icon="stats-chart"
          label={t("history.title")}
          onPress={onOpenHistory}
        />
        <Button
          isIconOnly
          focusId="settings"
          icon="settings"
          label={t("settings.title")}
          onPress={onOpenSettings}
        />
      </ScreenHeader>
      {isPortrait && retryButton}
    </>
  );
}

const useStyles = createStyles(() => ({ ownRow: { marginVertical: SPACING.sm } }));
