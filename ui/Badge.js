import { RADII } from "../constants/radii";
import { ICON_SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { STATUS_COLORS } from "../constants/statusColors";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Icon } from "./Icon";
import { Row } from "./Row";

export function Badge({ icon, label, tone = "neutral" }) {
  const styles = useStyles();
  const { color, backgroundColor } = STATUS_COLORS[tone];

  return (
    <Row gap={SPACING.xs} style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={ICON_SIZES.xs} color={color} />}
      <AppText variant="captionBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
  },
  label: { flexShrink: 1 },
}));
