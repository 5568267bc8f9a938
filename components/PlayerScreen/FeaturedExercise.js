import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { ICON_SIZES, SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { getExercise } from "../../domain/exercises";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Icon } from "../../ui/Icon";
import { Measured } from "../../ui/Measured";
import { Row } from "../../ui/Row";
import { AnimatedPictogram } from "../shared/AnimatedPictogram";

const MAX_LARGE_NAME_LENGTH = 17;
const PRESET_ICON_RATIO = 0.72;

/**
 * The exercise in progress, or the next one with its form advice. Without an `exerciseId` it shows
 * the workout's own name and icon.
 */
export const FeaturedExercise = memo(function FeaturedExercise({
  plan,
  exerciseId,
  phaseKind,
  isSecondSide,
  isPlaying,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, scale } = useLayout();
  const { text: color, background } = PHASE_COLORS[phaseKind];
  const name = getExercise(exerciseId)?.name ?? plan.name;
  const isUpcoming = phaseKind !== "work" && exerciseId !== null;
  const align = isTV ? "center" : "left";
  const [largeVariant, smallVariant] = isTV ? ["display", "title"] : ["title", "label"];

  function renderFigure({ width, height }) {
    const size = Math.min(width, height);
    if (exerciseId === null) {
      return <Icon name={plan.icon} size={(size / scale) * PRESET_ICON_RATIO} color={color} />;
    }
    return (
      <AnimatedPictogram
        exerciseId={exerciseId}
        size={size}
        color={color}
        isMirrored={isSecondSide}
        isPlaying={isPlaying}
      />
    );
  }

  return (
    <View style={styles.featured}>
      <Measured style={styles.figure}>{renderFigure}</Measured>
      <View style={styles.text}>
        {isUpcoming && (
          <AppText variant="overline" color={color}>
            {t(phaseKind === "getReady" ? "player.firstUp" : "player.nextUp")}
          </AppText>
        )}
        {isSecondSide && (
          <Row gap={SPACING.sm} style={[styles.switchSides, { backgroundColor: color }]}>
            <Icon name="swap-horizontal" size={ICON_SIZES.sm} color={background} />
            <AppText variant="label" color={background}>
              {t("player.switchSides")}
            </AppText>
          </Row>
        )}
        <AppText
          testID="exercise-name"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? smallVariant : largeVariant}
          color={color}
          align={align}
          numberOfLines={2}
        >
          {name}
        </AppText>
        {isUpcoming && (
          <AppText
            variant={isTV ? "body" : "caption"}
            color={color}
            align={align}
            numberOfLines={2}
          >
            {t(`advice.${exerciseId}`)}
          </AppText>
        )}
      </View>
    </View>
  );
});

const useStyles = createStyles((layout) => ({
  featured: {
    flex: 1,
    flexDirection: layout.isTV ? "column" : "row",
    justifyContent: "center",

    gap: layout.select({ tv: SPACING.xs, phone: SPACING.md }),
  },
  figure: layout.isTV ? { flex: 1 } : { width: "32%" },
  text: {
    // On a TV the text has a fixed slot, so that the figure above it keeps its size between phases.
    height: layout.isTV ? SIZES.playerExerciseTextHeight : undefined,
    flexShrink: layout.isTV ? 0 : 1,
    justifyContent: "center",
    alignItems: layout.isTV ? "center" : "flex-start",
  },
  switchSides: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
  },
}));
