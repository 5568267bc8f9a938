// Every field is required: without `interruptionMode`, Android stops the user's own music.
function getAudioMode(shouldPlayInBackground) {
  return { playsInSilentMode: true, interruptionMode: "mixWithOthers", shouldPlayInBackground };
}

/**
 * Creates the holder of the system's audio mode. It is requested at the first sound, not at launch,
 * because on Android setting it also turns the speakerphone on, which can affect a call.
 */
export function createAudioMode(audioModule) {
  let shouldPlayInBackground = false;
  let appliedMode = null;
  let pendingRequest = null;

  async function setAudioMode() {
    const mode = getAudioMode(shouldPlayInBackground);
    try {
      await audioModule.setAudioModeAsync(mode);
      appliedMode = mode;
    } catch {
      // Sound still plays in the platform's default mode, and the next `request` tries again.
    }
  }

  function request() {
    const isSet = appliedMode?.shouldPlayInBackground === shouldPlayInBackground;
    if (isSet || pendingRequest) return;
    pendingRequest = setAudioMode().then(() => {
      pendingRequest = null;
    });
  }

  return {
    request,
    playsInBackground: () => shouldPlayInBackground,

    /** Takes effect at the next `request` or `update`. */
    setPlaysInBackground(playsInBackground) {
      shouldPlayInBackground = playsInBackground;
    },

    /** Applies a change to a mode that is already set. */
    update() {
      if (appliedMode) request();
    },

    /** Runs `callback` after the pending request, or at once if there is none. */
    runWhenSettled(callback) {
      if (pendingRequest) pendingRequest.then(callback);
      else callback();
    },
  };
}
