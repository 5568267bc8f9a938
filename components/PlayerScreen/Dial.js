import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { OPACITIES } from "../../constants/opacities";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { LINE_HEIGHT_RATIO } from "../../constants/typography";
import { useRingProgress } from "../../hooks/PlayerScreen/useRingProgress";
import { useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { AppText } from "../../ui/AppText";
import { Measured } from "../../ui/Measured";
import { formatCountdown } from "../../utils/formatDuration";
import { ProgressRing } from "./ProgressRing";

/* These are fractions of the ring's diameter. */
const PHASE_NAME = { top: 0.125, fontSize: 0.078 };
const PAUSED_LABEL = { bottom: 0.085, fontSize: 0.045, padding: 0.035 };
// By the length of the phase's first countdown text: "5", "60", "3:00" and "10:00".
const NUMERAL_SIZE_BY_LENGTH = { 1: 0.72, 2: 0.72, 4: 0.46, 5: 0.38 };

function Countdown({ session, durationSec, ...textProps }) {
  const text = useSessionValue(session, ({ remainingSec }) =>
    formatCountdown(remainingSec, durationSec),
  );
  return (
    <AppText testID="countdown" role="timer" variant="numeralXl" {...textProps}>
      {text}
    </AppText>
  );
}

function DialFace({ size, session, phase, isPaused }) {
  const { t } = useTranslation();
  const { text: color, background } = PHASE_COLORS[phase.kind];
  const progress = useRingProgress(session, phase.durationSec * 1000);

  const numeralSize =
    size * NUMERAL_SIZE_BY_LENGTH[formatCountdown(phase.durationSec, phase.durationSec).length];

  return (
    <View testID="dial" style={{ width: size, height: size }}>
      <ProgressRing size={size} color={color} progress={progress} />
      <View style={[styles.line, { top: size * PHASE_NAME.top }]}>
        <AppText
          testID="phase-name"
          variant="overline"
          color={color}
          fontSize={size * PHASE_NAME.fontSize}
        >
          {t(`phases.${phase.kind}`)}
        </AppText>
      </View>
      <View
        style={[
          styles.line,
          { top: (size - numeralSize * LINE_HEIGHT_RATIO) / 2 },
          isPaused && styles.paused,
        ]}
      >
        <Countdown
          session={session}
          durationSec={phase.durationSec}
          color={color}
          fontSize={numeralSize}
        />
      </View>
      {isPaused && (
        <View style={[styles.line, { bottom: size * PAUSED_LABEL.bottom }]}>
          <View
            style={[
              styles.pausedLabel,
              { backgroundColor: color, paddingHorizontal: size * PAUSED_LABEL.padding },
            ]}
          >
            <AppText variant="overline" color={background} fontSize={size * PAUSED_LABEL.fontSize}>
              {t("player.paused")}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

/** The ring, phase name and countdown, as large as its container allows. */
export function Dial(faceProps) {
  // An even diameter puts the joint of the ring's two halves on a pixel boundary.
  return (
    <Measured style={styles.container}>
      {({ width, height }) => (
        <DialFace size={2 * Math.floor(Math.min(width, height) / 2)} {...faceProps} />
      )}
    </Measured>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  line: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  paused: { opacity: OPACITIES.paused },
  pausedLabel: { borderRadius: RADII.pill, paddingVertical: SPACING.xxs },
});
