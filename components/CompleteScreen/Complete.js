import { useState } from "react";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SIZES, TIMELINE_HEIGHTS } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useNewFocusScope } from "../../hooks/shared/useNewFocusScope";
import { useScoreRanking } from "../../hooks/shared/useScoreRanking";
import { useSegments } from "../../hooks/shared/useSegments";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { createStyles } from "../../ui/createStyles";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { ScrollArea } from "../../ui/ScrollArea";
import { ToastSlot } from "../../ui/ToastSlot";
import { formatDuration } from "../../utils/formatDuration";
import { Timeline } from "../shared/Timeline";
import { CelebrationCard, MIN_FIGURE_BOTTOM } from "./CelebrationCard";
import { ResultCard } from "./ResultCard";
import { WeekCard } from "./WeekCard";

const HINTS = { ok: "select", back: "home" };

/** `entryId` is the id of the workout's history entry, if it was long enough to have one. */
export function Complete({ plan, result, entryId, onRepeat, onHome }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV, isPortrait, isPhoneLandscape, scale } = useLayout();
  const scope = useNewFocusScope("home");
  const segments = useSegments(plan.blocks);
  const { newBestIds } = useScoreRanking();
  const [isScrolledPastFigure, setIsScrolledPastFigure] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsScrolledPastFigure(nativeEvent.contentOffset.y / scale > SPACING.sm + MIN_FIGURE_BOTTOM);
  }

  const celebration = (
    <CelebrationCard
      scores={result.scores}
      isNewBest={newBestIds.has(entryId)}
      isPlaying={!(isPortrait && isScrolledPastFigure)}
      style={styles.celebration}
    />
  );

  return (
    <Screen scope={scope} onBack={onHome} style={styles.screen}>
      <View style={styles.columns}>
        {!isPortrait && celebration}
        <View style={styles.column}>
          <ScrollArea contentStyle={styles.content} onScroll={handleScroll}>
            {isPortrait && celebration}
            <ToastSlot isEnabled={!isTV}>
              <AppText variant={isPhoneLandscape ? "title" : "display"} role="heading">
                {t("complete.title")}
              </AppText>
              <AppText color={COLORS.textSecondary}>{plan.name}</AppText>
            </ToastSlot>
            <Timeline segments={segments} height={TIMELINE_HEIGHTS.md} />
            <Row gap={isTV ? SPACING.md : SPACING.sm} style={styles.results}>
              <ResultCard label={t("complete.time")} value={formatDuration(result.elapsedSec)} />
              <ResultCard
                label={t("complete.roundsDone")}
                value={`${result.doneRoundCount}/${result.roundCount}`}
              />
              <ResultCard label={t("complete.phasesSkipped")} value={String(result.skippedCount)} />
            </Row>
            <WeekCard />
          </ScrollArea>
          <Row gap={isTV ? SPACING.lg : SPACING.sm}>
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
        </View>
      </View>
      <RemoteHints hints={HINTS} />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: SPACING.xl },
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: layout.select({ tv: SPACING.xxl + SPACING.sm, phone: SPACING.lg }),
    marginTop: layout.isTV ? SPACING.xl : 0,
  },
  column: { flex: 1, gap: SPACING.md },
  content: {
    justifyContent: "space-between",
    gap: layout.isPhoneLandscape ? SPACING.sm : SPACING.md,
  },
  celebration: layout.isPortrait
    ? { flexGrow: 1 }
    : { width: layout.select(SIZES.celebrationWidth) },
  results: {
    flexGrow: layout.isPortrait ? 0 : 1,
    maxHeight: layout.isPortrait || layout.hasLargeText ? undefined : SIZES.maxResultsHeight,
    flexWrap: "wrap",
    alignItems: "stretch",
    alignContent: "stretch",
  },
  action: { flex: 1 },
}));
