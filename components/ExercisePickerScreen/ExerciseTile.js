import { memo } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useObservable } from "../../context/useObservable";
import { getExerciseName } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { AnimatedPictogram } from "../shared/AnimatedPictogram";
import { Pictogram } from "../shared/Pictogram";

/** Returns the positions of `exerciseId` among `items` as text, such as "1, 3". */
function formatPositions(items, exerciseId) {
  return items
    .flatMap((item, index) => (item.exerciseId === exerciseId ? index + 1 : []))
    .join(", ");
}

export const ExerciseTile = memo(function ExerciseTile({ exerciseId, selection, onToggle, onAdd }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, select } = useLayout();
  const positions = useObservable(selection, (items) => formatPositions(items, exerciseId));
  const isSelected = positions !== "";
  const itemCount = positions.split(",").length;
  const name = getExerciseName(t, exerciseId);

  return (
    <View style={styles.frame}>
      <Focusable
        focusId={exerciseId}
        role="checkbox"
        isSequence
        label={isSelected ? t("picker.selectedTile", { name, positions }) : name}
        aria-checked={isSelected}
        style={[styles.tile, isSelected && styles.selectedTile]}
        onPress={() => onToggle(exerciseId)}
        onLongPress={() => onAdd(exerciseId)}
      >
        {(isFocused) => {
          const pictogramProps = {
            figureId: exerciseId,
            ...select(SIZES.tilePictogram),
            color: isFocused || isSelected ? COLORS.text : COLORS.accent,
          };
          return (
            <>
              {isFocused ? (
                <AnimatedPictogram isPlaying {...pictogramProps} />
              ) : (
                <Pictogram {...pictogramProps} />
              )}
              <View style={styles.name}>
                <AppText variant="bodyBold" align="center">
                  {name}
                </AppText>
              </View>
              {isSelected && (
                <View style={styles.badge}>
                  <AppText variant="tabLabel" color={COLORS.onAccent}>
                    {itemCount > 2 ? t("common.reps", { count: itemCount }) : positions}
                  </AppText>
                </View>
              )}
            </>
          );
        }}
      </Focusable>
      {isSelected && !isTV && (
        <Button
          isIconOnly
          focusId={`${exerciseId}:add`}
          variant="plainAccent"
          icon="add-circle"
          label={t("picker.addAgain", { name })}
          style={styles.addButton}
          onPress={() => onAdd(exerciseId)}
        />
      )}
    </View>
  );
});

const useStyles = createStyles((layout) => ({
  frame: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: layout.select(SIZES.exerciseTileHeight),
    padding: SPACING.xs,
    paddingTop: layout.select({ tv: SPACING.md, phone: SPACING.xl + SPACING.xs }),
    alignItems: "center",
    backgroundColor: COLORS.surface,
  },
  selectedTile: { backgroundColor: COLORS.surfaceSelected },
  name: { flexGrow: 1, justifyContent: "center" },
  badge: {
    position: "absolute",
    top: SPACING.sm,
    left: SPACING.sm,
    minWidth: SIZES.badge,
    height: SIZES.badge,
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  addButton: {
    position: "absolute",
    top: 0,
    right: 0,
    justifyContent: "flex-start",
    alignItems: "flex-end",
    padding: SPACING.sm,
  },
}));
