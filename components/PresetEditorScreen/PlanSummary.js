import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES, TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { LINE_HEIGHT_RATIO, TEXT_VARIANTS } from "../../constants/typography";
import { useLayout } from "../../context/LayoutContext";
import { getTotalSec, getTotalSecByKind } from "../../domain/phases";
import { usePhases } from "../../hooks/shared/usePhases";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";
import { Dot } from "../shared/Dot";
import { PictogramStrip } from "../shared/PictogramStrip";
import { Timeline } from "../shared/Timeline";

const MAX_FULL_SIZE_TOTAL_LENGTH = 5;
const PICTOGRAM_SLOT_COUNT = 7;

/** The live total, timeline and time per phase kind of `plan`.  */
export function PlanSummary({ plan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const layout = useLayout();
  const phases = usePhases(plan);
  const totalText = formatDuration(getTotalSec(phases));

  const shrinkRatio = Math.min(1, MAX_FULL_SIZE_TOTAL_LENGTH / totalText.length);
  const fullFontSize = layout.select(TEXT_VARIANTS.numeralXl) * layout.scale;
  const totalSecByKind = getTotalSecByKind(phases);
  // In portrait the rows are below this panel, so the legend keeps a cell for every kind.
  const legendKinds = Object.keys(layout.isPortrait ? PHASE_COLORS : totalSecByKind);

  return (
    <View style={styles.panel}>
      <View>
        <AppText variant="overline" align="center" color={COLORS.textSecondary}>
          {t("editor.totalTime")}
        </AppText>
        <AppText
          testID="total-time"
          variant="numeralXl"
          align="center"
          fontSize={fullFontSize * shrinkRatio}
          style={{ lineHeight: fullFontSize * LINE_HEIGHT_RATIO }}
        >
          {totalText}
        </AppText>
      </View>
      <Timeline
        phases={phases}
        height={layout.isTV ? TIMELINE_HEIGHTS.xl : TIMELINE_HEIGHTS.lg}
        style={styles.timeline}
      />
      <Row gap={0} style={styles.legend}>
        {legendKinds.map((kind) => (
          <Row key={kind} gap={SPACING.xs} style={styles.legendItem}>
            <Dot color={totalSecByKind[kind] ? PHASE_COLORS[kind].segment : COLORS.control} />
            <AppText
              variant="legend"
              numberOfLines={1}
              color={totalSecByKind[kind] ? COLORS.text : COLORS.textSecondary}
            >
              {`${t(`phases.${kind}`)} ${formatDuration(totalSecByKind[kind] ?? 0)}`}
            </AppText>
          </Row>
        ))}
      </Row>
      {layout.isTV && plan.exerciseIds.length > 0 && (
        <PictogramStrip exerciseIds={plan.exerciseIds} slotCount={PICTOGRAM_SLOT_COUNT} />
      )}
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  panel: {
    flexGrow: 1,
    maxHeight: layout.isPortrait ? SIZES.summaryPanelMaxHeight : undefined,
    alignItems: "center",
    justifyContent: "center",
    gap: layout.select({ tv: SPACING.lg, portrait: SPACING.md, landscape: SPACING.xs }),
    padding: layout.select({ tv: SPACING.lg, portrait: SPACING.lg, landscape: SPACING.sm }),
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
  },
  timeline: { alignSelf: "stretch" },
  legend: {
    flexWrap: "wrap",
    justifyContent: "center",
    maxWidth: SIZES.legendWidth,
    rowGap: SPACING.xxs,
  },
  legendItem: layout.isPortrait ? { width: "50%" } : { marginHorizontal: SPACING.xs },
}));
