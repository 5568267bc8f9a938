import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MAX_BLOCK_ITEM_COUNT } from "../../constants/limits";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { usePresetEditor } from "../../hooks/PresetEditorScreen/usePresetEditor";
import { useLatestCallback } from "../../hooks/shared/useLatestCallback";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { IconTile } from "../../ui/IconTile";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ScrollArea } from "../../ui/ScrollArea";
import { isPlayKey } from "../../utils/isPlayKey";
import { ExercisePicker } from "../ExercisePickerScreen/ExercisePicker";
import { Dot } from "../shared/Dot";
import { PresetExercises } from "./PresetExercises";
import { PresetRows } from "./PresetRows";
import { PresetSummary } from "./PresetSummary";

const HINTS = { leftRight: "change", holdOk: "restore", playPause: "start" };

function PresetPicker({ editor }) {
  const [initialItems] = useState(() => editor.exerciseIds.map((exerciseId) => ({ exerciseId })));
  return (
    <ExercisePicker
      initialItems={initialItems}
      maxCount={MAX_BLOCK_ITEM_COUNT}
      findLimit={(items) => (items.length > MAX_BLOCK_ITEM_COUNT ? "blockItems" : null)}
      onDone={editor.closePicker}
    />
  );
}

/** Keeps its width while it is empty, so that the title wraps the same way. */
function ModifiedMark({ isModified }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isPortrait } = useLayout();

  return (
    <Row gap={SPACING.sm} style={styles.modifiedMark}>
      {isModified && <Dot color={COLORS.warning} testID="modified-dot" />}
      {isModified && !isPortrait && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {t("editor.modified")}
        </AppText>
      )}
    </Row>
  );
}

export function PresetEditor({ presetId, onStart, onBack, onPickerToggle }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isPortrait, isPhoneLandscape } = useLayout();
  const scope = useNewFocusScope("start");
  const editor = usePresetEditor(presetId, onPickerToggle);
  const { preset, exerciseIds, changePreset, restorePreset } = editor;
  const start = useLatestCallback(() => onStart(editor.plan));
  const openPicker = useLatestCallback(editor.openPicker);
  // A value step renders only its row at once. The title and the summary follow.
  const plan = useDeferredValue(editor.plan);
  const isModified = useDeferredValue(editor.isModified);

  if (editor.isPickerOpen) {
    return <PresetPicker editor={editor} />;
  }

  const startButton = (
    <Button
      focusId="start"
      variant="primary"
      icon="play"
      label={t("common.start")}
      style={[styles.start, isTV && styles.action]}
      onPress={start}
      onLongPress={isTV ? restorePreset : undefined}
    />
  );
  const saveButton = (
    <Button
      focusId="save-as-routine"
      icon="copy"
      label={t("editor.saveAsRoutine")}
      style={!isTV && styles.action}
      onPress={editor.saveAsRoutine}
      onLongPress={isTV ? restorePreset : undefined}
    />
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
        accessory={<ModifiedMark isModified={isModified} />}
        onBack={onBack}
      />
      <View style={styles.columns}>
        <ScrollArea>
          {isTV && (
            <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={styles.actions}>
              {startButton}
              {saveButton}
            </FocusGroup>
          )}
          {isPortrait && <PresetSummary plan={plan} />}
          <PresetRows
            preset={preset}
            exerciseIds={exerciseIds}
            onChange={changePreset}
            onOpenPicker={openPicker}
            onRestore={restorePreset}
          />
          {!isTV && (
            <View style={styles.actions}>
              <Button
                focusId="restore"
                icon="refresh"
                label={t("editor.restore")}
                isDisabled={!isModified}
                style={styles.action}
                onPress={restorePreset}
              />
              {saveButton}
            </View>
          )}
          {!isTV && <PresetExercises plan={plan} />}
        </ScrollArea>
        {!isPortrait && (
          <View style={styles.summaryColumn}>
            {isTV ? (
              <PresetSummary plan={plan} />
            ) : (
              <ScrollArea>
                <PresetSummary plan={plan} />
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
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: layout.select({ tv: SPACING.md, phone: SPACING.sm }),
  },
  action: { flexGrow: 1 },
  modifiedMark: { minWidth: SIZES.dot },
  summaryColumn: { width: layout.select({ tv: "43%", phone: "39%" }), gap: SPACING.lg },
  start: { minHeight: SIZES.startButtonHeight },
}));
