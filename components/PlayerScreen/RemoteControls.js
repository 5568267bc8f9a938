import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { RemoteHints } from "../../ui/RemoteHints";

export const PLAYER_FOCUS_ID = "player";

const OPENING_HINT_SEC = 5;

/** The Player's only control on a TV, and the hint line: shown while paused and at the start. */
export function RemoteControls({ name, color, isPaused, positionSec, onTogglePause }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hints = { ok: isPaused ? "resume" : "pause", left: "restart", right: "skip", back: "end" };

  return (
    <>
      <View style={styles.footer}>
        {isPaused || positionSec < OPENING_HINT_SEC ? (
          <RemoteHints hints={hints} color={color} />
        ) : (
          <AppText variant="overline" color={color}>
            {name}
          </AppText>
        )}
      </View>
      {/* Android TV delivers no key events while no view has focus, so this stays mounted. */}
      <Focusable
        focusId={PLAYER_FOCUS_ID}
        label={t(isPaused ? "player.resume" : "player.pause")}
        hasOutline={false}
        style={StyleSheet.absoluteFill}
        focusedStyle={null}
        onPress={onTogglePause}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  footer: { height: SIZES.hintRow, justifyContent: "center" },
}));
