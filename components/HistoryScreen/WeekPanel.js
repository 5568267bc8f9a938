import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useWeekSummary } from "../../hooks/shared/useWeekSummary";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { WeekChart } from "./WeekChart";

export function WeekPanel({ style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { workoutCount, minutes, minutesByDay, todayIndex } = useWeekSummary();

  const renderTotal = (unitName, count) => (
    <View accessible>
      <AppText variant="numeralLg">{count}</AppText>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {t(`history.${unitName}`, { count })}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.panel, style]}>
      <AppText variant="overline" role="heading" color={COLORS.textSecondary}>
        {t("history.thisWeek")}
      </AppText>
      <Row gap={SPACING.xxl}>
        {renderTotal("workouts", workoutCount)}
        {renderTotal("minutes", minutes)}
      </Row>
      <WeekChart minutesByDay={minutesByDay} todayIndex={todayIndex} />
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  panel: {
    padding: layout.select({ tv: SPACING.xl, phone: SPACING.lg }),
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceInset,
  },
}));
