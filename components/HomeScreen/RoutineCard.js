import { memo } from "react";
import { useTranslation } from "react-i18next";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { listFeaturedExerciseIds } from "../../domain/blocks";
import { createRoutinePlan } from "../../domain/routines";
import { sumSegments } from "../../domain/segments";
import { useSegments } from "../../hooks/shared/useSegments";
import { describeSize } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatTotal } from "../../utils/formatDuration";
import { PictogramStrip } from "../shared/PictogramStrip";
import { WorkoutCard } from "./WorkoutCard";

const SLOT_COUNTS = { tv: 3, phone: 2 };
const MAX_SINGLE_LINE_NAME_LENGTH = 20;
// A longer total, such as "15485:10", leaves no room for the exercise count.
const MAX_TOTAL_LENGTH_WITH_COUNT = 6;

export const RoutineCard = memo(function RoutineCard({ routine, onOpen, onStart, onOpenMenu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const layout = useLayout();
  const totalText = formatTotal(sumSegments(useSegments(routine.blocks)));
  const countText = describeSize(t, routine.blocks);
  const nameVariant = routine.name.length > MAX_SINGLE_LINE_NAME_LENGTH ? "captionBold" : "label";

  return (
    <WorkoutCard
      plan={createRoutinePlan(routine)}
      details={[totalText, countText]}
      style={styles.card}
      onOpen={() => onOpen(routine.id)}
      onStart={onStart}
      onOpenMenu={() => onOpenMenu(routine)}
    >
      {(isFocused) => (
        <>
          <PictogramStrip
            exerciseIds={listFeaturedExerciseIds(routine.blocks)}
            maxCount={layout.select(SLOT_COUNTS)}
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
                {countText}
              </AppText>
            )}
          </Row>
        </>
      )}
    </WorkoutCard>
  );
});

const useStyles = createStyles((layout) => ({
  card: {
    width: layout.select(SIZES.routineCardWidth) * layout.fontScale,
    height: SIZES.routineCardHeight * layout.fontScale,
    marginVertical: SPACING.sm,
    marginLeft: SPACING.md,
  },
  totals: { alignItems: "baseline" },
  count: { flexShrink: 1 },
}));
