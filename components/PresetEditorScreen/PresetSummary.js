import { useTranslation } from "react-i18next";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { listExerciseIds } from "../../domain/blocks";
import { getTotalSecByKind } from "../../domain/segments";
import { useSegments } from "../../hooks/shared/useSegments";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";
import { Dot } from "../shared/Dot";
import { PictogramStrip } from "../shared/PictogramStrip";
import { PlanSummary } from "../shared/PlanSummary";

const PICTOGRAM_SLOT_COUNT = 7;

/** The total, timeline and time per phase kind of a preset's `plan`. */
export function PresetSummary({ plan }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, isPortrait } = useLayout();
  const segments = useSegments(plan.blocks);
  const totalSecByKind = getTotalSecByKind(segments);
  // In portrait the rows are below this panel, so the legend keeps a cell for every kind.
  const legendKinds = Object.keys(isPortrait ? PHASE_COLORS : totalSecByKind);

  return (
    <PlanSummary segments={segments} style={styles.panel}>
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
      {isTV && (
        <PictogramStrip
          exerciseIds={listExerciseIds(plan.blocks)}
          slotCount={PICTOGRAM_SLOT_COUNT}
        />
      )}
    </PlanSummary>
  );
}

const useStyles = createStyles((layout) => ({
  panel: { flexGrow: 1, maxHeight: layout.isPortrait ? SIZES.summaryPanelMaxHeight : undefined },
  legend: {
    flexWrap: "wrap",
    justifyContent: "center",
    maxWidth: SIZES.legendWidth,
    rowGap: SPACING.xxs,
  },
  legendItem: layout.isPortrait ? { width: "50%" } : { marginHorizontal: SPACING.xs },
}));
