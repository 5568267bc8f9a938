import { View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";
import { KeyCap } from "../../ui/RemoteHints";

/** Many remotes have no Play/Pause key, so while paused the button resumes. */
export function getDoneLabel(t, phase, isPaused) {
  if (isPaused) return t("player.resume");
  return t(phase.hasLaps && phase.lapTarget !== 1 ? "player.roundDone" : "common.done");
}

/** On a TV this only shows what OK does; the Player's full-screen control takes the press. */
export function DoneButton({ phase, isPaused, onPress }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const label = getDoneLabel(t, phase, isPaused);
  const { text: backgroundColor } = PHASE_COLORS[phase.kind];
  const color = phase.kind === "getReady" ? COLORS.text : COLORS.onAccent;
  const style = [styles.button, { backgroundColor }];

  const content = (
    <>
      {isTV ? (
        <KeyCap keyName="ok" color={color} />
      ) : (
        <Icon name={isPaused ? "play" : "checkmark"} color={color} />
      )}
      <AppText variant="followingName" color={color}>
        {label}
      </AppText>
    </>
  );
  if (isTV) {
    return (
      <View aria-hidden testID="done-button" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Focusable
      focusId="done"
      testID="done-button"
      label={label}
      radius={RADII.pill}
      style={style}
      onPress={onPress}
    >
      {() => content}
    </Focusable>
  );
}

const useStyles = createStyles((layout) => ({
  button: {
    height: layout.select(SIZES.playerBarHeight),
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    borderRadius: RADII.pill,
  },
}));
