import { OPACITIES } from "../../constants/opacities";
import { LINE_HEIGHT_RATIO } from "../../constants/typography";
import { useLayout } from "../../context/LayoutContext";
import { isRepPhase } from "../../domain/phases";
import { useIsPaused, usePhase, useSessionValue } from "../../hooks/PlayerScreen/useSessionValue";
import { AppText } from "../../ui/AppText";
import { formatCountdown, formatDuration } from "../../utils/formatDuration";
import { DialLine } from "./DialLine";

/* These are fractions of the ring's diameter. */
// By the length of the text: "5", "60", "100", "3:00", "10:00" and "100:00".
const NUMERAL_SIZES = [0.72, 0.72, 0.52, 0.44, 0.36, 0.3];
const REP_NUMERAL_SIZES = [0.58, 0.58, 0.44];

const TIMES_SIGN_RATIO = 0.5;

function formatClock(phases, { phaseIndex, elapsedSec, remainingSec, limitMs }) {
  return phases[phaseIndex].isUntimed
    ? formatDuration(elapsedSec)
    : formatCountdown(remainingSec, limitMs / 1000);
}

function Numerals({ size, fontSize, isPaused, ...textProps }) {
  const { scale } = useLayout();
  return (
    <DialLine
      top={((size - fontSize * LINE_HEIGHT_RATIO) / 2) * scale}
      opacity={isPaused ? OPACITIES.paused : 1}
    >
      <AppText variant="numeralXl" fontSize={fontSize} {...textProps} />
    </DialLine>
  );
}

/** The countdown, or the count-up of a block for time. A countdown keeps the size of its start. */
function Clock({ session, size, ...numeralProps }) {
  const { phases } = session;
  const text = useSessionValue(session, (snapshot) => formatClock(phases, snapshot));
  const longestLength = useSessionValue(
    session,
    (snapshot) =>
      formatClock(phases, { ...snapshot, remainingSec: snapshot.limitMs / 1000 }).length,
  );
  const fontSize = size * (NUMERAL_SIZES[longestLength - 1] ?? NUMERAL_SIZES.at(-1));
  return (
    <Numerals testID="countdown" size={size} fontSize={fontSize} {...numeralProps}>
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

/** The large numerals in a dial of diameter `size`: the reps to do, or the clock. */
export function DialNumerals({ session, size, color }) {
  const repCount = usePhase(session, (phase) => isRepPhase(phase) && phase.items[0].repCount);
  const numeralProps = { size, color, isPaused: useIsPaused(session) };
  if (repCount) return <Reps repCount={repCount} {...numeralProps} />;
  return <Clock session={session} {...numeralProps} />;
}
