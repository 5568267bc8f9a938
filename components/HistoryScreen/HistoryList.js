import { useCallback, useMemo } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { getDayStart } from "../../domain/calendar";
import { useScoreRanking } from "../../hooks/shared/useScoreRanking";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { RecyclingList } from "../../ui/RecyclingList";
import { ScrollArea } from "../../ui/ScrollArea";
import { formatDateTime } from "../../utils/formatDateTime";
import { CalendarPanel } from "./CalendarPanel";
import { HistoryCard } from "./HistoryCard";

const WEEK_NAMES = ["thisWeek", "lastWeek"];

function WeekHeading({ week, today }) {
  const styles = useStyles();
  const t = useTranslate();
  const startDate = getDayStart(week.firstDay);
  const date = formatDateTime(
    startDate,
    startDate.getFullYear() === today.getFullYear() ? "day" : "dayAndYear",
  );
  const parts = [
    t(`history.${WEEK_NAMES[week.weeksAgo] ?? "weekOf"}`, { date }),
    t("history.workoutCount", { count: week.entries.length }),
    t("history.minuteCount", { count: week.minutes }),
  ];

  return (
    <AppText variant="overline" role="heading" color={COLORS.textSecondary} style={styles.heading}>
      {parts.join(" · ")}
    </AppText>
  );
}

/** The entries by week, with the calendar above them in portrait and beside them otherwise. */
export function HistoryList({ calendar, weeks, onOpenMenu }) {
  const styles = useStyles();
  const { isTV, isPortrait } = useLayout();
  const { newBestIds } = useScoreRanking();
  const { today } = calendar;
  const rows = useMemo(
    () => weeks.flatMap((week) => [{ id: `week:${week.firstDay}`, week }, ...week.entries]),
    [weeks],
  );

  const renderRow = useCallback(
    ({ item }) =>
      item.week ? (
        <WeekHeading week={item.week} today={today} />
      ) : (
        <HistoryCard
          entry={item}
          today={today}
          isNewBest={newBestIds.has(item.id)}
          onPress={onOpenMenu}
        />
      ),
    [today, newBestIds, onOpenMenu],
  );
  const panel = <CalendarPanel calendar={calendar} style={!isPortrait && styles.fill} />;

  return (
    <View style={styles.columns}>
      {!isPortrait && (
        <View style={styles.side}>{isTV ? panel : <ScrollArea>{panel}</ScrollArea>}</View>
      )}
      <FocusGroup traps={HORIZONTAL_DIRECTIONS} style={styles.list}>
        <RecyclingList
          data={rows}
          renderItem={renderRow}
          getItemType={(item) => (item.week ? "week" : "entry")}
          ListHeaderComponent={isPortrait ? panel : null}
          contentContainerStyle={styles.listContent}
        />
      </FocusGroup>
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: layout.select({ tv: SPACING.xl, phone: SPACING.md }),
  },
  side: { width: layout.select(SIZES.calendarPanelWidth) },
  fill: { flexGrow: 1 },
  // The list extends past its cards by more than the focus outline, which it would otherwise clip.
  list: { flex: 1, marginHorizontal: -SPACING.sm },
  listContent: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  heading: {
    paddingTop: layout.isPortrait ? SPACING.lg : SPACING.sm,
    paddingBottom: SPACING.xs + SPACING.xxs,
  },
}));
