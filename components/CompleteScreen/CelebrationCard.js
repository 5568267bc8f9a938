import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { describeScores } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { createStyles } from "../../ui/createStyles";
import { Measured } from "../../ui/Measured";
import { AnimatedPictogram } from "../shared/AnimatedPictogram";

const GRADIENT = {
  colors: [PHASE_COLORS.work.background, COLORS.surfaceFocused],
  start: [0, 0],
  end: [1, 1],
};
const FIGURE_RATIO = 0.92;

/** Where the figure ends below the top of a card that has no spare height, in design units. */
export const MIN_FIGURE_BOTTOM = SPACING.lg + SIZES.celebrationFigureMinHeight;

/** The celebrating figure, above the workout's `scores` if it has any. */
export function CelebrationCard({ scores, isNewBest, isPlaying, style }) {
  const styles = useStyles();
  const t = useTranslate();

  return (
    <View style={[styles.card, style]}>
      <LinearGradient {...GRADIENT} style={StyleSheet.absoluteFill} />
      <Measured style={styles.figure}>
        {({ width, height }) => (
          <AnimatedPictogram
            isPlaying={isPlaying}
            figureId="celebrate"
            width={width * FIGURE_RATIO}
            height={height * FIGURE_RATIO}
            color={COLORS.text}
          />
        )}
      </Measured>
      {scores.length > 0 && (
        <View accessible style={styles.score}>
          {isNewBest ? (
            <Badge icon="trophy" tone="solidWarning" label={t("common.newBest")} />
          ) : (
            <AppText variant="statLabel">{t("complete.score")}</AppText>
          )}
          <AppText
            testID="score"
            variant={scores.length === 1 ? "numeralStat" : "numeralXs"}
            align="center"
          >
            {describeScores(t, scores)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: { padding: SPACING.lg, overflow: "hidden", borderRadius: RADII.xl },
  figure: { flexGrow: 1, height: SIZES.celebrationFigureMinHeight },
  score: { alignItems: "center", gap: SPACING.xxs },
}));
