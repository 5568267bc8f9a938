import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { FOCUS_OUTLINE, PICTOGRAM_SIZES, SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useObservable } from "../../context/useObservable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { AnimatedPictogram } from "../shared/AnimatedPictogram";
import { Pictogram } from "../shared/Pictogram";

export const TILE_MARGIN = { tv: FOCUS_OUTLINE.width + FOCUS_OUTLINE.offset, phone: SPACING.xs };

export const ExerciseTile = memo(function ExerciseTile({ exercise, selection, onToggle }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, scale } = useLayout();
  const position = useObservable(selection, (selectedIds) => selectedIds.indexOf(exercise.id) + 1);
  const isSelected = position > 0;

  return (
    <Focusable
      focusId={exercise.id}
      role="checkbox"
      isSequence
      label={
        isSelected ? t("picker.selectedTile", { name: exercise.name, position }) : exercise.name
      }
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={() => onToggle(exercise.id)}
    >
      {(isFocused) => {
        const pictogramProps = {
          exerciseId: exercise.id,
          size: (isTV ? PICTOGRAM_SIZES.xl : PICTOGRAM_SIZES.lg) * scale,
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
              <AppText variant="bodyBold" align="center" numberOfLines={2}>
                {exercise.name}
              </AppText>
            </View>
            {isSelected && (
              <View style={styles.badge}>
                <AppText variant="captionBold" color={COLORS.onAccent}>
                  {position}
                </AppText>
              </View>
            )}
          </>
        );
      }}
    </Focusable>
  );
});

const useStyles = createStyles((layout) => ({
  tile: {
    height: layout.select(SIZES.exerciseTileHeight) * layout.fontScale,
    margin: layout.select(TILE_MARGIN),
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    alignItems: "center",
    backgroundColor: COLORS.surface,
  },
  selectedTile: { backgroundColor: COLORS.surfaceSelected },
  name: { flex: 1, justifyContent: "center" },
  badge: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    width: SIZES.badge,
    height: SIZES.badge,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
}));
