import timings from "../../assets/audio/timings.json";

const LOAD_MS = 10;
const MIN_FILE_MS = 1050;
const MIN_LOOP_FILE_MS = 2000;

/**
 * Returns { source, channel, id, soundMs } for an asset that Jest resolved to its path, where
 * `channel` is "voice", "tones", "background" or "keep-alive", and `soundMs` excludes the padding.
 */
function describeAsset(source) {
  const match = /audio\/(?:(\w+)\/)?([\w-]+)\.\w+$/.exec(source);
  if (!match) throw new TypeError(`source must be an audio asset path, received ${source}`);
  const [, directory, id] = match;
  const endMsById = { voice: timings.speechEndMs, tones: timings.toneEndMs }[directory];
  return { source, channel: directory ?? id, id, soundMs: endMsById?.[id] ?? MIN_LOOP_FILE_MS };
}

const PLAYING = { playing: true, timeControlStatus: "playing", paused: false, isLoaded: true };
const PAUSED = { playing: false, timeControlStatus: "paused", paused: true, isLoaded: true };
// What each platform reports for a player that was told to play and is waiting for data. Sources:
// `currentStatus` in AudioPlayer.swift and AudioPlayer.kt, and `getStatusFromMedia` on the web.
const BUFFERING_BY_PLATFORM = {
  ios: { ...PAUSED, timeControlStatus: "waitingToPlayAtSpecifiedRate", paused: false },
  android: { ...PAUSED, isLoaded: false },
  web: { ...PAUSED, paused: false },
};

/**
 * Creates one player. It reports its state as `platform` does, and otherwise has the strictest
 * behaviour of Android, iOS and the web.
 */
