import { memo } from "react";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { Button } from "../../../ui/Button";
import { createStyles } from "../../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../../ui/FocusGroup";
import { Row } from "../../../ui/Row";
import { DraftTotal } from "./DraftTotal";

/** Returns the buttons of the current step, the primary one first. */
function listActions(t, { isWizard, isLastStep, advance, finish, goBack, leaveWizard }) {
  const nextAction = { focusId: FOCUS_IDS.next, label: t("common.next"), onPress: advance };
  const finishAction = {
    focusId: FOCUS_IDS.finish,
    label: t(isWizard ? "common.save" : "common.done"),
    onPress: finish,
  };
  if (!isWizard) return isLastStep ? [finishAction] : [nextAction, finishAction];
  if (!isLastStep) {
    return [nextAction, { focusId: "previous", label: t("common.back"), onPress: goBack }];
  }
  return [
    finishAction,
    { focusId: FOCUS_IDS.leaveWizard, label: t("builder.addBlock"), onPress: leaveWizard },
  ];
}

const StepActions = memo(function StepActions({ onKey, ...step }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isPortrait } = useLayout();

  return (
    <Row gap={isPortrait ? SPACING.sm : SPACING.md} style={styles.actions}>
      {listActions(t, step).map((action, index) => (
        <Button
          key={action.focusId}
          variant={index === 0 ? "primary" : "secondary"}
          isSequence={index === 0}
          style={isPortrait && [styles.portraitButton, index > 0 && styles.shrinkingButton]}
          onKey={onKey}
          {...action}
        />
      ))}
    </Row>
  );
});

/** The live total and timeline of the draft, with the actions of the current step. */
export function BuilderFooter({ builder, traps = HORIZONTAL_DIRECTIONS, onKey }) {
  const styles = useStyles();
  const { draft, isWizard, isLastStep, advance, finish, goBack, leaveWizard } = builder;
  const step = { isWizard, isLastStep, advance, finish, goBack, leaveWizard };

  return (
    <FocusGroup autoFocus traps={traps} style={styles.footer}>
      <DraftTotal blocks={draft.blocks} />
      <StepActions {...step} onKey={onKey} />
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

  // Focus enters a group at its first control, which is therefore the primary one, on the right.
  actions: { flexDirection: "row-reverse" },
  portraitButton: { flexGrow: 1 },
  shrinkingButton: { flexShrink: 1 },
}));
