import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { FOCUS_OUTLINE, SIZES, TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useObservable } from "../../context/useObservable";
import { listFeaturedExerciseIds } from "../../domain/blocks";
import { useWorkoutDetails } from "../../hooks/WorkoutsScreen/useWorkoutDetails";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Measured } from "../../ui/Measured";
import { AnimatedPictogram } from "../shared/AnimatedPictogram";
import { Timeline } from "../shared/Timeline";
import { WorkoutBadges } from "./WorkoutBadges";

const MAX_FIGURE_WIDTH = 180;

/** Describes the workout in the observable `focusedWorkout`, on a TV. */
export function WorkoutPanel({ focusedWorkout }) {
  const styles = useStyles();
  const isVisible = useIsFocused();
  const workout = useObservable(focusedWorkout);
  const details = useWorkoutDetails(workout);
  const [figureId] = listFeaturedExerciseIds(workout.blocks);

  return (
    <View testID="workout-panel" style={styles.panel}>
      <Measured style={styles.figure}>
        {({ height }) => (
          <AnimatedPictogram
            figureId={figureId}
            width={MAX_FIGURE_WIDTH}
            height={height}
            color={COLORS.text}
            isPlaying={isVisible}
          />
        )}
      </Measured>
      <AppText variant="heading">{details.plan.name}</AppText>
      <AppText variant="caption" color={COLORS.textSecondary} style={styles.description}>
        {details.description}
      </AppText>
      <WorkoutBadges {...details} />
      <AppText variant="numeralStat">{details.totalText}</AppText>
      <Timeline segments={details.segments} height={TIMELINE_HEIGHTS.md} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  panel: {
    position: "absolute",
    top: FOCUS_OUTLINE.width + FOCUS_OUTLINE.offset,
    bottom: FOCUS_OUTLINE.width + FOCUS_OUTLINE.offset,
    right: 0,
    width: SIZES.workoutPanelWidth,
    gap: SPACING.xs + SPACING.xxs,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
    pointerEvents: "none",
  },
  figure: { flex: 1 },
  description: { minHeight: SPACING.xxl + SPACING.sm },
}));
