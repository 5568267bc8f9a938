import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useExerciseRow } from "../../hooks/RoutineBuilderScreen/useExerciseRow";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { Stepper } from "../../ui/Stepper";
import { ExerciseTitle } from "./ExerciseTitle";

/** A row on a phone, with a visible button for everything that the remote does with keys. */
export function TouchExerciseRow(props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isPortrait } = useLayout();
  const { draft, exerciseList, exerciseId, index } = props;
  const { name, timeControl, hasOwnTime } = useExerciseRow(props);

  const renderButton = (labelName, icon, onPress, isDisabled = false) => (
    <Button
      isIconOnly
      icon={icon}
      label={t(`builder.${labelName}`, { name })}
      isDisabled={isDisabled}
      style={styles.plainButton}
      onPress={onPress}
    />
  );
  const moveButtons = (
    <>
      {renderButton(
        "moveUp",
        "arrow-up",
        () => exerciseList.moveTo(exerciseId, index - 1),
        index === 0,
      )}
      {renderButton(
        "moveDown",
        "arrow-down",
        () => exerciseList.moveTo(exerciseId, index + 1),
        index === draft.exerciseIds.length - 1,
      )}
    </>
  );

  return (
    <View style={styles.row}>
      <Row gap={0} style={!isPortrait && styles.fill}>
        <ExerciseTitle exerciseId={exerciseId} index={index} />
        {isPortrait && moveButtons}
      </Row>
      <Row gap={0} style={styles.controls}>
        <Row gap={SPACING.sm} style={!isPortrait && styles.reversed}>
          <Stepper {...timeControl} />
          {hasOwnTime && (
            <Button
              isIconOnly
              variant="warning"
              icon="refresh"
              label={t("builder.sharedTimeFor", { name })}
              onPress={() => exerciseList.clearOwnTime(exerciseId)}
            />
          )}
        </Row>
        {!isPortrait && moveButtons}
        {renderButton("removeNamed", "trash-outline", () => exerciseList.remove(exerciseId))}
      </Row>
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  row: {
    flexDirection: layout.isPortrait ? "column" : "row",
    padding: layout.isPortrait ? SPACING.sm : SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  fill: { flex: 1 },
  controls: { justifyContent: "space-between" },
  // The reset button appears on the side where it does not displace the stepper under the finger.
  reversed: { flexDirection: "row-reverse" },
  plainButton: { backgroundColor: COLORS.transparent },
}));
