import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES, TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { usePresetChanges } from "../../context/userData";
import { getPreset, isPresetModified } from "../../domain/presets";
import { sumSegments } from "../../domain/segments";
import { usePresetPlan } from "../../hooks/shared/usePresetPlan";
import { useSegments } from "../../hooks/shared/useSegments";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Icon } from "../../ui/Icon";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import { formatTotal } from "../../utils/formatDuration";
import { Dot } from "../shared/Dot";
import { Timeline } from "../shared/Timeline";
import { WorkoutCard } from "./WorkoutCard";

export const PresetCard = memo(function PresetCard({ presetId, onOpen, onStart, onOpenMenu }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isTablet } = useLayout();
  // The editor covers Home while it changes a preset, so this card does not delay a value step.
  const changes = useDeferredValue(usePresetChanges(presetId));
  const plan = usePresetPlan(presetId, changes);
  const isModified = isPresetModified(getPreset(presetId), changes);
  const segments = useSegments(plan.blocks);
  const totalText = formatTotal(sumSegments(segments));
  const isCompact = !isTV && !isTablet;

  return (
    <WorkoutCard
      plan={plan}
      details={isModified ? [totalText, t("editor.modified")] : [totalText]}
      isCompact={isCompact}
      style={styles.card}
      onOpen={() => onOpen(presetId)}
      onStart={onStart}
      onOpenMenu={() => onOpenMenu(presetId)}
    >
      {(isFocused) => (
        <>
          <Row gap={SPACING.xs + SPACING.xxs} style={styles.iconRow}>
            {isCompact ? (
              <Icon name={plan.icon} color={COLORS.accent} />
            ) : (
              <IconTile name={plan.icon} tone={isFocused ? "focused" : "accent"} />
            )}
            {isModified && <Dot color={COLORS.warning} testID="modified-dot" />}
          </Row>
          <View>
            <AppText variant={isCompact ? "captionBold" : "label"}>
              {isCompact
                ? t(`presets.${presetId}.shortName`, { defaultValue: "" }) || plan.name
                : plan.name}
            </AppText>
            <AppText variant={isCompact ? "numeralSm" : "numeralMd"}>{totalText}</AppText>
            <Timeline segments={segments} height={TIMELINE_HEIGHTS.sm} style={styles.timeline} />
          </View>
        </>
      )}
    </WorkoutCard>
  );
});

const useStyles = createStyles((layout) => ({
  card: { flex: 1, minHeight: layout.isTV ? SIZES.presetCardHeight : 0 },
  // On a phone the menu button occupies the corner of the card, so the dot follows the icon.
  iconRow: {
    marginBottom: SPACING.xs,
    justifyContent: layout.select({ tv: "space-between", phone: "flex-start" }),
  },
  timeline: { marginTop: layout.isTV ? SPACING.xs : SPACING.xxs },
}));
