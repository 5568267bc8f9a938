import { COLORS } from "../../constants/colors";
import { PICTOGRAM_SIZES, SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { getExercise } from "../../domain/exercises";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { Pictogram } from "../shared/Pictogram";

/** The position, pictogram and name that begin a row of the exercise list. */
export function ExerciseTitle({ exerciseId, index, isFocused = false }) {
  const styles = useStyles();
  const { isTV, scale } = useLayout();

  return (
    <Row gap={isTV ? SPACING.md : SPACING.sm} style={styles.fill}>
      <AppText
        variant="bodyBold"
        align="center"
        color={isFocused ? COLORS.text : COLORS.textSecondary}
        style={styles.position}
      >
        {index + 1}
      </AppText>
      <Pictogram
        exerciseId={exerciseId}
        size={PICTOGRAM_SIZES.sm * scale}
        color={isFocused ? COLORS.text : COLORS.accent}
      />
      <AppText variant="label" numberOfLines={isTV ? 2 : 3} style={styles.fill}>
        {getExercise(exerciseId).name}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
  position: { minWidth: SIZES.badge },
}));
