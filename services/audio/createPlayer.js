const PLAYER_OPTIONS = {
  // Only errors are read from the status, and they are sent regardless of this interval.
  updateInterval: 60_000,
  // Otherwise iOS deactivates the audio session after each clip, which delays the next one.
  keepAudioSessionActive: true,
};

/**
 * Wraps one expo-audio player, which is created on first use and kept for the life of the app.
 * No method throws: an exception or an error status calls `onError`, once per loaded source.
 */
export function createPlayer({ audioModule, isLooping = false, onError = () => {} }) {
  let nativePlayer = null;
  let volume = 0;
  let isPlaying = false;
  let hasFailed = false;
  let isForeground = true;
  let isMuted = false;

  function handleFailure() {
    if (hasFailed) return;
    hasFailed = true;
    stop();
    onError();
  }

  function runGuarded(operation) {
    try {
      operation();
    } catch {
      handleFailure();
    }
  }

  function allocateNativePlayer() {
    if (nativePlayer) return;
    nativePlayer = audioModule.createAudioPlayer(null, PLAYER_OPTIONS);
    nativePlayer.addListener("playbackStatusUpdate", (status) => {
      if (status.error) handleFailure();
    });
  }

  function applyVolume() {
    if (nativePlayer) nativePlayer.volume = isMuted ? 0 : volume;
  }

  function startNativePlayer() {
    isMuted = false;
    applyVolume();
    nativePlayer.play();
  }

  function stop() {
    if (!isPlaying) return;
    isPlaying = false;
    runGuarded(() => nativePlayer.pause());
  }

  return {
    stop,
    hasFailed: () => hasFailed,

    /** Creates the native player ahead of its first use. */
    allocate() {
      try {
        allocateNativePlayer();
      } catch {
        // `load` tries again, and reports the failure.
      }
    },

    /** Loads `source` at its start. Unlike `seekTo`, `replace` rewinds synchronously on every platform. */
    load(source) {
      hasFailed = false;
      isPlaying = false;
      runGuarded(() => {
        allocateNativePlayer();
        // A player that was not paused, even one that has finished, plays the new source at once.
        nativePlayer.pause();
        nativePlayer.replace(source);
        if (isLooping) nativePlayer.loop = true;
      });
    },

    play() {
      if (isPlaying || hasFailed) return;
      isPlaying = true;
      if (isForeground) runGuarded(startNativePlayer);
    },

    setVolume(nextVolume) {
      volume = nextVolume;
      runGuarded(applyVolume);
    },

    /**
     * The native module restarts, on return to the foreground, each player that it paused itself.
     * The player is therefore paused on both transitions, and stays muted until it is next played.
     */
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      isMuted = true;
      if (!isLooping) isPlaying = false;
      runGuarded(() => {
        applyVolume();
        nativePlayer?.pause();
        if (isForeground && isPlaying) startNativePlayer();
      });
    },
  };
}
