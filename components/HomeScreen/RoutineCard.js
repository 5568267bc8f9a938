import { memo } from "react";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useRoutineDetails } from "../../hooks/HomeScreen/useRoutineDetails";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { PictogramStrip } from "../shared/PictogramStrip";
import { WorkoutCard } from "./WorkoutCard";

const PICTOGRAM_COUNT = 3;
const MAX_SINGLE_LINE_NAME_LENGTH = 20;
// A longer total, such as "15485:10", leaves no room for the exercise count.
const MAX_TOTAL_LENGTH_WITH_COUNT = 6;

export const RoutineCard = memo(function RoutineCard({ routine, onOpen, onStart, onOpenMenu }) {
  const styles = useStyles();
  const { plan, totalText, sizeText, exerciseIds } = useRoutineDetails(routine);
  const nameVariant = routine.name.length > MAX_SINGLE_LINE_NAME_LENGTH ? "captionBold" : "label";

  return (
    <WorkoutCard
      plan={plan}
      details={[totalText, sizeText]}
      style={styles.card}
      onOpen={() => onOpen(routine.id)}
      onStart={onStart}
      onOpenMenu={() => onOpenMenu(routine)}
    >
      {(isFocused) => (
        <>
          <PictogramStrip
            exerciseIds={exerciseIds}
            maxCount={PICTOGRAM_COUNT}
            color={isFocused ? COLORS.text : COLORS.accent}
          />
          <AppText variant={nameVariant} numberOfLines={2}>
            {routine.name}
          </AppText>
          <Row gap={SPACING.sm} style={styles.totals}>
            <AppText variant="numeralSm">{totalText}</AppText>
            {totalText.length <= MAX_TOTAL_LENGTH_WITH_COUNT && (
              <AppText
                variant="caption"
                numberOfLines={1}
                color={isFocused ? COLORS.text : COLORS.textSecondary}
                style={styles.count}
              >
                {sizeText}
              </AppText>
            )}
          </Row>
        </>
      )}
    </WorkoutCard>
  );
});

const useStyles = createStyles(() => ({
  card: {
    width: SIZES.routineCardWidth,
    height: SIZES.routineCardHeight,
    marginVertical: SPACING.sm,
    marginLeft: SPACING.md,
  },
  totals: { alignItems: "baseline" },
  count: { flexShrink: 1 },
}));
