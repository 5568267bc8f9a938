import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useSegments } from "../../hooks/shared/useSegments";
import { describeEquipment, describeSize } from "../../i18n/describeWorkout";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup } from "../../ui/FocusGroup";
import { Row } from "../../ui/Row";
import { ScrollArea } from "../../ui/ScrollArea";
import { PlanSummary } from "./PlanSummary";

export const START_FOCUS_ID = "start";

/**
 * The body of an overview of `blocks`: Start, the summary and further `actions`, which are Button
 * props, beside or around a list. `renderList(header)` draws it, with the summary in portrait.
 */
export function OverviewLayout({ blocks, badgeLabel, startLabel, onStart, actions, renderList }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isPortrait } = useLayout();
  const segments = useSegments(blocks);

  const summary = (
    <PlanSummary segments={segments} style={!isPortrait && styles.summary}>
      <Row gap={SPACING.sm} style={styles.badges}>
        <Badge label={badgeLabel ?? describeSize(t, blocks)} />
        <Badge label={describeEquipment(t, blocks)} />
      </Row>
    </PlanSummary>
  );
  const startButton = (
    <Button
      focusId={START_FOCUS_ID}
      variant="primary"
      icon="play"
      label={startLabel}
      style={[styles.start, !isTV && styles.action]}
      onPress={onStart}
    />
  );
  const actionRow = (
    <FocusGroup autoFocus style={styles.actionRow}>
      {actions.map((action) => (
        <Button key={action.focusId} style={styles.action} {...action} />
      ))}
      {!isTV && startButton}
    </FocusGroup>
  );

  if (isPortrait) {
    return (
      <>
        {renderList(summary)}
        {actionRow}
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <FocusGroup autoFocus style={styles.side}>
        {isTV && startButton}
        {isTV ? summary : <ScrollArea>{summary}</ScrollArea>}
        {actionRow}
      </FocusGroup>
      {renderList(null)}
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: layout.select({ tv: SPACING.xxl, phone: SPACING.lg }),
  },
  side: { width: layout.select(SIZES.overviewSideWidth), gap: SPACING.md },
  summary: { flexGrow: 1 },
  badges: { flexWrap: "wrap", justifyContent: "center" },
  start: { minHeight: SIZES.startButtonHeight },
  actionRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: layout.select({ tv: SPACING.md, phone: SPACING.sm }),
  },
  action: { flexGrow: 1 },
}));
