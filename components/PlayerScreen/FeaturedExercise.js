import { View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { LINE_HEIGHT_RATIO } from "../../constants/typography";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { getSide } from "../../domain/progress";
import { useIsPaused, useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { describeItem, getExerciseName } from "../../i18n/describeWorkout";
import { AppText, getFontSize } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Icon } from "../../ui/Icon";
import { fitFontSize } from "../../utils/fitFontSize";
import { AnimatedPictogram } from "../shared/AnimatedPictogram";
import { SideLabel } from "./SideLabel";

const PRESET_ICON_RATIO = 0.72;
// A lower box has the figure beside the text, in this share of its width.
const MIN_STACKED_HEIGHT = 170;
const SIDE_FIGURE_RATIO = 0.34;
const STACKED_FIGURE_RATIO = 0.8;
const MIN_ADVICE_HEIGHT = 110;
const LABEL_HEIGHT = 30;

/** Returns the sizes of the figure and the name in a box of `width` and `height`. */
function fitContent({ width, height, name, hasLabel, hasAdvice }, layout) {
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const textWidth = isStacked ? width : width * (1 - SIDE_FIGURE_RATIO) - SPACING.md;
  const maxSize = getFontSize("exerciseName", layout);
  const oneLineSize = fitFontSize(name, { width: textWidth, maxSize });
  // The name stays larger than the following card's, by wrapping if it must.
  const lineCount = oneLineSize > getFontSize("followingName", layout) + SPACING.xs ? 1 : 2;
  const adviceHeight = hasAdvice
    ? getFontSize("advice", layout) * LINE_HEIGHT_RATIO * (isStacked ? 1 : 2)
    : 0;
  const otherHeight = (hasLabel ? LABEL_HEIGHT : 0) + adviceHeight;
  const nameSize = Math.min(
    lineCount === 1
      ? oneLineSize
      : fitFontSize(name, { width: textWidth, maxSize: getFontSize("title", layout), lineCount }),
    (height - otherHeight) / lineCount / LINE_HEIGHT_RATIO,
  );
  const textHeight = otherHeight + nameSize * lineCount * LINE_HEIGHT_RATIO;
  const figureBox = isStacked
    ? { width: width * STACKED_FIGURE_RATIO, height: height - textHeight - SPACING.md }
    : { width: width * SIDE_FIGURE_RATIO, height };
  return { isStacked, nameSize, figureBox };
}

function PhaseFigure({ session, hasStarted, ...pictogramProps }) {
  const isPaused = useIsPaused(session);
  return <AnimatedPictogram isPlaying={hasStarted && !isPaused} {...pictogramProps} />;
}

/**
 * The exercise in progress, or the next one with its form advice. A preset without exercises shows
 * its own name, with a boxer or its icon. The figure is still until `hasStarted`.
 */
export function FeaturedExercise({
  width,
  height,
  plan,
  session,
  phase,
  featuredPhase,
  hasStarted,
}) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const side = useSessionValue(session, (snapshot) => getSide(phase, snapshot));
  const color = PHASE_COLORS[phase.kind].text;
  const [item] = featuredPhase.items;
  const { exerciseId } = item;
  const figureId = exerciseId ?? (phase.block.hasBell ? "shadow-boxing" : null);
  const isUpcoming = featuredPhase !== phase && exerciseId !== null;
  const hasAdvice = isUpcoming && height >= MIN_ADVICE_HEIGHT;

  function getName() {
    if (exerciseId === null) return plan.name;
    if (isUpcoming) return describeItem(t, item);
    // The dial shows the reps of an untimed phase, and the label shows the side.
    return phase.isUntimed
      ? getExerciseName(t, exerciseId)
      : describeItem(t, { ...item, side: undefined });
  }
  const name = getName();
  const hasLabel = isUpcoming || side !== undefined;
  const { isStacked, nameSize, figureBox } = fitContent(
    { width, height, name, hasLabel, hasAdvice },
    layout,
  );
  const align = isStacked ? "center" : "left";

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {figureId === null ? (
        <Icon
          name={plan.icon}
          size={Math.min(figureBox.width, figureBox.height) * PRESET_ICON_RATIO}
          color={color}
        />
      ) : (
        <PhaseFigure
          session={session}
          hasStarted={hasStarted}
          figureId={figureId}
          {...figureBox}
          color={color}
          isMirrored={(side ?? item.side ?? "left") !== "left"}
        />
      )}
      <View style={isStacked ? styles.stackedText : styles.sideText}>
        {hasLabel && (
          <View style={styles.label}>
            {isUpcoming ? (
              <AppText variant="statLabel" color={color}>
                {t(phase.kind === "getReady" ? "player.firstUp" : "player.nextUp")}
              </AppText>
            ) : (
              <SideLabel side={side} kind={phase.kind} />
            )}
          </View>
        )}
        <AppText
          testID="exercise-name"
          variant="exerciseName"
          color={color}
          align={align}
          fontSize={nameSize}
        >
          {name}
        </AppText>
        {hasAdvice && (
          <AppText variant="advice" color={color} align={align}>
            {t(`advice.${exerciseId}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  stack: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
  stackedText: { alignSelf: "stretch", alignItems: "center" },
  sideText: { flexShrink: 1, alignItems: "flex-start" },
  label: { height: LABEL_HEIGHT, justifyContent: "center" },
}));
