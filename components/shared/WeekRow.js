import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { getDayStart } from "../../domain/calendar";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatDateTime } from "../../utils/formatDateTime";

const MAX_SHOWN_MINUTES = 999;
const MIN_LONG_DAY_MINUTES = 15;

function getDayColor({ minutes, isFuture }) {
  if (minutes > 0) return minutes >= MIN_LONG_DAY_MINUTES ? COLORS.accent : COLORS.accentDimmed;
  return isFuture ? COLORS.futureDay : COLORS.emptyDay;
}

/** The initials of the days of `week`, above its WeekRow. */
export function WeekdayRow({ week }) {
  const styles = useStyles();
  const t = useTranslate();
  const initials = t("history.dayInitials", { returnObjects: true });

  return (
    <Row gap={SPACING.xs} aria-hidden>
      {week.days.map(({ day, weekday }) => (
        <AppText
          key={day}
          variant="calendar"
          align="center"
          color={COLORS.textSecondary}
          style={styles.initial}
        >
          {initials[weekday]}
        </AppText>
      ))}
    </Row>
  );
}

/** The minutes of each day of `week`, brighter for a longer day. Today is outlined. */
export function WeekRow({ week, style }) {
  const styles = useStyles();
  const t = useTranslate();

  return (
    <Row gap={SPACING.xs} style={[styles.row, style]}>
      {week.days.map((day) => (
        <View
          key={day.day}
          accessible={day.minutes > 0}
          role={day.minutes > 0 ? "img" : undefined}
          aria-label={
            day.minutes > 0
              ? `${formatDateTime(getDayStart(day.day), "day")}, ${t("history.minuteCount", { count: day.minutes })}`
              : undefined
          }
          style={[styles.day, { backgroundColor: getDayColor(day) }, day.isToday && styles.today]}
        >
          {day.minutes > 0 && (
            <AppText variant="calendar" color={COLORS.onAccent}>
              {day.minutes > MAX_SHOWN_MINUTES ? `${MAX_SHOWN_MINUTES}+` : day.minutes}
            </AppText>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  initial: { flex: 1 },
  row: { alignItems: "stretch" },
  day: {
    flex: 1,
    minHeight: SIZES.calendarDay,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.sm + SPACING.xs,
    borderWidth: SIZES.border,
    borderColor: COLORS.transparent,
  },
  today: { borderColor: COLORS.text },
}));
