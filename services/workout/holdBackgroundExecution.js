import { subscribeTo } from "../../utils/subscribeTo";
import { createTimer } from "../createTimer";

const PAUSE_TIMEOUT_MS = 10 * 60 * 1000;
// Covers the completion tone, the completion cue and the write of the history entry.
const COMPLETION_DELAY_MS = 5000;

/**
 * While the `keepRunning` setting is on, holds background execution for `session`, except after a
 * long pause. Returns the function that releases it.
 */
export function holdBackgroundExecution(session, services) {
  const { audio, backgroundExecution, clock, isTV, userData } = services;
  const pauseTimer = createTimer(clock);
  const isEnabled = () => !isTV && userData.getSettings().keepRunning;

  function startExecution() {
    pauseTimer.cancel();
    if (isEnabled()) backgroundExecution.start();
  }

  function startPauseTimeout() {
    if (!isEnabled()) return;
    pauseTimer.start(PAUSE_TIMEOUT_MS, () => {
      audio.pauseKeepAlive();
      backgroundExecution.stop();
    });
  }

  const unsubscribers = [
    subscribeTo(session.events, "resume", startExecution),
    subscribeTo(session.events, "pause", startPauseTimeout),
  ];
  if (session.getSnapshot().state === "paused") startPauseTimeout();
  else startExecution();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    pauseTimer.cancel();
    if (session.getSnapshot().state === "completed") {
      backgroundExecution.scheduleStop(COMPLETION_DELAY_MS);
    } else {
      backgroundExecution.stop();
    }
  };
}
