import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { listExerciseIds } from "../../domain/blocks";
import { describeEquipment, getExerciseName } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { createStyles } from "../../ui/createStyles";

/** The exercises that a preset's `plan` will really play, and what they need. */
export function PresetExercises({ plan }) {
  const styles = useStyles();
  const t = useTranslate();
  const names = listExerciseIds(plan.blocks).map((exerciseId) => getExerciseName(t, exerciseId));
  if (names.length === 0) return null;

  return (
    <View style={styles.exercises}>
      <AppText
        testID="preset-exercises"
        variant="exerciseList"
        align="center"
        color={COLORS.textSecondary}
      >
        {names.join(", ")}
      </AppText>
      <Badge label={describeEquipment(t, plan.blocks)} />
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  exercises: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: layout.isTV ? 0 : SPACING.sm,
  },
}));
