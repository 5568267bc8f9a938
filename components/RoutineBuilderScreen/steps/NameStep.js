import { View } from "react-native";
import { COLORS } from "../../../constants/colors";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { useRoutines } from "../../../context/userData";
import { NAME_COLUMNS, NO_WORD_INDEXES, offsetWordIndex } from "../../../domain/nameWords";
import { getUniqueName } from "../../../domain/routines";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { AppText, getFontSize } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { createStyles } from "../../../ui/createStyles";
import { Row } from "../../../ui/Row";
import { fitFontSize } from "../../../utils/fitFontSize";
import { WordWheel } from "./WordWheel";

const WIZARD_HINTS = {
  upDown: "changeWord",
  leftRight: "nextWord",
  ok: "save",
  holdOk: "originalName",
};
const OVERVIEW_HINTS = { ...WIZARD_HINTS, ok: "done" };

export function NameStep({ builder }) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const { isTV, isPhoneLandscape } = layout;
  const { draft, scope } = builder;
  const uniqueName = useRoutines((routines) => getUniqueName(draft.name, routines, draft.id));
  const restoreName = () => draft.setWordIndexes(NO_WORD_INDEXES);
  const nameSize = fitFontSize(uniqueName, {
    width: isPhoneLandscape ? SIZES.nameColumnWidth : layout.width - 2 * SPACING.xl,
    maxSize: getFontSize("display", layout),
    lineCount: isTV ? 1 : 2,
  });

  function turnWheel(columnIndex, offset) {
    const { words } = NAME_COLUMNS[columnIndex];
    draft.setWordIndexes((wordIndexes) =>
      wordIndexes.map((wordIndex, index) =>
        index === columnIndex ? offsetWordIndex(words, wordIndex, offset) : wordIndex,
      ),
    );
  }

  function focusColumn(columnIndex) {
    const footerFocusId = builder.isWizard ? FOCUS_IDS.leaveWizard : FOCUS_IDS.finish;
    if (columnIndex >= NAME_COLUMNS.length) scope.moveFocus(footerFocusId);
    else if (columnIndex >= 0) scope.moveFocus(FOCUS_IDS.getWordWheel(columnIndex));
  }

  return (
    <View style={styles.step}>
      <View style={styles.heading}>
        <View style={styles.name}>
          <AppText variant="display" role="heading" align="center" fontSize={nameSize}>
            {uniqueName}
          </AppText>
        </View>
        <View style={styles.action}>
          {isTV || draft.name === draft.originalName ? (
            <AppText variant="legend" align="center" color={COLORS.textSecondary}>
              {t("builder.nameHint")}
            </AppText>
          ) : (
            <Button
              focusId="original-name"
              isIconOnly={layout.hasLargeText}
              icon="refresh"
              label={t("hints.originalName")}
              onPress={restoreName}
            />
          )}
        </View>
      </View>
      <Row gap={isTV ? SPACING.lg : SPACING.xs} style={styles.wheels}>
        {NAME_COLUMNS.map(({ id, words }, columnIndex) => (
          <WordWheel
            key={id}
            focusId={FOCUS_IDS.getWordWheel(columnIndex)}
            hints={builder.isWizard ? WIZARD_HINTS : OVERVIEW_HINTS}
            columnLabel={t(`builder.columns.${id}`)}
            words={words}
            wordIndex={draft.wordIndexes[columnIndex]}
            onTurn={(offset) => turnWheel(columnIndex, offset)}
            onMoveSideways={(offset) => focusColumn(columnIndex + offset)}
            onConfirm={builder.advance}
            onRestore={restoreName}
          />
        ))}
      </Row>
    </View>
  );
}

// The name and the button have slots of their own, so that no word moves the wheels.
const useStyles = createStyles((layout) => ({
  step: {
    flex: 1,
    flexDirection: layout.isPhoneLandscape ? "row" : "column",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  heading: {
    justifyContent: "center",
    width: layout.isPhoneLandscape ? SIZES.nameColumnWidth : "100%",
  },
  name: { height: layout.select(SIZES.nameHeight), justifyContent: "center" },
  action: {
    height: layout.select({ tv: SIZES.hintRow, phone: SIZES.touchTarget }),
    alignItems: "center",
    justifyContent: "center",
  },
  wheels: { flex: layout.isPhoneLandscape ? 1 : undefined, justifyContent: "center" },
}));
