import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useRoutines } from "../../context/userData";
import { findWordIndexes, joinWords, offsetWordIndex } from "../../domain/nameWords";
import { getUniqueName } from "../../domain/routines";
import { FOCUS_IDS } from "../../hooks/RoutineBuilderScreen/steps";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { WordWheel } from "./WordWheel";

const COLUMN_NAMES = ["adjective", "focus", "type"];
const NAME_VARIANTS = { tv: "display", portrait: "title", landscape: "heading" };
const FIRST_WORD_INDEXES = [0, 0, 0];

export function NameStep({ builder }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, isPortrait, select } = useLayout();
  const { draft, scope } = builder;
  const uniqueName = useRoutines((routines) => getUniqueName(draft.name, routines, draft.id));
  const columns = COLUMN_NAMES.map((columnName) =>
    t(`builder.words.${columnName}`, { returnObjects: true }),
  );
  const getWordIndexes = (name) => findWordIndexes(columns, name) ?? FIRST_WORD_INDEXES;

  function turnWheel(columnIndex, offset) {
    builder.updateDraft((current) => {
      const wordIndexes = getWordIndexes(current.name).map((wordIndex, index) =>
        index === columnIndex ? offsetWordIndex(columns[index], wordIndex, offset) : wordIndex,
      );
      return { ...current, name: joinWords(columns, wordIndexes) };
    });
  }

  function focusColumn(columnIndex) {
    if (columnIndex >= columns.length) scope.moveFocus(FOCUS_IDS.save);
    else if (columnIndex >= 0) scope.moveFocus(FOCUS_IDS.getWordWheel(columnIndex));
    else if (builder.isEditing) scope.moveFocus(FOCUS_IDS.getStepTab("name"));
  }

  return (
    <View style={styles.step}>
      <View>
        <AppText variant={select(NAME_VARIANTS)} role="heading" align="center" numberOfLines={2}>
          {uniqueName}
        </AppText>
        {isPortrait && (
          <AppText variant="caption" align="center" color={COLORS.textSecondary}>
            {t("builder.nameHint")}
          </AppText>
        )}
      </View>
      <Row gap={isTV ? SPACING.lg : SPACING.xs} style={styles.wheels}>
        {columns.map((words, columnIndex) => (
          <WordWheel
            key={COLUMN_NAMES[columnIndex]}
            focusId={FOCUS_IDS.getWordWheel(columnIndex)}
            columnLabel={t(`builder.columns.${COLUMN_NAMES[columnIndex]}`)}
            words={words}
            wordIndex={getWordIndexes(draft.name)[columnIndex]}
            onTurn={(offset) => turnWheel(columnIndex, offset)}
            onMoveSideways={(offset) => focusColumn(columnIndex + offset)}
            onConfirm={builder.advance}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  step: {
    flex: 1,
    justifyContent: "center",
    gap: layout.select({ tv: SPACING.md, portrait: SPACING.md, landscape: 0 }),
  },
  wheels: { justifyContent: "center" },
}));
