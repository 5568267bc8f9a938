import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { getPositionSec } from "../../domain/progress";
import { useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { RemoteHints } from "../../ui/RemoteHints";
import { ToastSlot } from "../../ui/ToastSlot";

const OPENING_HINT_SEC = 5;

/** The last line of the Player on a TV: key hints while paused and at the start, else the name. */
export function RemoteFooter({ session, name, color, isPaused }) {
  const isOpening = useSessionValue(
    session,
    (snapshot) => getPositionSec(session.phases, snapshot) < OPENING_HINT_SEC,
  );
  const styles = useStyles();
  const hints = { ok: isPaused ? "resume" : "pause", left: "restart", right: "skip", back: "end" };

  return (
    <View style={styles.footer}>
      {isPaused || isOpening ? (
        <RemoteHints hints={hints} color={color} />
      ) : (
        <ToastSlot>
          <AppText variant="overline" color={color}>
            {name}
          </AppText>
        </ToastSlot>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  footer: { height: SIZES.hintRow, justifyContent: "center" },
}));
