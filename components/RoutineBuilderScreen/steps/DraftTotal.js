import { COLORS } from "../../../constants/colors";
import { TIMELINE_HEIGHTS } from "../../../constants/sizes";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { sumSegments } from "../../../domain/segments";
import { useSegments } from "../../../hooks/shared/useSegments";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Row } from "../../../ui/Row";
import { formatTotal } from "../../../utils/formatDuration";
import { PlanSummary } from "../../shared/PlanSummary";
import { Timeline } from "../../shared/Timeline";

/** The live total and timeline of the draft's `blocks`. */
export function DraftTotal({ blocks }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isPortrait, isTablet } = useLayout();
  const segments = useSegments(blocks);

  if (isTablet && isPortrait) return <PlanSummary segments={segments} style={styles.summary} />;
  return (
    <Row style={!isPortrait && styles.fill}>
      <AppText variant="statLabel" color={COLORS.textSecondary}>
        {t("builder.total")}
      </AppText>
      <AppText testID="total-time" variant="numeralMd">
        {formatTotal(sumSegments(segments))}
      </AppText>
      <Timeline segments={segments} height={TIMELINE_HEIGHTS.lg} style={styles.fill} />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  summary: { backgroundColor: COLORS.transparent },
  fill: { flex: 1 },
}));
