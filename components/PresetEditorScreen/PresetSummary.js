import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { listExerciseIds } from "../../domain/blocks";
import { getTotalSecByKind } from "../../domain/segments";
import { useSegments } from "../../hooks/shared/useSegments";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";
import { Dot } from "../shared/Dot";
import { PlanSummary } from "../shared/PlanSummary";
import { PresetExercises } from "./PresetExercises";

// A longer list of exercises needs some of the total's space on a TV.
const MAX_EXERCISE_COUNT_WITH_LARGE_TOTAL = 6;

function LegendItem({ kind, totalSec }) {
  const styles = useStyles();
  const t = useTranslate();

  return (
    <Row gap={SPACING.xs} style={styles.legendItem}>
      <Dot color={totalSec > 0 ? PHASE_COLORS[kind].segment : COLORS.control} />
      <AppText
        variant="legend"
        numberOfLines={1}
        color={totalSec > 0 ? COLORS.text : COLORS.textSecondary}
      >
        {`${t(`phases.${kind}`)} ${formatDuration(totalSec)}`}
      </AppText>
    </Row>
  );
}

/** The total, timeline and time per phase kind of a preset's `plan`. */
export function PresetSummary({ plan }) {
  const styles = useStyles();
  const { isTV, isPortrait } = useLayout();
  const segments = useSegments(plan.blocks);
  const totalSecByKind = getTotalSecByKind(segments);
  // In portrait the rows are below this panel, so the legend keeps a cell for every kind.
  const legendKinds = Object.keys(isPortrait ? PHASE_COLORS : totalSecByKind);

  return (
    <PlanSummary
      segments={segments}
      totalVariant={
        isTV && listExerciseIds(plan.blocks).length > MAX_EXERCISE_COUNT_WITH_LARGE_TOTAL
          ? "numeralLg"
          : undefined
      }
      style={styles.panel}
    >
      <Row gap={0} style={styles.legend}>
        {legendKinds.map((kind) => (
          <LegendItem key={kind} kind={kind} totalSec={totalSecByKind[kind] ?? 0} />
        ))}
      </Row>
      {isTV && <PresetExercises plan={plan} />}
    </PlanSummary>
  );
}

const useStyles = createStyles((layout) => ({
  panel: { flexGrow: layout.isPortrait ? 0 : 1 },
  legend: {
    flexWrap: "wrap",
    justifyContent: "center",
    maxWidth: SIZES.legendWidth,
    rowGap: SPACING.xxs,
  },
  legendItem: layout.isPortrait ? { width: "50%" } : { marginHorizontal: SPACING.xs },
}));
