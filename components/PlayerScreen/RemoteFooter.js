import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import {
  useBlockPosition,
  useDonePhase,
  useIsPaused,
  usePhaseTextColor,
  useSessionValue,
} from "../../hooks/PlayerScreen/useSessionValue";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { RemoteHints } from "../../ui/RemoteHints";
import { Row } from "../../ui/Row";
import { ToastSlot } from "../../ui/ToastSlot";

const OPENING_HINT_SEC = 5;

function getHints(donePhase, isPaused) {
  const pauseHint = isPaused ? "resume" : "pause";
  if (!donePhase) {
    return { ok: pauseHint, left: "restart", right: "skip", upDown: "adjustTime", back: "end" };
  }
  return {
    playPause: pauseHint,
    left: donePhase.hasLaps ? "undoRound" : "goBack",
    right: "skip",
    // While the clock runs, the block's position needs this hint's space.
    ...(isPaused && !donePhase.isUntimed && { upDown: "adjustTime" }),
    back: "end",
  };
}

/**
 * The last line of the Player on a TV: the key hints at the start, while paused and where the keys
 * differ, and otherwise the workout's name. Then the block, if there are several.
 */
export function RemoteFooter({ workout }) {
  const { plan, session } = workout;
  const styles = useStyles();
  const donePhase = useDonePhase(session);
  const blockText = useBlockPosition(workout);
  const isPaused = useIsPaused(session);
  const color = usePhaseTextColor(session);
  const isOpening = useSessionValue(
    session,
    ({ phaseIndex, elapsedSec }) => phaseIndex === 0 && elapsedSec < OPENING_HINT_SEC,
  );
  const hasKeyHints = isPaused || isOpening;

  return (
    <Row style={styles.footer}>
      <View style={styles.main}>
        {hasKeyHints || donePhase ? (
          <RemoteHints hints={getHints(donePhase, isPaused)} color={color} />
        ) : (
          <ToastSlot>
            <AppText variant="overline" color={color}>
              {plan.name}
            </AppText>
          </ToastSlot>
        )}
      </View>
      {blockText && !hasKeyHints && (
        <AppText testID="block-position" variant="overline" color={color}>
          {blockText}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({ footer: { height: SIZES.hintRow }, main: { flex: 1 } }));
