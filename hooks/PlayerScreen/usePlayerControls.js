import { useEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";

/** Maps the remote, the buttons and loss of app focus to `session`. `prompt` names the open dialog. */
export function usePlayerControls(session) {
  const { appActivity } = useServices();
  const [prompt, setPrompt] = useState(null);

  useEffect(() => {
    function handleActivity(isActive) {
      if (isActive) return;
      session.pause();
      setPrompt((openPrompt) => openPrompt ?? "resume");
    }
    return appActivity.subscribe(handleActivity);
  }, [appActivity, session]);

  function togglePause() {
    if (session.getSnapshot().state === "paused") session.resume();
    else session.pause();
  }

  const commandsByKey = {
    playPause: togglePause,
    play: session.resume,
    pause: session.pause,
    left: session.goBack,
    right: session.skip,
  };

  return {
    prompt,
    togglePause,

    // A held key or a brush of the touch surface must not skip through the workout.
    handleKey({ key, gesture }) {
      if (gesture === "press") commandsByKey[key]?.();
    },

    askToEnd() {
      session.pause();
      setPrompt("end");
    },

    resume() {
      setPrompt(null);
      session.resume();
    },

    closePrompt: () => setPrompt(null),
  };
}
