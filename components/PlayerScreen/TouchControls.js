import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useIsPaused, usePhase } from "../../hooks/PlayerScreen/useSessionValue";
import { ADJUSTMENT_SEC } from "../../hooks/PlayerScreen/useTimeAdjustment";
import { describeBlockPosition } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { PlayerButton } from "./PlayerButton";

/** The Player's buttons on a phone, under the block if there are several. */
export function TouchControls({ workout: { plan, session }, controls }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const layout = useLayout();
  const phase = usePhase(session);
  const isPaused = useIsPaused(session);
  const color = PHASE_COLORS[phase.kind].text;
  const { side, middle } = layout.select(SIZES.playerButton);

  // An untimed phase has no end to move, and the buttons beside these keep their positions.
  const renderAdjustButton = (name, direction) =>
    !phase.isUntimed && (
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
      {plan.blocks.length > 1 && (
        <AppText testID="block-position" variant="statLabel" color={color} align="center">
          {describeBlockPosition(t, plan, phase)}
        </AppText>
      )}
      <Row gap={layout.isPortrait ? SPACING.md : SPACING.sm} style={styles.controls}>
        {renderAdjustButton("removeTime", -1)}
        <PlayerButton
          focusId="go-back"
          icon={phase.hasLaps ? "arrow-undo" : "play-skip-back"}
          label={t(phase.hasLaps ? "hints.undoRound" : "player.restart")}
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
