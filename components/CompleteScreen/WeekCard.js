import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useTranslate } from "../../context/TranslationContext";
import { useCalendar } from "../../hooks/shared/useCalendar";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { WeekdayRow, WeekRow } from "../shared/WeekRow";

/** This week's workouts and minutes by day, and the weeks in a row. */
export function WeekCard() {
  const styles = useStyles();
  const t = useTranslate();
  const { getWeek, streakWeekCount } = useCalendar();
  const week = getWeek(0);
  const detail =
    streakWeekCount > 1
      ? t("complete.streak", { count: streakWeekCount })
      : t("history.minuteCount", { count: week.minutes });

  return (
    <Row gap={SPACING.sm} style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="label">{t("complete.weekCount", { count: week.entries.length })}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      </View>
      <View style={styles.days}>
        <WeekdayRow week={week} />
        <WeekRow week={week} />
      </View>
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  card: {
    flexWrap: "wrap",
    paddingHorizontal: SPACING.lg,
    paddingVertical: layout.isPhoneLandscape ? SPACING.sm : SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
  },
  text: { flexGrow: 1, maxWidth: "100%" },
  days: { flexGrow: 1, width: SIZES.weekRowWidth, gap: SPACING.xxs },
}));
