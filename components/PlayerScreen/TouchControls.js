import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { describeBlockPosition } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { PlayerButton } from "./PlayerButton";

/** The Player's buttons on a phone, under the block if there are several. */
export function TouchControls({ workout: { plan, session }, phase, isPaused, controls }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const layout = useLayout();
  const color = PHASE_COLORS[phase.kind].text;
  const { side, middle } = layout.select(SIZES.playerButton);

  return (
    <View style={styles.frame}>
      {plan.blocks.length > 1 && (
        <AppText testID="block-position" variant="statLabel" color={color} align="center">
          {describeBlockPosition(t, plan, phase)}
        </AppText>
      )}
      <Row gap={SPACING.md} style={styles.controls}>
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
      </Row>
    </View>
  );
}

const useStyles = createStyles(() => ({
  frame: { gap: SPACING.xs },
  controls: { justifyContent: "center" },
}));
