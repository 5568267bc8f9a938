import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { hasDoneButton } from "../../domain/phases";
import { useIsPaused, usePhase, useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { describeBlockPosition } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { ToastSlot } from "../../ui/ToastSlot";

const OPENING_HINT_SEC = 5;

function getHints(phase, isPaused) {
  const pauseHint = isPaused ? "resume" : "pause";
  if (!hasDoneButton(phase)) {
    return { ok: pauseHint, left: "restart", right: "skip", upDown: "adjustTime", back: "end" };
  }
  return {
    playPause: pauseHint,
    left: phase.hasLaps ? "undoRound" : "goBack",
    right: "skip",
    ...(!phase.isUntimed && { upDown: "adjustTime" }),
    back: "end",
  };
}

/**
 * The last line of the Player on a TV: the key hints at the start, while paused and where the keys
 * differ, and otherwise the workout's name. Then the block, if there are several.
 */
export function RemoteFooter({ workout: { plan, session } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const phase = usePhase(session);
  const isPaused = useIsPaused(session);
  const color = PHASE_COLORS[phase.kind].text;
  const isOpening = useSessionValue(
    session,
    ({ phaseIndex, elapsedSec }) => phaseIndex === 0 && elapsedSec < OPENING_HINT_SEC,
  );
  const hasKeyHints = isPaused || isOpening;

  return (
    <Row style={styles.footer}>
      <View style={styles.main}>
        {hasKeyHints || hasDoneButton(phase) ? (
          <RemoteHints hints={getHints(phase, isPaused)} color={color} />
        ) : (
          <ToastSlot>
            <AppText variant="overline" color={color}>
              {plan.name}
            </AppText>
          </ToastSlot>
        )}
      </View>
      {plan.blocks.length > 1 && !hasKeyHints && (
        <AppText testID="block-position" variant="overline" color={color}>
          {describeBlockPosition(t, plan, phase)}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({ footer: { height: SIZES.hintRow }, main: { flex: 1 } }));
