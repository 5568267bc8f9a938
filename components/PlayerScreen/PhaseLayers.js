import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { pinToPhase } from "../../domain/session/pinToPhase";
import { usePhase } from "../../hooks/PlayerScreen/useSessionValue";

function PhaseLayer({ session, phaseIndex, isVisible, hasStarted, style, renderPhase }) {
  const [phaseSession] = useState(() => pinToPhase(session, phaseIndex));
  return (
    <View
      testID="phase-layer"
      collapsable={false}
      aria-hidden={!isVisible}
      style={isVisible ? style : [style, styles.hidden]}
    >
      {renderPhase(phaseSession, hasStarted)}
    </View>
  );
}

/**
 * Calls `children(phaseSession, hasStarted)` for the current phase and, hidden, for the next, so
 * that a deadline only reveals a view. `phaseSession` is `session` pinned to that phase. A deferred
 * render then sets `hasStarted`, unmounts the previous phase and renders the one after.
 */
export function PhaseLayers({ session, style, children }) {
  const { index } = usePhase(session);
  const settledIndex = useDeferredValue(index, null);
  const settledIndexes = settledIndex === null ? [] : [settledIndex, settledIndex + 1];
  const phaseIndexes = [...new Set([...settledIndexes, index])].filter(
    (phaseIndex) => phaseIndex < session.phases.length,
  );

  return phaseIndexes.map((phaseIndex) => (
    <PhaseLayer
      key={phaseIndex}
      session={session}
      phaseIndex={phaseIndex}
      isVisible={phaseIndex === index}
      hasStarted={phaseIndex === settledIndex}
      style={style}
      renderPhase={children}
    />
  ));
}

const styles = StyleSheet.create({
  // Unlike one with `display: "none"`, a transparent view is measured and mounted natively ahead.
  hidden: { position: "absolute", inset: 0, opacity: 0, pointerEvents: "none" },
});
