import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";

export function ResultCard({ label, value }) {
  const styles = useStyles();

  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.card}>
      <AppText variant="numeralLg">{value}</AppText>
      <AppText variant="overline" color={COLORS.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  card: {
    ...(layout.isPortrait
      ? { flexDirection: "row-reverse", justifyContent: "space-between" }
      : { flex: 1 }),
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: layout.select({ tv: SPACING.lg, phone: SPACING.md }),
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
}));
