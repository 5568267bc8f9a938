import { useState } from "react";
import { useTranslation } from "react-i18next";
import { COLORS } from "../../constants/colors";
import { MAX_EXERCISE_COUNT } from "../../constants/limits";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useObservable } from "../../context/useObservable";
import { EXERCISES, getExercisesInCategory } from "../../domain/exercises";
import { useExerciseSelection } from "../../hooks/ExercisePickerScreen/useExerciseSelection";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { ALL_CATEGORIES, CategoryTabs } from "./CategoryTabs";
import { ExerciseGrid } from "./ExerciseGrid";

const HINTS = { ok: "toggle", back: "done" };

function SelectionCounter({ selection }) {
  const { t } = useTranslation();
  const count = useObservable(selection, (selectedIds) => selectedIds.length);
  return (
    <AppText variant="label" color={COLORS.textSecondary} accessibilityLiveRegion="polite">
      {t("picker.counter", { count, max: MAX_EXERCISE_COUNT })}
    </AppText>
  );
}

/**
 * Replaces the content of the builder or the editor while exercises are chosen. Done calls
 * `onDone(exerciseIds)`; so does Back, unless `onBack` takes the selection instead.
 */
export function ExercisePicker({ initialIds, onDone, onBack = onDone }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isPortrait } = useLayout();
  const scope = useNewFocusScope(EXERCISES[0].id);
  const { selection, toggleExercise } = useExerciseSelection(initialIds);
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const exercises = category === ALL_CATEGORIES ? EXERCISES : getExercisesInCategory(category);

  const goBack = () => onBack(selection.getValue());
  const counterAndDone = (
    <Row style={styles.counterAndDone}>
      <SelectionCounter selection={selection} />
      <Button
        variant="primary"
        icon="checkmark"
        label={t("common.done")}
        onPress={() => onDone(selection.getValue())}
      />
    </Row>
  );

  return (
    <Screen scope={scope} onBack={goBack} style={styles.screen}>
      <ScreenHeader title={t("picker.title")} hasControls onBack={goBack}>
        {!isPortrait && counterAndDone}
      </ScreenHeader>
      <CategoryTabs selectedCategory={category} onSelect={setCategory} />
      <ExerciseGrid
        key={category}
        exercises={exercises}
        selection={selection}
        onToggle={toggleExercise}
      />
      {isPortrait && counterAndDone}
      <RemoteHints hints={HINTS} />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: layout.select({ tv: SPACING.sm, portrait: SPACING.sm, landscape: SPACING.xs }) },
  counterAndDone: { justifyContent: "space-between" },
}));
