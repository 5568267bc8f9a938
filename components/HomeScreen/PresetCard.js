import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES, TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { sumSegments } from "../../domain/segments";
import { usePreset } from "../../hooks/shared/usePreset";
import { useSegments } from "../../hooks/shared/useSegments";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import { formatTotal } from "../../utils/formatDuration";
import { Dot } from "../shared/Dot";
import { Timeline } from "../shared/Timeline";
import { WorkoutCard } from "./WorkoutCard";

export const PresetCard = memo(function PresetCard({ presetId, onOpen, onStart, onOpenMenu }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { plan, isModified } = usePreset(presetId);
  const segments = useSegments(plan.blocks);
  const totalText = formatTotal(sumSegments(segments));

  return (
    <WorkoutCard
      plan={plan}
      details={isModified ? [totalText, t("editor.modified")] : [totalText]}
      style={styles.card}
      onOpen={() => onOpen(presetId)}
      onStart={onStart}
      onOpenMenu={() => onOpenMenu(presetId)}
    >
      {(isFocused) => (
        <>
          <Row gap={0} style={styles.iconRow}>
            <IconTile name={plan.icon} tone={isFocused ? "focused" : "accent"} />
            {isModified && <Dot color={COLORS.warning} testID="modified-dot" style={styles.dot} />}
          </Row>
          <View>
            <AppText variant="label" numberOfLines={2}>
              {plan.name}
            </AppText>
            <AppText variant="numeralMd">{totalText}</AppText>
            <Timeline segments={segments} height={TIMELINE_HEIGHTS.sm} style={styles.timeline} />
          </View>
        </>
      )}
    </WorkoutCard>
  );
});

const useStyles = createStyles((layout) => ({
  card: { flex: 1, minHeight: layout.select(SIZES.presetCardHeight) },
  iconRow: {
    marginBottom: SPACING.xs,
    justifyContent: layout.select({ tv: "space-between", phone: "flex-start" }),
  },
  // On a phone the menu button has the corner of the card, so the dot sits on the icon tile.
  dot: layout.isTV
    ? {}
    : { alignSelf: "flex-start", marginLeft: -SPACING.sm, marginTop: -SPACING.xs },
  timeline: { marginTop: SPACING.xs },
}));
