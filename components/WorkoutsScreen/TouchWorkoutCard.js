import { memo } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { listFeaturedExerciseIds } from "../../domain/blocks";
import { useWorkoutDetails } from "../../hooks/WorkoutsScreen/useWorkoutDetails";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Row } from "../../ui/Row";
import { PictogramTile } from "../shared/PictogramTile";
import { WorkoutBadges } from "./WorkoutBadges";

export const TouchWorkoutCard = memo(function TouchWorkoutCard({ workout, onOpen }) {
  const styles = useStyles();
  const details = useWorkoutDetails(workout);

  return (
    <Focusable
      focusId={workout.id}
      label={details.label}
      style={styles.card}
      onPress={() => onOpen(workout.id)}
    >
      {() => (
        <>
          <Row>
            <PictogramTile figureId={listFeaturedExerciseIds(workout.blocks)[0]} />
            <View style={styles.text}>
              <AppText variant="label">{details.plan.name}</AppText>
              <AppText variant="numeralSm">{details.totalText}</AppText>
            </View>
          </Row>
          <AppText variant="caption" color={COLORS.textSecondary} style={styles.description}>
            {details.description}
          </AppText>
          <WorkoutBadges {...details} />
        </>
      )}
    </Focusable>
  );
});

const useStyles = createStyles(() => ({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, backgroundColor: COLORS.surface },
  text: { flex: 1 },
  description: { flexGrow: 1 },
}));
