import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { usePresetEditor } from "../../hooks/PresetEditorScreen/usePresetEditor";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { IconTile } from "../../ui/IconTile";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollArea } from "../../ui/ScrollArea";
import { isPlayKey } from "../../utils/isPlayKey";
import { ExercisePicker } from "../ExercisePickerScreen/ExercisePicker";
import { Dot } from "../shared/Dot";
import { PlanSummary } from "./PlanSummary";
import { PresetRows } from "./PresetRows";

const HINTS = { leftRight: "change", holdOk: "restore", playPause: "start" };

export function PresetEditor({ presetId, onStart, onBack, onPickerToggle }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, isPortrait, isPhoneLandscape } = useLayout();
  const scope = useNewFocusScope("start");
  const editor = usePresetEditor(presetId, onPickerToggle);
  const { plan, isModified, restorePreset } = editor;

  if (editor.isPickerOpen) {
    return <ExercisePicker initialIds={plan.exerciseIds} onDone={editor.closePicker} />;
  }

  const start = () => onStart(plan);
  const startButton = (
    <Button
      focusId="start"
      variant="primary"
      icon="play"
      label={t("common.start")}
      style={styles.start}
      onPress={start}
      onLongPress={isTV ? restorePreset : undefined}
    />
  );
  // The mark keeps its width while it is empty, so that the title wraps the same way.
  const modifiedMark = (
    <Row gap={SPACING.sm} style={styles.modifiedMark}>
      {isModified && <Dot color={COLORS.warning} testID="modified-dot" />}
      {isModified && !isPortrait && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {t("editor.modified")}
        </AppText>
      )}
    </Row>
  );

  return (
    <Screen
      scope={scope}
      onBack={onBack}
      onKey={({ key }) => isPlayKey(key) && start()}
      style={styles.screen}
    >
      <ScreenHeader
        title={plan.name}
        leading={!isPortrait && <IconTile name={plan.icon} />}
        accessory={modifiedMark}
        onBack={onBack}
      />
      <View style={styles.columns}>
        <ScrollArea>
          {isTV && startButton}
          {isPortrait && <PlanSummary plan={plan} />}
          <PresetRows editor={editor} />
          {!isTV && (
            <Button
              icon="refresh"
              label={t("editor.restore")}
              isDisabled={!isModified}
              onPress={restorePreset}
            />
          )}
        </ScrollArea>
        {!isPortrait && (
          <View style={styles.summaryColumn}>
            {isTV ? (
              <PlanSummary plan={plan} />
            ) : (
              <ScrollArea>
                <PlanSummary plan={plan} />
              </ScrollArea>
            )}
            {isPhoneLandscape && startButton}
          </View>
        )}
      </View>
      {isPortrait && startButton}
      <RemoteHints hints={HINTS} />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: layout.select({ tv: SPACING.lg, phone: SPACING.md }) },
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: layout.select({ tv: SPACING.xxl, phone: SPACING.lg }),
  },
  modifiedMark: { minWidth: SIZES.dot },
  summaryColumn: { width: layout.select({ tv: "43%", phone: "39%" }), gap: SPACING.lg },
  start: { minHeight: SIZES.startButtonHeight },
}));
