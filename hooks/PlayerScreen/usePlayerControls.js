import { useState } from "react";
import { DURATIONS_MS } from "../../constants/durations";
import { useServices } from "../../context/ServicesContext";
import { useObservable } from "../../context/useObservable";
import { hasDoneButton } from "../../domain/phases";
import { useTimeAdjustment } from "./useTimeAdjustment";

/** Maps the remote and the buttons to `workout`. `prompt` names the open dialog: "end" or "resume". */
export function usePlayerControls(workout) {
  const { session } = workout;
  const { backgroundExecution, pressGuard, userData } = useServices();
  const isInterrupted = useObservable(workout.isInterrupted);
  const [endPrompt, setEndPrompt] = useState(null);
  const { adjustment, adjustTime } = useTimeAdjustment(session);
  const isPaused = () => session.getSnapshot().state === "paused";

  function togglePause() {
    if (isPaused()) session.resume();
    else session.pause();
  }

  /** OK presses Done where the Player shows it, and otherwise pauses and resumes. */
  function pressPrimary() {
    const phase = session.phases[session.getSnapshot().phaseIndex];
    if (isPaused() || !hasDoneButton(phase)) {
      togglePause();
      return;
    }
    session.markDone();
    pressGuard.ignoreRepeats(DURATIONS_MS.ignoreAfterDone);
  }

  function closePrompt() {
    setEndPrompt(null);
    workout.isInterrupted.setValue(false);
  }

  function resume() {
    closePrompt();
    session.resume();
  }

  const commandsByKey = {
    playPause: togglePause,

    play: session.resume,
    pause: session.pause,
    up: () => adjustTime(1),
    down: () => adjustTime(-1),
    left: session.goBack,
    right: session.skip,
  };

  return {
    prompt: endPrompt ? "end" : isInterrupted && "resume",
    togglePause,
    pressPrimary,
    adjustment,
    adjustTime,
    resume,

    // A repeat or a swipe event must not skip through the workout.
    handleKey({ key, gesture }) {
      if (gesture === "press") commandsByKey[key]?.();
    },

    openEndDialog() {
      setEndPrompt({ wasPaused: isPaused() });
      session.pause();
    },

    // Android's permission prompt takes the app out of the foreground, so the clock waits for it.
    async resumeAndKeepRunning() {
      userData.setSetting("keepRunning", true);
      await backgroundExecution.requestPermission();
      resume();
    },

    /** Returns to the state before the dialog. After an interruption that is paused. */
    dismissPrompt() {
      closePrompt();
      if (endPrompt && !endPrompt.wasPaused && !isInterrupted) session.resume();
    },
  };
}
