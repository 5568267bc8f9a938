import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { getTotalSec } from "../../domain/phases";
import { getLastLapSec, getRoundPosition } from "../../domain/progress";
import { getContentKey } from "../../domain/scores";
import {
  usePhase,
  usePhaseTextColor,
  useSessionValue,
} from "../../hooks/PlayerScreen/useSessionValue";
import { useTimeLeftText } from "../../hooks/PlayerScreen/useTimeLeftText";
import { useScoreRanking } from "../../hooks/shared/useScoreRanking";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { ToastSlot } from "../../ui/ToastSlot";
import { formatDuration } from "../../utils/formatDuration";
import { PhaseLayers } from "./PhaseLayers";
import { PlayerButton } from "./PlayerButton";

// From 100:00, the time left in large numerals could touch counts such as "50/50" and "20/20".
const MIN_COMPACT_TOTAL_SEC = 6000;

function Stat({ label, value, align = "left", color, variant, testID }) {
  return (
    <View>
      <AppText variant="statLabel" color={color} align={align}>
        {label}
      </AppText>
      <AppText testID={testID} variant={variant} color={color} align={align}>
        {value}
      </AppText>
    </View>
  );
}

function TimeLeftStat({ session, ...statProps }) {
  const t = useTranslate();
  const label = t(useLayout().isTV ? "player.timeLeft" : "player.left");
  return (
    <Stat
      testID="time-left"
      label={label}
      value={useTimeLeftText(session)}
      align="right"
      {...statProps}
    />
  );
}

/** The best score to beat in a scored block, if there is one, and otherwise the time left. */
function GoalStat({ plan, ...statProps }) {
  const t = useTranslate();
  const scoredBlockIndex = usePhase(statProps.session, (phase) =>
    phase.hasLaps ? phase.blockIndex : null,
  );
  const { getBest } = useScoreRanking();
  const best = scoredBlockIndex !== null && getBest(getContentKey(plan.blocks), scoredBlockIndex);
  if (!best) return <TimeLeftStat {...statProps} />;
  return (
    <Stat
      testID="best"
      label={t("player.best")}
      value={best.rounds ?? formatDuration(best.timeSec)}
      align="right"
      {...statProps}
    />
  );
}

function RoundStats({ session, ...statProps }) {
  const t = useTranslate();
  const phase = usePhase(session);
  const { isTV } = useLayout();
  const lapsMs = useSessionValue(session, (snapshot) => snapshot.lapsMs);
  const { unit, round, roundCount } = getRoundPosition(phase, lapsMs);
  const itemCount = phase.block.items.length;
  const lastLapSec = getLastLapSec(lapsMs);

  return (
    <>
      {roundCount === null ? (
        <Stat
          testID="round-count"
          label={t(isTV ? "player.roundsDone" : "player.rounds")}
          value={lapsMs.length}
          {...statProps}
        />
      ) : (
        <Stat
          testID="round-count"
          label={t(`player.${unit}`)}
          value={`${round}/${roundCount}`}
          {...statProps}
        />
      )}
      {phase.hasLaps && phase.lapTarget !== 1 && (
        <Stat
          label={t("player.lastRound")}
          value={lastLapSec === null ? "–" : formatDuration(lastLapSec)}
          align="center"
          {...statProps}
        />
      )}
      {phase.itemIndex !== null && itemCount > 1 && (
        <Stat
          testID="exercise-count"
          label={t("player.exercise")}
          value={`${phase.itemIndex + 1}/${itemCount}`}
          align="center"
          {...statProps}
        />
      )}
    </>
  );
}

function PhaseStats({ plan, session }) {
  const { isPhoneLandscape, width } = useLayout();
  const color = usePhaseTextColor(session);
  const isNarrow = isPhoneLandscape && width < SIZES.narrowLandscapeWidth;
  const isCompact = isNarrow || getTotalSec(session.phases) >= MIN_COMPACT_TOTAL_SEC;
  const statProps = { session, color, variant: isCompact ? "numeralStatCompact" : "numeralStat" };

  return (
    <>
      <RoundStats {...statProps} />
      <GoalStat plan={plan} {...statProps} />
    </>
  );
}

/** The round, the exercise and the time left, after a phone's button that ends the workout. */
export function PlayerStats({ workout: { plan, session }, controls }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const color = usePhaseTextColor(session);

  return (
    <Row>
      {!isTV && (
        <PlayerButton
          focusId="end"
          icon="close"
          label={t("player.end")}
          size={SIZES.touchTarget}
          color={color}
          onPress={controls.openEndDialog}
        />
      )}
      <ToastSlot isEnabled={!isTV} style={styles.slot}>
        <View accessible>
          <PhaseLayers session={session} style={styles.stats}>
            {(phaseSession) => <PhaseStats plan={plan} session={phaseSession} />}
          </PhaseLayers>
        </View>
      </ToastSlot>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  slot: { flex: 1 },
  stats: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
}));
