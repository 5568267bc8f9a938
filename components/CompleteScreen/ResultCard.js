import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";

const MAX_LARGE_VALUE_LENGTH = 5;

export function ResultCard({ label, value }) {
  const styles = useStyles();

  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.card}>
      <AppText
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? "numeralStatCompact" : "numeralStat"}
      >
        {value}
      </AppText>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  card: {
    flexGrow: 1,
    minWidth: "25%",
    justifyContent: "center",
    paddingHorizontal: layout.select({ tv: SPACING.lg, phone: SPACING.md }),
    paddingVertical: layout.isPhoneLandscape ? SPACING.xs + SPACING.xxs : SPACING.sm + SPACING.xxs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
}));
