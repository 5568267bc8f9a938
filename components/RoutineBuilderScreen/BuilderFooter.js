import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { getTotalSec } from "../../domain/phases";
import { FOCUS_IDS } from "../../hooks/RoutineBuilderScreen/steps";
import { usePhases } from "../../hooks/shared/usePhases";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup } from "../../ui/FocusGroup";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";
import { Timeline } from "../shared/Timeline";

function getActions(builder, t) {
  const save = { focusId: FOCUS_IDS.save, label: t("common.save"), onPress: builder.save };
  if (builder.isEditing) {
    return [{ label: t("common.start"), icon: "play", onPress: builder.saveAndStart }, save];
  }

  const next = { label: t("common.next"), onPress: builder.advance };
  return [
    { label: t("builder.previous"), onPress: builder.goBack },
    builder.step === "name" ? save : next,
  ];
}

/** The live total and timeline of the draft, with the two actions of the current step. */
export function BuilderFooter({ builder, traps, onKey }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isPortrait } = useLayout();
  const phases = usePhases(builder.draft);
  const hasExercises = builder.draft.exerciseIds.length > 0;
  const [secondaryAction, primaryAction] = getActions(builder, t);
  const buttonProps = { onKey, style: isPortrait && styles.fill };

  return (
    <FocusGroup autoFocus traps={traps} style={styles.footer}>
      <Row style={!isPortrait && styles.fill}>
        <AppText variant="overline" color={COLORS.textSecondary}>
          {t("builder.total")}
        </AppText>
        <AppText testID="total-time" variant="numeralMd">
          {formatDuration(hasExercises ? getTotalSec(phases) : 0)}
        </AppText>
        {hasExercises ? (
          <Timeline phases={phases} height={TIMELINE_HEIGHTS.lg} style={styles.fill} />
        ) : (
          <View style={[styles.fill, styles.emptyTimeline]} />
        )}
      </Row>
      <Row>
        <Button {...buttonProps} {...secondaryAction} />
        <Button
          focusId={FOCUS_IDS.primaryAction}
          isSequence={!builder.isEditing}
          variant="primary"
          {...buttonProps}
          {...primaryAction}
        />
      </Row>
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  footer: {
    flexDirection: layout.isPortrait ? "column" : "row",
    gap: layout.isPortrait ? SPACING.sm : SPACING.lg,
    paddingHorizontal: layout.select({ tv: SPACING.lg, phone: SPACING.md }),
    paddingVertical: layout.select({ tv: SPACING.md, portrait: SPACING.md, landscape: SPACING.xs }),
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
  },
  fill: { flex: 1 },
  emptyTimeline: {
    height: TIMELINE_HEIGHTS.lg,
    borderRadius: RADII.xs,
    backgroundColor: COLORS.surface,
  },
}));
