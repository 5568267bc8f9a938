import { useTranslation } from "react-i18next";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { PlayerButton } from "./PlayerButton";

export function TouchControls({ color, isPaused, onGoBack, onTogglePause, onSkip }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sm, lg } = SIZES.playerButton;
  const pauseSize = useLayout().isPortrait ? lg : sm;

  return (
    <Row gap={SPACING.xxl} style={styles.controls}>
      <PlayerButton
        icon="play-skip-back"
        label={t("player.restart")}
        size={sm}
        color={color}
        onPress={onGoBack}
      />
      <PlayerButton
        focusId="pause"
        icon={isPaused ? "play" : "pause"}
        label={t(isPaused ? "player.resume" : "player.pause")}
        size={pauseSize}
        color={color}
        onPress={onTogglePause}
      />
      <PlayerButton
        icon="play-skip-forward"
        label={t("player.skip")}
        size={sm}
        color={color}
        onPress={onSkip}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({ controls: { justifyContent: "center" } }));
