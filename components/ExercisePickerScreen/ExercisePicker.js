import { useCallback, useState } from "react";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useObservable } from "../../context/useObservable";
import { CATEGORIES, EXERCISES, getExercisesInCategory } from "../../domain/exercises";
import { useExerciseSelection } from "../../hooks/ExercisePickerScreen/useExerciseSelection";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { Grid } from "../../ui/Grid";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { Tabs } from "../../ui/Tabs";
import { ExerciseTile } from "./ExerciseTile";

const HINTS = { ok: "toggle", holdOk: "addAgain", back: "done" };
const TV_COLUMN_COUNT = 6;
const EXERCISES_BY_TAB = {
  all: EXERCISES,
  ...Object.fromEntries(CATEGORIES.map((category) => [category, getExercisesInCategory(category)])),
};

function SelectionCounter({ selection, maxCount, style }) {
  const t = useTranslate();
  const { hasLargeText } = useLayout();
  const count = useObservable(selection, (items) => items.length);
  return (
    <AppText
      variant="label"
      color={COLORS.textSecondary}
      accessibilityLiveRegion="polite"
      style={style}
    >
      {t(hasLargeText ? "picker.shortCounter" : "picker.counter", { count, max: maxCount })}
    </AppText>
  );
}

/**
 * Replaces the content of the builder or the editor while exercises are chosen. Done calls
 * `onDone(items, tabId)`; so does Back, unless `onBack` takes them instead.
 */
export function ExercisePicker({
  initialItems,
  initialTabId = "all",
  maxCount,
  findLimit,
  onDone,
  onBack = onDone,
}) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isPortrait, getColumnCount } = useLayout();
  const scope = useNewFocusScope(EXERCISES_BY_TAB[initialTabId][0].id);
  const { selection, addExercise, toggleExercise } = useExerciseSelection(initialItems, findLimit);
  const [tabId, setTabId] = useState(initialTabId);
  const columnCount = isTV ? TV_COLUMN_COUNT : getColumnCount(SIZES.exerciseColumnMinWidth);

  const renderTile = useCallback(
    ({ id }) => (
      <ExerciseTile
        exerciseId={id}
        selection={selection}
        onToggle={toggleExercise}
        onAdd={addExercise}
      />
    ),
    [selection, toggleExercise, addExercise],
  );

  const goBack = () => onBack(selection.getValue(), tabId);
  const counterAndDone = (
    <Row style={styles.counterAndDone}>
      <SelectionCounter selection={selection} maxCount={maxCount} style={styles.counter} />
      <Button
        focusId="done"
        variant="primary"
        icon="checkmark"
        label={t("common.done")}
        onPress={() => onDone(selection.getValue(), tabId)}
      />
    </Row>
  );

  return (
    <Screen scope={scope} onBack={goBack} style={styles.screen}>
      <ScreenHeader title={t("picker.title")} hasControls onBack={goBack}>
        {!isPortrait && counterAndDone}
      </ScreenHeader>
      <Tabs
        tabIds={Object.keys(EXERCISES_BY_TAB)}
        selectedId={tabId}
        getLabel={(id) => t(`categories.${id}`)}
        onSelect={setTabId}
      />
      <Grid
        key={tabId}
        items={EXERCISES_BY_TAB[tabId]}
        columnCount={columnCount}
        renderCell={renderTile}
      />
      {isPortrait && counterAndDone}
      <RemoteHints hints={HINTS} />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: layout.select({ tv: SPACING.sm, portrait: SPACING.sm, landscape: SPACING.xs }) },
  counterAndDone: { justifyContent: "space-between" },
  counter: { flexShrink: 1 },
}));
