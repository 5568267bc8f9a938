import { memo } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { getDay } from "../../domain/calendar";
import { getEntryDate } from "../../domain/history";
import { describeScores } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { IconTile } from "../../ui/IconTile";
import { formatDateTime } from "../../utils/formatDateTime";
import { formatDuration } from "../../utils/formatDuration";

const HINTS = { ok: "entryMenu" };
const MAX_DAYS_AGO_BY_WEEKDAY = 6;

export function describeEntryDate(t, entry, today) {
  const date = getEntryDate(entry);
  const daysAgo = getDay(today) - getDay(date);
  if (daysAgo === 0) return t("history.today", { time: formatDateTime(date, "time") });
  return formatDateTime(
    date,
    daysAgo > 0 && daysAgo <= MAX_DAYS_AGO_BY_WEEKDAY ? "weekdayAndTime" : "dayAndTime",
  );
}

function describeResult(t, { scores, blockCount, status, doneRoundCount, roundCount }) {
  if (scores) return t("history.score", { score: describeScores(t, scores) });
  if (blockCount && status === "completed") return t("common.blockCount", { count: blockCount });
  return t("history.rounds", { done: doneRoundCount, count: roundCount });
}

export const HistoryCard = memo(function HistoryCard({ entry, today, isNewBest, onPress }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isPortrait, hasLargeText } = useLayout();
  const dateText = describeEntryDate(t, entry, today);
  const resultText = describeResult(t, entry);
  const elapsedText = formatDuration(entry.elapsedSec);
  const remark = [
    entry.status === "ended" && t("history.endedEarly"),
    isNewBest && t("common.newBest"),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Focusable
      focusId={entry.id}
      testID="history-entry"
      label={[entry.name, dateText, elapsedText, resultText, remark].filter(Boolean).join(", ")}
      hints={HINTS}
      style={styles.card}
      onPress={() => onPress(entry)}
    >
      {(isFocused) => {
        const remarkColor = isNewBest ? COLORS.warning : COLORS.textSecondary;
        const remarkText = remark !== "" && (
          <AppText variant="captionBold" color={isFocused ? COLORS.text : remarkColor}>
            {remark}
          </AppText>
        );
        return (
          <>
            {!hasLargeText && (
              <IconTile name={entry.icon} tone={isFocused ? "focused" : "accent"} />
            )}
            <View style={styles.text}>
              <AppText variant="label">{entry.name}</AppText>
              <AppText variant="caption" color={isFocused ? COLORS.text : COLORS.textSecondary}>
                {[dateText, resultText].join(isPortrait && entry.scores ? "\n" : " · ")}
              </AppText>
              {!isTV && remarkText}
            </View>
            {isTV && remarkText}
            <AppText variant="numeralSm">{elapsedText}</AppText>
          </>
        );
      }}
    </Focusable>
  );
});

const useStyles = createStyles(() => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  text: { flex: 1 },
}));
