import { useTranslation } from "react-i18next";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { FOCUS_IDS } from "../../hooks/RoutineBuilderScreen/steps";
import { useExerciseRow } from "../../hooks/RoutineBuilderScreen/useExerciseRow";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { createStyles } from "../../ui/createStyles";
import { Icon } from "../../ui/Icon";
import { Stepper } from "../../ui/Stepper";
import { ExerciseTitle } from "./ExerciseTitle";

/** A row on a TV: OK picks it up and drops it, Left and Right set its time, held OK opens its menu. */
export function RemoteExerciseRow(props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { exerciseList, exerciseId, index } = props;
  const { timeControl, hasOwnTime } = useExerciseRow(props);
  const { movingId } = exerciseList;
  const isMoving = movingId === exerciseId;

  return (
    <Adjustable
      {...timeControl}
      focusId={FOCUS_IDS.getExerciseRow(index)}
      aria-selected={isMoving}
      style={[styles.row, isMoving && styles.movingRow]}
      onStep={(stepCount) => !movingId && timeControl.onStep(stepCount)}
      onPress={() => (movingId ? exerciseList.stopMoving() : exerciseList.startMoving(exerciseId))}
      onLongPress={movingId ? undefined : () => exerciseList.openMenu(exerciseId)}
      onFocus={() => movingId && exerciseList.moveTo(movingId, index)}
    >
      {(isFocused) => (
        <>
          <ExerciseTitle exerciseId={exerciseId} index={index} isFocused={isFocused} />
          {isMoving ? (
            <>
              <AppText variant="label">{t("builder.moving")}</AppText>
              <Icon name="swap-vertical" />
            </>
          ) : (
            <>
              {hasOwnTime && (
                <Badge label={t("builder.ownTime")} tone={isFocused ? "focused" : "warning"} />
              )}
              <Stepper isFocused={isFocused} {...timeControl} />
            </>
          )}
        </>
      )}
    </Adjustable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    height: SIZES.exerciseRowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  movingRow: { marginLeft: SPACING.xl },
}));
