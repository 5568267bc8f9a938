import { useDeferredValue, useSyncExternalStore } from "react";
import { PHASE_COLORS } from "../../constants/colors";
import { useTranslate } from "../../context/TranslationContext";
import { hasDoneButton } from "../../domain/phases";
import { describeBlockPosition } from "../../i18n/describeWorkout";
import { subscribeTo } from "../../utils/subscribeTo";

/**
 * Returns `select(snapshot)` of `session`, and re-renders only when it changes. A tick therefore
 * renders only the few components that show seconds.
 */
export function useSessionValue(session, select) {
  const subscribe = (listener) => subscribeTo(session.events, "*", listener);
  return useSyncExternalStore(subscribe, () => select(session.getSnapshot()));
}

const selectPhase = (phase) => phase;

/** Returns `select(phase)` of the current phase, which by default is the phase itself. */
export function usePhase(session, select = selectPhase) {
  return useSessionValue(session, ({ phaseIndex }) => select(session.phases[phaseIndex]));
}

/** The background takes several frames to fade, so the colour that goes with it is deferred. */
export function usePhaseTextColor(session) {
  return useDeferredValue(usePhase(session, ({ kind }) => PHASE_COLORS[kind].text));
}

/** Returns the current phase if it has a Done button, and otherwise null. */
export function useDonePhase(session) {
  return usePhase(session, (phase) => (hasDoneButton(phase) ? phase : null));
}

export function useIsPaused(session) {
  return useSessionValue(session, ({ state }) => state === "paused");
}

/** Returns "Block 2 of 4 · Circuit", or null in a workout of one block. */
export function useBlockPosition({ plan, session }) {
  const t = useTranslate();
  return usePhase(session, (phase) =>
    plan.blocks.length > 1 ? describeBlockPosition(t, plan, phase) : null,
  );
}
