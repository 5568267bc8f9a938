import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES, TILE_SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { useWeekSummary } from "../../hooks/shared/useWeekSummary";
import { describeScore } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { IconTile } from "../../ui/IconTile";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { ScrollArea } from "../../ui/ScrollArea";
import { ToastSlot } from "../../ui/ToastSlot";
import { formatDuration } from "../../utils/formatDuration";
import { ResultCard } from "./ResultCard";

export function Complete({ name, result, onRepeat, onHome }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, isPhoneLandscape } = useLayout();
  const scope = useNewFocusScope("home");
  const { workoutCount } = useWeekSummary();

  return (
    <Screen scope={scope} onBack={onHome}>
      <ScrollArea contentStyle={styles.content}>
        <ToastSlot isEnabled={!isTV}>
          <View style={styles.heading}>
            <IconTile
              name="trophy"
              tone="success"
              size={isPhoneLandscape ? TILE_SIZES.lg : TILE_SIZES.xl}
            />
            <View style={styles.titles}>
              <AppText variant="display" role="heading" align="center">
                {t("complete.title")}
              </AppText>
              <AppText align="center" color={COLORS.textSecondary}>
                {name}
              </AppText>
            </View>
          </View>
        </ToastSlot>
        <View style={styles.results}>
          <ResultCard label={t("complete.time")} value={formatDuration(result.elapsedSec)} />
          <ResultCard
            label={t("complete.roundsDone")}
            value={`${result.doneRoundCount}/${result.roundCount}`}
          />
          <ResultCard label={t("complete.phasesSkipped")} value={result.skippedCount} />
        </View>
        {result.scores.length > 0 && (
          <AppText variant="heading">
            {t("history.score", {
              score: result.scores.map((score) => describeScore(t, score)).join(", "),
            })}
          </AppText>
        )}
        <Badge tone="success" label={t("complete.weekCount", { count: workoutCount })} />
        <Row gap={SPACING.lg} style={styles.actions}>
          <Button
            focusId="repeat"
            icon="repeat"
            label={t("complete.repeat")}
            style={styles.action}
            onPress={onRepeat}
          />
          <Button
            focusId="home"
            variant="primary"
            icon="home"
            label={t("common.home")}
            style={styles.action}
            onPress={onHome}
          />
        </Row>
      </ScrollArea>
      <RemoteHints hints={{ ok: "select", back: "home" }} />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  content: { alignItems: "center", justifyContent: "center", gap: SPACING.lg },
  heading: {
    flexDirection: layout.isPhoneLandscape ? "row" : "column",
    alignItems: "center",
    gap: SPACING.md,
  },
  titles: { alignItems: layout.isPhoneLandscape ? "flex-start" : "center" },
  results: {
    width: "100%",
    maxWidth: SIZES.resultsWidth,
    flexDirection: layout.isPortrait ? "column" : "row",
    gap: layout.isPortrait ? SPACING.sm : SPACING.lg,
  },
  actions: { width: "100%", maxWidth: SIZES.resultActionsWidth },
  action: { flex: 1 },
}));
