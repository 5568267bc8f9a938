import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";

/** One bar per day from Monday, scaled to the day with the most minutes. */
export function WeekChart({ minutesByDay, todayIndex }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dayNames = t("history.days", { returnObjects: true });
  const maxMinutes = Math.max(1, ...minutesByDay);

  return (
    <View style={styles.chart}>
      {minutesByDay.map((minutes, dayIndex) => {
        const isToday = dayIndex === todayIndex;
        const dayName = dayNames[dayIndex];
        return (
          <View
            key={dayName}
            accessible
            role="img"
            aria-label={`${dayName}, ${minutes} ${t("history.minutes", { count: minutes })}`}
            style={styles.day}
          >
            <View style={{ flex: 1 - minutes / maxMinutes }} />
            {minutes > 0 && (
              <AppText variant="captionBold" numberOfLines={1}>
                {minutes}
              </AppText>
            )}
            <View
              style={[styles.bar, minutes === 0 ? styles.emptyBar : { flex: minutes / maxMinutes }]}
            />
            <View style={[styles.dayLabel, isToday && styles.todayLabel]}>
              <AppText variant="captionBold" color={isToday ? COLORS.text : COLORS.textSecondary}>
                {dayName[0]}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(() => ({
  chart: { flex: 1, flexDirection: "row", marginTop: SPACING.lg },
  day: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: SPACING.xs },
  bar: {
    width: SIZES.chartBarWidth,
    minHeight: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.accent,
  },
  emptyBar: { backgroundColor: COLORS.control },
  dayLabel: {
    width: SIZES.badge,
    height: SIZES.badge,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  todayLabel: { backgroundColor: COLORS.controlStrong },
}));
