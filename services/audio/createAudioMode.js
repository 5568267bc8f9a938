// Every field is required: without `interruptionMode`, Android stops the user's own music.
const AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: "mixWithOthers",
  shouldPlayInBackground: false,
};

/**
 * Creates the holder of the system's audio mode. It is requested at the first sound, not at launch,
 * because on Android setting it also turns the speakerphone on, which can affect a call.
 */
export function createAudioMode(audioModule) {
  let isSet = false;
  let pendingRequest = null;

  async function setAudioMode() {
    try {
      await audioModule.setAudioModeAsync(AUDIO_MODE);
      isSet = true;
    } catch {
      // Sound still plays in the platform's default mode, and the next `request` tries again.
    }
  }

  return {
    request() {
      if (isSet || pendingRequest) return;
      pendingRequest = setAudioMode().then(() => {
        pendingRequest = null;
      });
    },

    /** Runs `callback` after the pending request, or at once if there is none. */
    runWhenSettled(callback) {
      if (pendingRequest) pendingRequest.then(callback);
      else callback();
    },
  };
}
