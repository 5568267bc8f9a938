import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { WORKOUTS } from "../../domain/workouts";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";
import { PictogramStrip } from "../shared/PictogramStrip";

const GRADIENT = {
  colors: [COLORS.surfaceFocused, PHASE_COLORS.work.background],
  start: [0, 0],
  end: [1, 0],
};
const FIGURE_IDS = ["lunges", "cross", "side-bend"];
const MIN_WIDTH_WITH_ALL_FIGURES = 385;

/** The card that opens the ready-made workouts on a phone. */
export function WorkoutsBanner({ onPress }) {
  const styles = useStyles();
  const t = useTranslate();
  const { hasLargeText, isPortrait, width } = useLayout();
  const title = t("workouts.title");
  const subtitle = t("workouts.count", { count: WORKOUTS.length });
  const figureIds = FIGURE_IDS.slice(0, isPortrait && width >= MIN_WIDTH_WITH_ALL_FIGURES ? 3 : 2);

  return (
    <Focusable
      focusId="workouts"
      label={`${title}, ${subtitle}`}
      style={styles.banner}
      onPress={onPress}
    >
      {() => (
        <>
          <LinearGradient {...GRADIENT} style={StyleSheet.absoluteFill} />
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption">{subtitle}</AppText>
          </View>
          {!hasLargeText && <PictogramStrip exerciseIds={figureIds} color={COLORS.text} />}
          <Icon name="chevron-forward" />
        </>
      )}
    </Focusable>
  );
}

const useStyles = createStyles(() => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
    overflow: "hidden",
  },
  text: { flex: 1 },
}));
