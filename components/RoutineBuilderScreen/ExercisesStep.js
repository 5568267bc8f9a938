import { useTranslation } from "react-i18next";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { FOCUS_IDS } from "../../hooks/RoutineBuilderScreen/steps";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { EmptyState } from "../../ui/EmptyState";
import { ALL_DIRECTIONS, FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { ScrollArea } from "../../ui/ScrollArea";
import { RemoteExerciseRow } from "./RemoteExerciseRow";
import { TouchExerciseRow } from "./TouchExerciseRow";

export function ExercisesStep({ builder }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const { draft, exerciseList } = builder;
  const chooseProps = {
    focusId: FOCUS_IDS.chooseExercises,
    icon: "add",
    onPress: builder.openPicker,
  };

  if (draft.exerciseIds.length === 0) {
    return (
      <FocusGroup key="empty" autoFocus style={styles.list}>
        <ScrollArea>
          <EmptyState
            icon="barbell"
            title={t("builder.emptyTitle")}
            message={t("builder.emptyMessage")}
          >
            <Button variant="primary" label={t("picker.title")} {...chooseProps} />
          </EmptyState>
        </ScrollArea>
      </FocusGroup>
    );
  }

  const countText = t("common.exerciseCount", { count: draft.exerciseIds.length });
  const toolbar = (
    <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={styles.toolbar}>
      <AppText
        variant={isTV ? "label" : "bodyBold"}
        color={COLORS.textSecondary}
        style={styles.summary}
      >
        {builder.isEditing ? `${draft.name} · ${countText}` : countText}
      </AppText>
      <Button label={t("builder.addExercises")} {...chooseProps} />
    </FocusGroup>
  );

  // Remote rows are keyed by index: in move mode focus moves natively, and the exercise follows it.
  const rows = draft.exerciseIds.map((exerciseId, index) => {
    const rowProps = { draft, exerciseList, exerciseId, index };
    return isTV ? (
      <RemoteExerciseRow key={index} {...rowProps} />
    ) : (
      <TouchExerciseRow key={exerciseId} {...rowProps} />
    );
  });

  return (
    <>
      {isTV && toolbar}
      <FocusGroup traps={exerciseList.movingId ? ALL_DIRECTIONS : []} style={styles.list}>
        <ScrollArea>
          {!isTV && toolbar}
          {rows}
        </ScrollArea>
      </FocusGroup>
    </>
  );
}

const useStyles = createStyles(() => ({
  toolbar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  summary: { flexGrow: 1 },
  list: { flex: 1 },
}));
