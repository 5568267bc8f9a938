import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import {
  useBlockPosition,
  useDonePhase,
  useIsPaused,
  usePhaseTextColor,
} from "../../hooks/PlayerScreen/useSessionValue";
import { ADJUSTMENT_SEC } from "../../hooks/PlayerScreen/useTimeAdjustment";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { PlayerButton } from "./PlayerButton";

/** The Player's buttons on a phone, under the block if there are several. */
export function TouchControls({ workout, controls }) {
  const { session } = workout;
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const donePhase = useDonePhase(session);
  const blockText = useBlockPosition(workout);
  const isPaused = useIsPaused(session);
  const color = usePhaseTextColor(session);
  const { side, middle } = layout.select(SIZES.playerButton);

  // An untimed phase has no end to move, and the buttons beside these keep their positions.
  const renderAdjustButton = (name, direction) =>
    !donePhase?.isUntimed && (
      <PlayerButton
        focusId={name}
        text={t(`player.${name}Short`, { count: ADJUSTMENT_SEC })}
        label={t(`player.${name}`, { count: ADJUSTMENT_SEC })}
        size={SIZES.touchTarget}
        color={color}
        onPress={() => controls.adjustTime(direction)}
      />
    );

  return (
    <View style={styles.frame}>
      {blockText && (
        <AppText testID="block-position" variant="statLabel" color={color} align="center">
          {blockText}
        </AppText>
      )}
      <Row gap={layout.isPortrait ? SPACING.md : SPACING.sm} style={styles.controls}>
        {renderAdjustButton("removeTime", -1)}
        <PlayerButton
          focusId="go-back"
          icon={donePhase?.hasLaps ? "arrow-undo" : "play-skip-back"}
          label={t(donePhase?.hasLaps ? "hints.undoRound" : "player.restart")}
          size={side}
          color={color}
          onPress={() => session.goBack()}
        />
        <PlayerButton
          focusId="pause"
          icon={isPaused ? "play" : "pause"}
          label={t(isPaused ? "player.resume" : "player.pause")}
          size={middle}
          color={color}
          onPress={controls.togglePause}
        />
        <PlayerButton
          focusId="skip"
          icon="play-skip-forward"
          label={t("player.skip")}
          size={side}
          color={color}
          onPress={() => session.skip()}
        />
        {renderAdjustButton("addTime", 1)}
      </Row>
    </View>
  );
}

const useStyles = createStyles(() => ({
  frame: { gap: SPACING.xs },
  controls: { justifyContent: "center" },
}));
