import { useTranslation } from "react-i18next";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { TIMELINE_HEIGHTS } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { sumSegments } from "../../../domain/segments";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { useSegments } from "../../../hooks/shared/useSegments";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { createStyles } from "../../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../../ui/FocusGroup";
import { Row } from "../../../ui/Row";
import { formatTotal } from "../../../utils/formatDuration";
import { PlanSummary } from "../../shared/PlanSummary";
import { Timeline } from "../../shared/Timeline";

/** Returns the buttons of the current step, the primary one first. */
function listActions(t, { isWizard, isLastStep, ...builder }) {
  const next = { focusId: FOCUS_IDS.next, label: t("common.next"), onPress: builder.advance };
  const finish = {
    focusId: FOCUS_IDS.finish,
    label: t(isWizard ? "common.save" : "common.done"),
    onPress: builder.finish,
  };
  if (!isWizard) return isLastStep ? [finish] : [next, finish];
  if (!isLastStep) {
    return [next, { focusId: "previous", label: t("common.back"), onPress: builder.goBack }];
  }
  return [
    finish,
    { focusId: FOCUS_IDS.leaveWizard, label: t("builder.addBlock"), onPress: builder.leaveWizard },
  ];
}

/** The live total and timeline of the draft, with the actions of the current step. */
export function BuilderFooter({ builder, traps = HORIZONTAL_DIRECTIONS, onKey }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isPortrait, isTablet } = useLayout();
  const segments = useSegments(builder.draft.blocks);
  const actions = listActions(t, builder);

  return (
    <FocusGroup autoFocus traps={traps} style={styles.footer}>
      {isTablet && isPortrait ? (
        <PlanSummary segments={segments} style={styles.summary} />
      ) : (
        <Row style={!isPortrait && styles.fill}>
          <AppText variant="statLabel" color={COLORS.textSecondary}>
            {t("builder.total")}
          </AppText>
          <AppText testID="total-time" variant="numeralMd">
            {formatTotal(sumSegments(segments))}
          </AppText>
          <Timeline segments={segments} height={TIMELINE_HEIGHTS.lg} style={styles.fill} />
        </Row>
      )}
      <Row gap={isPortrait ? SPACING.sm : SPACING.md} style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.focusId}
            variant={action === actions[0] ? "primary" : "secondary"}
            isSequence={action === actions[0]}
            style={
              isPortrait && [styles.portraitButton, action !== actions[0] && styles.shrinkingButton]
            }
            onKey={onKey}
            {...action}
          />
        ))}
      </Row>
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  footer: {
    flexDirection: layout.isPortrait ? "column" : "row",
    gap: layout.isPortrait ? SPACING.xs : SPACING.lg,
    paddingHorizontal: layout.select({ tv: SPACING.lg, phone: SPACING.md }),
    paddingVertical: layout.select({ tv: SPACING.md, portrait: SPACING.sm, landscape: SPACING.xs }),
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
  },
  summary: { backgroundColor: COLORS.transparent },
  fill: { flex: 1 },
  // Focus enters a group at its first control, which is therefore the primary one, on the right.
  actions: { flexDirection: "row-reverse" },
  portraitButton: { flexGrow: 1 },
  shrinkingButton: { flexShrink: 1 },
}));
