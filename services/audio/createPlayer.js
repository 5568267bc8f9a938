const PLAYER_OPTIONS = {
  // Only errors, starts and pauses are read from the status, and are sent regardless of this interval.
  updateInterval: 60_000,
  // Otherwise iOS deactivates the audio session after each clip, which delays the next one.
  keepAudioSessionActive: true,
};

/**
 * Wraps one expo-audio player, which is created on first use and kept for the life of the app.
 * No method throws: an exception or an error status calls `onError`, once per loaded source.
 * A looping player calls `onExternalPause` when the system pauses it.
 */
export function createPlayer({
  audioModule,
  audioMode,
  isLooping = false,
  onError = () => {},
  onExternalPause,
}) {
  let nativePlayer = null;
  let volume = 0;
  let isPlaying = false;
  let hasStarted = false;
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

  function isExpectedToPlay() {
    return isPlaying && isForeground;
  }

  // A status is asynchronous, so it can describe a `pause` that a `play` has since undone. Android
  // also reports a buffering player as paused, and the web a loop at its wrap-around.
  function isPausedExternally() {
    return isExpectedToPlay() && hasStarted && nativePlayer.paused && nativePlayer.isLoaded;
  }

  function handleLoopStatus(status) {
    if (!status.playing) {
      if (isPausedExternally()) onExternalPause();
    } else if (isExpectedToPlay()) {
      hasStarted = true;
    } else {
      // When a call ends, iOS restarts the players that the call paused.
      nativePlayer.pause();
    }
  }

  function allocateNativePlayer() {
    if (nativePlayer) return;
    nativePlayer = audioModule.createAudioPlayer(null, PLAYER_OPTIONS);
    nativePlayer.addListener("playbackStatusUpdate", (status) => {
      if (status.error) handleFailure();
      else if (isLooping) runGuarded(() => handleLoopStatus(status));
    });
  }

  function applyVolume() {
    if (nativePlayer) nativePlayer.volume = isMuted ? 0 : volume;
  }

  // A sound that starts in the default audio mode stops the user's own music.
  function startNativePlayer() {
    audioMode.runWhenSettled(() => {
      if (!isExpectedToPlay()) return;
      isMuted = false;
      runGuarded(() => {
        applyVolume();
        nativePlayer.play();
      });
    });
  }

  function stop() {
    if (!isPlaying) return;
    isPlaying = false;
    runGuarded(() => nativePlayer.pause());
  }

  return {
    stop,
    isPlaying: () => isPlaying,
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
      hasStarted = false;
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
      startNativePlayer();
    },

    /** Stops, and stays muted until the next `play`, because the system may restart the player. */
    interrupt() {
      isMuted = true;
      runGuarded(applyVolume);
      stop();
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
      });
      startNativePlayer();
    },
  };
}
