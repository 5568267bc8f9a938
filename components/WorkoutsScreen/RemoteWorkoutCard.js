import { memo } from "react";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { listFeaturedExerciseIds } from "../../domain/blocks";
import { useSaveCopy } from "../../hooks/shared/useSaveCopy";
import { useWorkoutDetails } from "../../hooks/WorkoutsScreen/useWorkoutDetails";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Row } from "../../ui/Row";
import { isPlayKey } from "../../utils/isPlayKey";
import { PictogramStrip } from "../shared/PictogramStrip";

const HINTS = { ok: "open", playPause: "startNow", holdOk: "saveCopy" };
const PICTOGRAM_COUNT = 4;

export const RemoteWorkoutCard = memo(function RemoteWorkoutCard({
  workout,
  onOpen,
  onStart,
  onFocus,
}) {
  const styles = useStyles();
  const saveCopy = useSaveCopy();
  const { plan, label, totalText, levelText } = useWorkoutDetails(workout);

  return (
    <Focusable
      focusId={workout.id}
      label={label}
      hints={HINTS}
      style={styles.card}
      onPress={() => onOpen(workout.id)}
      onLongPress={() => saveCopy(plan)}
      onKey={({ key }) => isPlayKey(key) && onStart(plan)}
      onFocus={() => onFocus(workout)}
    >
      {(isFocused) => (
        <>
          <PictogramStrip
            exerciseIds={listFeaturedExerciseIds(plan.blocks).slice(0, PICTOGRAM_COUNT)}
            color={isFocused ? COLORS.text : COLORS.accent}
          />
          <AppText variant="label" style={styles.name}>
            {plan.name}
          </AppText>
          <Row gap={SPACING.sm} style={styles.totals}>
            <AppText variant="numeralSm">{totalText}</AppText>
            <AppText variant="caption" color={isFocused ? COLORS.text : COLORS.textSecondary}>
              {levelText}
            </AppText>
          </Row>
        </>
      )}
    </Focusable>
  );
});

const useStyles = createStyles(() => ({
  card: {
    height: SIZES.workoutCardHeight,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.surface,
  },
  name: { marginTop: SPACING.xxs },
  totals: { alignItems: "baseline" },
}));
