import { Pressable, StyleSheet, View } from "react-native";
import { PHASE_COLORS } from "../../constants/colors";
import { useFocusScope } from "../../context/FocusScopeContext";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { useRingProgress } from "../../hooks/PlayerScreen/useRingProgress";
import { usePhase, usePhaseTextColor } from "../../hooks/PlayerScreen/useSessionValue";
import { usePressFilter } from "../../hooks/shared/usePressFilter";
import { getPhaseName } from "../../i18n/describeWorkout";
import { AppText } from "../../ui/AppText";
import { Measured } from "../../ui/Measured";
import { DialFootnote } from "./DialFootnote";
import { DialLine } from "./DialLine";
import { DialNumerals } from "./DialNumerals";
import { PhaseLayers } from "./PhaseLayers";
import { ProgressRing } from "./ProgressRing";

/* These are fractions of the ring's diameter. */
const PHASE_NAME = { top: 0.135, fontSize: 0.074 };

function PhaseRing({ session, ...ringProps }) {
  return <ProgressRing progress={useRingProgress(session)} {...ringProps} />;
}

function DialReadout({ session, size }) {
  const t = useTranslate();
  const { scale } = useLayout();
  const phase = usePhase(session);
  const color = PHASE_COLORS[phase.kind].text;
  const fontSize = size * PHASE_NAME.fontSize;

  return (
    <>
      <DialLine top={size * scale * PHASE_NAME.top}>
        <AppText testID="phase-name" variant="overline" color={color} fontSize={fontSize}>
          {getPhaseName(t, phase)}
        </AppText>
      </DialLine>
      <DialNumerals session={session} size={size} color={color} />
    </>
  );
}

function DialFace({ size, workout: { session }, controls: { adjustment } }) {
  const pixelSize = size * useLayout().scale;
  const color = usePhaseTextColor(session);

  return (
    <View testID="dial" style={{ width: pixelSize, height: pixelSize }}>
      <PhaseRing session={session} size={pixelSize} color={color} />
      {/* A screen reader's focus stays on this view while its layers change. */}
      <View accessible role="timer" style={styles.container}>
        <PhaseLayers session={session} style={styles.container}>
          {(phaseSession) => <DialReadout session={phaseSession} size={size} />}
        </PhaseLayers>
      </View>
      <DialFootnote session={session} size={size} color={color} adjustment={adjustment} />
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

const styles = StyleSheet.create({ container: { flex: 1 } });
