import { View } from "react-native";
import { RADII } from "../constants/radii";
import { SPACING } from "../constants/spacing";
import { STATUS_COLORS } from "../constants/statusColors";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";

export function Badge({ label, tone = "accent" }) {
  const styles = useStyles();
  const { color, backgroundColor } = STATUS_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="captionBold" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({
  badge: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
}));
