import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { LINE_HEIGHT_RATIO } from "../../constants/typography";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { sumSegments } from "../../domain/segments";
import { AppText, getFontSize } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { formatTotal } from "../../utils/formatDuration";
import { Timeline } from "./Timeline";

const MAX_FULL_SIZE_TOTAL_LENGTH = 5;

/** The live total and timeline of `segments`, above `children`. No total changes its height. */
export function PlanSummary({ segments, totalVariant = "numeralTotal", style, children }) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const totalText = formatTotal(sumSegments(segments));
  const fullSize = getFontSize(totalVariant, layout);

  return (
    <View style={[styles.panel, style]}>
      <View>
        <AppText variant="overline" align="center" color={COLORS.textSecondary}>
          {t("editor.totalTime")}
        </AppText>
        <AppText
          testID="total-time"
          variant={totalVariant}
          align="center"
          fontSize={fullSize * Math.min(1, MAX_FULL_SIZE_TOTAL_LENGTH / totalText.length)}
          style={{ lineHeight: fullSize * layout.scale * LINE_HEIGHT_RATIO }}
        >
          {totalText}
        </AppText>
      </View>
      <Timeline
        segments={segments}
        height={layout.isTV ? TIMELINE_HEIGHTS.xl : TIMELINE_HEIGHTS.lg}
        style={styles.timeline}
      />
      {children}
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  panel: {
    alignItems: "center",
    justifyContent: "center",
    gap: layout.select({ tv: SPACING.md, portrait: SPACING.sm, landscape: SPACING.xs }),
    padding: layout.select({ tv: SPACING.lg, portrait: SPACING.lg, landscape: SPACING.md }),
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
  },
  timeline: { alignSelf: "stretch" },
}));
