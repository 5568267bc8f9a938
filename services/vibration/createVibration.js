import { MAX_STALE_MS } from "../../domain/coach/selectWording";
import { subscribeTo } from "../../utils/subscribeTo";

// A pattern alternates pulses and gaps. An iPhone's pulse has a fixed length of about 400 ms, so
// the patterns differ in the number and spacing of their pulses.
const PATTERNS_MS = {
  getReady: [300, 250, 300],
  work: [300, 250, 300, 250, 300],
  rest: [1100],
  recovery: [600, 600, 600],
  complete: [300, 250, 300, 250, 300, 250, 300, 600, 1000],
};

/** Creates a phone's vibration. `vibrator` is { play(patternMs), stop() }. */
export function createVibration({ vibrator, isTV, userData }) {
  const isEnabled = () => !isTV && userData.getSettings().vibration;

  function playPattern(name) {
    if (isEnabled()) vibrator.play(PATTERNS_MS[name]);
  }

  function stopPattern() {
    if (isEnabled()) vibrator.stop();
  }

  return {
    playSample: () => playPattern("work"),

    /** Marks each phase change of `session` and its completion, and returns `detach`. */
    attachSession(session) {
      function handlePhase({ state, phaseIndex, elapsedMs }) {
        const isStale = elapsedMs > MAX_STALE_MS;
        if (state === "running" && !isStale) playPattern(session.phases[phaseIndex].kind);
      }

      const unsubscribers = [
        subscribeTo(session.events, "phase", handlePhase),
        subscribeTo(session.events, "pause", stopPattern),
        subscribeTo(session.events, "complete", () => playPattern("complete")),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
