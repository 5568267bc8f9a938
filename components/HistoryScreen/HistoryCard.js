import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { getEntryDate } from "../../domain/history";
import { describeScore } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { IconTile } from "../../ui/IconTile";
import { formatDateTime } from "../../utils/formatDateTime";
import { formatDuration } from "../../utils/formatDuration";

const TONES_BY_STATUS = { completed: "success", ended: "warning" };

export const HistoryCard = memo(function HistoryCard({ entry, today }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV } = useLayout();
  const dateText = formatDateTime(getEntryDate(entry), today);
  const roundsText = entry.scores
    ? t("history.score", { score: entry.scores.map((score) => describeScore(t, score)).join(", ") })
    : t("history.rounds", { done: entry.doneRoundCount, count: entry.roundCount });
  const elapsedText = formatDuration(entry.elapsedSec);
  const statusText = t(`history.status.${entry.status}`);

  return (
    <Focusable
      focusId={entry.id}
      role="listitem"
      label={[entry.name, dateText, elapsedText, roundsText, statusText].join(", ")}
      style={styles.card}
    >
      {(isFocused) => (
        <>
          <IconTile name={entry.icon} tone={isFocused ? "focused" : "accent"} />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={isTV ? 1 : 2}>
              {entry.name}
            </AppText>
            <AppText variant="caption" color={isFocused ? COLORS.text : COLORS.textSecondary}>
              {[dateText, roundsText].join(isTV ? " · " : "\n")}
            </AppText>
          </View>
          <View style={styles.result}>
            <AppText variant="numeralSm">{elapsedText}</AppText>
            <Badge
              label={statusText}
              tone={isFocused ? "focused" : TONES_BY_STATUS[entry.status]}
            />
          </View>
        </>
      )}
    </Focusable>
  );
});

const useStyles = createStyles(() => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.surface,
  },
  text: { flex: 1, gap: SPACING.xxs },
  result: { alignItems: "flex-end" },
}));
