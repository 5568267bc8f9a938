import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { OPACITIES } from "../../constants/opacities";
import { RADII } from "../../constants/radii";
import { LINE_HEIGHT_RATIO } from "../../constants/typography";
import { useFocusScope } from "../../context/FocusScopeContext";
import { useLayout } from "../../context/LayoutContext";
import { useRingProgress } from "../../hooks/PlayerScreen/useRingProgress";
import { useIsPaused, usePhase, useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { usePressFilter } from "../../hooks/shared/usePressFilter";
import { getPhaseName } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { Measured } from "../../ui/Measured";
import { formatCountdown, formatDuration } from "../../utils/formatDuration";
import { ProgressRing } from "./ProgressRing";

/* These are fractions of the ring's diameter. */
const PHASE_NAME = { top: 0.135, fontSize: 0.074 };
const FOOTNOTE = { bottom: 0.1, fontSize: 0.085 };
const NOTICE = { bottom: 0.085, fontSize: 0.056, padding: 0.035 };
const TIMES_SIGN_RATIO = 0.5;
// By the length of the text: "5", "60", "100", "3:00", "10:00" and "100:00".
const NUMERAL_SIZES = [0.72, 0.72, 0.52, 0.44, 0.36, 0.3];
const REP_NUMERAL_SIZES = [0.58, 0.58, 0.44];

function formatClock(phase, { elapsedSec, remainingSec, limitMs }) {
  return phase.isUntimed
    ? formatDuration(elapsedSec)
    : formatCountdown(remainingSec, limitMs / 1000);
}

function Line({ children, ...position }) {
  return <View style={[styles.line, position]}>{children}</View>;
}

function Numerals({ size, fontSize, isPaused, ...textProps }) {
  const { scale } = useLayout();
  return (
    <Line
      top={((size - fontSize * LINE_HEIGHT_RATIO) / 2) * scale}
      opacity={isPaused ? OPACITIES.paused : 1}
    >
      <AppText variant="numeralXl" fontSize={fontSize} {...textProps} />
    </Line>
  );
}

/** The countdown, or the count-up of a block for time. A countdown keeps the size of its start. */
function Clock({ session, phase, size, ...numeralProps }) {
  const text = useSessionValue(session, (snapshot) => formatClock(phase, snapshot));
  const longestLength = useSessionValue(
    session,
    (snapshot) => formatClock(phase, { ...snapshot, remainingSec: snapshot.limitMs / 1000 }).length,
  );
  const fontSize = size * (NUMERAL_SIZES[longestLength - 1] ?? NUMERAL_SIZES.at(-1));
  return (
    <Numerals testID="countdown" role="timer" size={size} fontSize={fontSize} {...numeralProps}>
      {text}
    </Numerals>
  );
}

function Reps({ repCount, size, color, isPaused }) {
  const fontSize = size * REP_NUMERAL_SIZES[String(repCount).length - 1];
  const { scale } = useLayout();
  return (
    <Numerals testID="rep-count" size={size} fontSize={fontSize} color={color} isPaused={isPaused}>
      <AppText
        variant="numeralXl"
        color={color}
        fontSize={fontSize}
        style={{ fontSize: fontSize * scale * TIMES_SIGN_RATIO }}
      >
        ×
      </AppText>
      {repCount}
    </Numerals>
  );
}

function ElapsedTime({ session, ...textProps }) {
  const text = useSessionValue(session, ({ elapsedSec }) => formatDuration(elapsedSec));
  return (
    <AppText testID="elapsed-time" role="timer" {...textProps}>
      {text}
    </AppText>
  );
}

function DialFace({ size, workout: { session }, controls: { adjustment } }) {
  const { t } = useTranslation();
  const phase = usePhase(session);
  const isPaused = useIsPaused(session);
  const pixelSize = size * useLayout().scale;
  const { text: color, background } = PHASE_COLORS[phase.kind];
  const progress = useRingProgress(session);
  const isRepPhase = phase.isUntimed && !phase.hasLaps;
  const adjustmentText =
    adjustment &&
    t(adjustment.changeSec > 0 ? "player.added" : "player.removed", {
      count: Math.abs(adjustment.changeSec),
    });
  const notice = adjustmentText ?? (isPaused && t("player.paused"));
  const numeralProps = { size, color, isPaused };
  const footnoteProps = { variant: "numeralXl", color, fontSize: size * FOOTNOTE.fontSize };

  return (
    <View testID="dial" style={{ width: pixelSize, height: pixelSize }}>
      <ProgressRing size={pixelSize} color={color} progress={progress} />
      <Line top={pixelSize * PHASE_NAME.top}>
        <AppText
          testID="phase-name"
          variant="overline"
          color={color}
          fontSize={size * PHASE_NAME.fontSize}
        >
          {getPhaseName(t, phase)}
        </AppText>
      </Line>
      {isRepPhase ? (
        <Reps repCount={phase.items[0].repCount} {...numeralProps} />
      ) : (
        <Clock session={session} phase={phase} {...numeralProps} />
      )}
      {!notice && (
        <Line bottom={pixelSize * FOOTNOTE.bottom}>
          {isRepPhase && <ElapsedTime session={session} {...footnoteProps} />}
          {phase.capSec > 0 && (
            <AppText {...footnoteProps}>
              {t("player.cap", { time: formatDuration(phase.capSec) })}
            </AppText>
          )}
        </Line>
      )}
      {notice && (
        <Line bottom={pixelSize * NOTICE.bottom}>
          <View
            style={[
              styles.notice,
              { backgroundColor: color, paddingHorizontal: pixelSize * NOTICE.padding },
            ]}
          >
            <AppText
              accessibilityLiveRegion="polite"
              variant="overline"
              color={background}
              fontSize={size * NOTICE.fontSize}
            >
              {notice}
            </AppText>
          </View>
        </Line>
      )}
    </View>
  );
}

/** The ring, phase name and numerals, as large as its container allows. On a phone a tap pauses. */
export function Dial(faceProps) {
  const { isTV, scale } = useLayout();
  const { acceptPress } = usePressFilter({ scope: useFocusScope(), focusId: "dial" });
  // An even diameter in pixels puts the joint of the ring's two halves on a pixel boundary.
  const getDiameter = ({ width, height }) =>
    (2 * Math.floor((Math.min(width, height) * scale) / 2)) / scale;
  const face = (
    <Measured style={styles.container}>
      {(box) => <DialFace size={getDiameter(box)} {...faceProps} />}
    </Measured>
  );
  if (isTV) return face;

  // A screen reader reads the numerals, and has the Pause button.
  return (
    <Pressable
      accessible={false}
      focusable={false}
      style={styles.container}
      onPress={(event) => acceptPress(event) && faceProps.controls.togglePause()}
    >
      {face}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  line: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  notice: { borderRadius: RADII.pill },
});