function createFakePlayer({ platform, getFailure, onPlay }) {
  const listeners = new Set();
  let asset = null;
  let isLoaded = false;
  let isBuffering = false;
  let hasFailed = false;
  let pausedPositionMs = 0;
  let startedAtMs = null;
  let loadTimeoutId;
  let finishTimeoutId;

  function getPositionMs() {
    return pausedPositionMs + (startedAtMs === null ? 0 : performance.now() - startedAtMs);
  }

  function getSoundMs() {
    return player.loop ? Infinity : asset.soundMs;
  }

  function getState() {
    if (startedAtMs === null) return { ...PAUSED, isLoaded };
    return isLoaded && !isBuffering ? PLAYING : BUFFERING_BY_PLATFORM[platform];
  }

  function createStatus(overrides) {
    const { paused, ...state } = getState();
    return { ...state, loop: player.loop, didJustFinish: false, error: null, ...overrides };
  }

  function emitStatus(overrides) {
    const status = createStatus(overrides);
    for (const listener of listeners) listener(status);
  }

  // The listeners run after the native call has returned, so the status can be out of date.
  function queueStatus() {
    const status = createStatus();
    Promise.resolve().then(() => emitStatus(status));
  }

  function throwIfFailing(method) {
    if (asset && getFailure(asset) === method) {
      throw new Error(`${method} failed for ${asset.source}`);
    }
  }

  const player = {
    volume: 1,
    loop: false,

    get paused() {
      return getState().paused;
    },

    get isLoaded() {
      return getState().isLoaded;
    },

    addListener(eventName, listener) {
      if (eventName === "playbackStatusUpdate") listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    // As on the web, volume and loop reset. As on Android, a player that was not paused plays on.
    replace(source) {
      const wasPlaying = startedAtMs !== null;
      player.pause();
      clearTimeout(loadTimeoutId);
      asset = describeAsset(source);
      throwIfFailing("replace");
      Object.assign(player, { volume: 1, loop: false });
      isLoaded = false;
      hasFailed = getFailure(asset) === "status";
      pausedPositionMs = 0;
      loadTimeoutId = setTimeout(() => {
        isLoaded = !hasFailed;
        emitStatus({ error: hasFailed ? "Source error" : null });
      }, LOAD_MS);
      if (wasPlaying) player.play();
    },

    // As on Android and iOS, a finished clip does not rewind.
    play() {
      throwIfFailing("play");
      if (!asset || hasFailed || startedAtMs !== null) return;
      if (getFailure(asset) === "autoplay") return;
      startedAtMs = performance.now();
      queueStatus();
      const { source, channel, id } = asset;
      onPlay({ source, channel, id, volume: player.volume, atMs: startedAtMs });
      if (player.loop) return;
      const remainingMs = Math.max(MIN_FILE_MS, asset.soundMs) - pausedPositionMs;
      finishTimeoutId = setTimeout(
        () => emitStatus({ playing: false, didJustFinish: true }),
        remainingMs,
      );
    },

    // On Apple the periodic time observer, which also fires on a start or stop, sends this status.
    pause() {
      if (startedAtMs === null) return;
      clearTimeout(finishTimeoutId);
      pausedPositionMs = getPositionMs();
      startedAtMs = null;
      queueStatus();
    },
  };

  return {
    player,
    getListenerCount: () => listeners.size,

    /** Returns the sound that is playing and not yet in its padding, or null. */
    getSound() {
      if (startedAtMs === null || getPositionMs() >= getSoundMs()) return null;
      return { source: asset.source, channel: asset.channel, id: asset.id, volume: player.volume };
    },

    setBuffering(nextIsBuffering) {
      isBuffering = nextIsBuffering;
      queueStatus();
    },

    failPlayback() {
      player.pause();
      hasFailed = true;
      emitStatus({ error: "Playback error" });
    },
  };
}

/**
 * Creates a fake of expo-audio, on the global timers. Pass its `audioModule` to `createAudio`.
 * `platform` is "ios", "android" or "web".
 */
export function createFakeAudio({ platform = "ios" } = {}) {
  const fakePlayers = [];
  const plays = [];
  const audioModes = [];
  let failures = [];
  const suspendedPlayers = [];
  const interruptedPlayers = [];

  function getFailure({ source }) {
    return failures.findLast(({ pattern }) => source.includes(pattern))?.mode;
  }

  function throwIfFailing(mode) {
    if (failures.some((failure) => failure.mode === mode)) throw new Error(`${mode} failed`);
  }

  function getPlayingSounds() {
    return fakePlayers.map((fakePlayer) => fakePlayer.getSound()).filter(Boolean);
  }

  function getPlayingFakes() {
    return fakePlayers.filter((fakePlayer) => fakePlayer.getSound());
  }

  function pausePlayingPlayers() {
    const players = getPlayingFakes().map((fakePlayer) => fakePlayer.player);
    for (const player of players) player.pause();
    return players;
  }

  function restartPlayers(players) {
    if (failures.some(({ mode }) => mode === "play")) return;
    for (const player of players) player.play();
  }

  return {
    audioModule: {
      createAudioPlayer(source) {
        throwIfFailing("create");
        const fakePlayer = createFakePlayer({
          platform,
          getFailure,
          onPlay: (play) => plays.push(play),
        });
        fakePlayers.push(fakePlayer);
        if (source) fakePlayer.player.replace(source);
        return fakePlayer.player;
      },

      async setAudioModeAsync(audioMode) {
        throwIfFailing("audioMode");
        audioModes.push(audioMode);
      },
    },

    /** Every started playback in order, as { source, channel, id, volume, atMs }. */
    plays,
    audioModes,
    getPlayingSounds,
    getPlayerCount: () => fakePlayers.length,
    getListenerCount: () => fakePlayers.reduce((sum, fake) => sum + fake.getListenerCount(), 0),
    getPlayedIds: (channel) => plays.filter((play) => play.channel === channel).map(({ id }) => id),

    /** Returns the sounds that a listener hears now, optionally of one `channel`. */
    getAudibleSounds: (channel) =>
      getPlayingSounds().filter(
        (sound) =>
          sound.volume > 0 &&
          sound.channel !== "keep-alive" &&
          (!channel || sound.channel === channel),
      ),

    /**
     * Makes each asset whose path contains `pattern` fail. `mode` is "status" (an error status, also
     * for a sound that is playing), "replace" or "play" (the method throws), "autoplay" (a browser
     * ignores `play`), or, regardless of `pattern`, "create" (createAudioPlayer throws) or
     * "audioMode" (setAudioModeAsync rejects).
     */
    fail(pattern = "", mode = "status") {
      failures.push({ pattern, mode });
      if (mode !== "status") return;
      for (const fakePlayer of fakePlayers) {
        if (fakePlayer.getSound()?.source.includes(pattern)) fakePlayer.failPlayback();
      }
    },

    clearFailures() {
      failures = [];
    },

    /** Makes the playing players wait for data, as they also do briefly at a loop's wrap-around. */
    startBuffering() {
      for (const fakePlayer of getPlayingFakes()) fakePlayer.setBuffering(true);
    },

    endBuffering() {
      for (const fakePlayer of fakePlayers) fakePlayer.setBuffering(false);
    },

    /** Pauses the playing players, as the native module does before JavaScript is notified. */
    enterBackground() {
      suspendedPlayers.push(...pausePlayingPlayers());
    },

    /** Restarts the players that `enterBackground` or `disconnectHeadphones` paused. */
    enterForeground() {
      restartPlayers(suspendedPlayers.splice(0));
    },

    /** Follows `handleAudioSessionRouteChange` in AudioModule.swift. Other platforms play on. */
    disconnectHeadphones() {
      if (platform === "ios") suspendedPlayers.push(...pausePlayingPlayers());
    },

    /** Follows `handleInterruptionBegan`. Android, which holds no audio focus, plays on. */
    startCall() {
      if (platform === "ios") interruptedPlayers.push(...pausePlayingPlayers());
    },

    /** Follows `handleInterruptionEnded` with the `shouldResume` option. */
    endCall() {
      restartPlayers(interruptedPlayers.splice(0));
    },
  };
}
