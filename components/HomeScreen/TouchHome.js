import { useCallback } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useScrollToRoutine } from "../../hooks/HomeScreen/useScrollToRoutine";
import { useShowLimit } from "../../hooks/shared/useShowLimit";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { Grid } from "../../ui/Grid";
import { Row } from "../../ui/Row";
import { ScrollArea } from "../../ui/ScrollArea";
import { PictogramStrip } from "../shared/PictogramStrip";
import { RoutineListItem } from "./RoutineListItem";
import { RoutinesHint } from "./RoutinesHint";
import { SectionHeading } from "./SectionHeading";
import { WorkoutsBanner } from "./WorkoutsBanner";

const HINT_FIGURE_IDS = ["squats", "push-ups", "jumping-jacks"];

function RoutinesHeader({ routineList: { limitName }, onNew }) {
  const styles = useStyles();
  const t = useTranslate();
  const showLimit = useShowLimit();

  return (
    <Row gap={SPACING.sm} style={styles.routinesHeader}>
      <SectionHeading>{t("home.routines")}</SectionHeading>
      <Button
        focusId="new-routine"
        icon={limitName ? "lock-closed" : "add"}
        label={t("home.newRoutine")}
        isDisabled={Boolean(limitName)}
        onPress={onNew}
        onDisabledPress={() => showLimit(limitName)}
      />
    </Row>
  );
}

/** Home on a phone: the presets and Workouts, above the routines in portrait and beside them otherwise. */
export function TouchHome({
  header,
  presets,
  routineList,
  focusRequest,
  onOpenWorkouts,
  onNew,
  onOpen,
  onStart,
  onOpenMenu,
}) {
  const styles = useStyles();
  const t = useTranslate();
  const { isPortrait, getColumnCount } = useLayout();
  const { routines, readError } = routineList;
  const listRef = useScrollToRoutine(routines, focusRequest);
  const columnCount = isPortrait ? getColumnCount(SIZES.listColumnMinWidth) : 1;

  const renderRoutine = useCallback(
    (routine) => (
      <RoutineListItem
        routine={routine}
        onOpen={onOpen}
        onStart={onStart}
        onOpenMenu={onOpenMenu}
      />
    ),
    [onOpen, onStart, onOpenMenu],
  );

  const choices = (
    <>
      {isPortrait && <SectionHeading>{t("home.presets")}</SectionHeading>}
      {presets}
      <WorkoutsBanner onPress={onOpenWorkouts} />
    </>
  );
  const listHeader = (
    <>
      {isPortrait && choices}
      <RoutinesHeader routineList={routineList} onNew={onNew} />
    </>
  );

  return (
    <>
      {header}
      <View style={styles.columns}>
        {!isPortrait && (
          <View style={styles.choicesColumn}>
            <ScrollArea>{choices}</ScrollArea>
          </View>
        )}
        {routines.length === 0 ? (
          <ScrollArea>
            {listHeader}
            <View style={styles.emptyHint}>
              {!readError && <PictogramStrip exerciseIds={HINT_FIGURE_IDS} />}
              <RoutinesHint readError={readError} align="center" />
            </View>
          </ScrollArea>
        ) : (
          <Grid
            ref={listRef}
            items={routines}
            columnCount={columnCount}
            renderCell={renderRoutine}
            ListHeaderComponent={<View style={styles.listHeader}>{listHeader}</View>}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  columns: { flex: 1, flexDirection: "row", gap: SPACING.lg, marginTop: SPACING.sm },
  choicesColumn: { width: "50%" },
  listHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  routinesHeader: { flexWrap: "wrap", justifyContent: "space-between" },
  emptyHint: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
    borderColor: COLORS.surfaceRaised,
  },
}));
