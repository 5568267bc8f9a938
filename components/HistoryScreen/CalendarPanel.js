import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { WeekdayRow, WeekRow } from "../shared/WeekRow";

const WEEKS_AGO = [4, 3, 2, 1, 0];

/** This week's totals, the weeks in a row, and the last five weeks as a calendar of minutes. */
export function CalendarPanel({ calendar, style }) {
  const styles = useStyles();
  const t = useTranslate();
  const weeks = WEEKS_AGO.map(calendar.getWeek);
  const currentWeek = weeks.at(-1);

  const renderTotal = (name, count) => (
    <View accessible testID={name}>
      <AppText variant="numeralStat">{count}</AppText>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {t(`history.totals.${name}`, { count })}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.panel, style]}>
      <Row style={styles.totals}>
        {renderTotal("workouts", currentWeek.entries.length)}
        {renderTotal("minutes", currentWeek.minutes)}
        {renderTotal("streak", calendar.streakWeekCount)}
      </Row>
      <AppText variant="overline" role="heading" color={COLORS.textSecondary}>
        {t("history.calendarTitle", { count: weeks.length })}
      </AppText>
      <WeekdayRow week={currentWeek} />
      {weeks.map((week) => (
        <WeekRow key={week.firstDay} week={week} style={styles.week} />
      ))}
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  panel: {
    gap: SPACING.xs,
    padding: layout.select({
      tv: SPACING.lg + SPACING.xs,
      portrait: SPACING.lg,
      landscape: SPACING.md,
    }),
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
  },
  totals: {
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginBottom: layout.isPhoneLandscape ? SPACING.xs : SPACING.md,
  },
  week: { flexGrow: 1 },
}));
