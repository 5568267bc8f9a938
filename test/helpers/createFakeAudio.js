import timings from "../../assets/audio/timings.json";

const LOAD_MS = 10;
const MIN_FILE_MS = 1050;

/**
 * Returns { source, channel, id, soundMs } for an asset that Jest resolved to its path, where
 * `channel` is "voice", "tones", "background" or "keep-alive", and `soundMs` excludes the padding.
 */
function describeAsset(source) {
  const match = /audio\/(?:(\w+)\/)?([\w-]+)\.\w+$/.exec(source);
  if (!match) throw new TypeError(`source must be an audio asset path, received ${source}`);
  const [, directory, id] = match;
  const endMsById = { voice: timings.speechEndMs, tones: timings.toneEndMs }[directory];
  return { source, channel: directory ?? id, id, soundMs: endMsById?.[id] ?? Infinity };
}

/** Creates one player, with the least forgiving behaviour of Android, iOS and the web. */
function createFakePlayer({ getFailure, onPlay }) {
  const listeners = new Set();
  let asset = null;
  let isLoaded = false;
  let hasFailed = false;
  let pausedPositionMs = 0;
  let startedAtMs = null;
  let loadTimeoutId;
  let finishTimeoutId;

  function getPositionMs() {
    return pausedPositionMs + (startedAtMs === null ? 0 : performance.now() - startedAtMs);
  }

  function emitStatus(status) {
    const playing = startedAtMs !== null;
    const fullStatus = { isLoaded, playing, didJustFinish: false, error: null, ...status };
    for (const listener of listeners) listener(fullStatus);
  }

  function throwIfFailing(method) {
    if (asset && getFailure(asset) === method) {
      throw new Error(`${method} failed for ${asset.source}`);
    }
  }

  const player = {
    volume: 1,
    loop: false,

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
      startedAtMs = performance.now();
      const { source, channel, id } = asset;
      onPlay({ source, channel, id, volume: player.volume, atMs: startedAtMs });
      if (asset.soundMs === Infinity) return;
      const remainingMs = Math.max(MIN_FILE_MS, asset.soundMs) - pausedPositionMs;
      finishTimeoutId = setTimeout(
        () => emitStatus({ playing: false, didJustFinish: true }),
        remainingMs,
      );
    },

    pause() {
      clearTimeout(finishTimeoutId);
      pausedPositionMs = getPositionMs();
      startedAtMs = null;
    },
  };

  return {
    player,
    getListenerCount: () => listeners.size,

    /** Returns the sound that is playing and not yet in its padding, or null. */
    getSound() {
      if (startedAtMs === null || getPositionMs() >= asset.soundMs) return null;
      return { source: asset.source, channel: asset.channel, id: asset.id, volume: player.volume };
    },

    failPlayback() {
      player.pause();
      hasFailed = true;
      emitStatus({ error: "Playback error" });
    },
  };
}

/** Creates a fake of expo-audio, on the global timers. Pass its `audioModule` to `createAudio`. */
export function createFakeAudio() {
  const fakePlayers = [];
  const plays = [];
  const audioModes = [];
  let failures = [];
  let suspendedPlayers = [];

  function getFailure({ source }) {
    return failures.findLast(({ pattern }) => source.includes(pattern))?.mode;
  }

  function throwIfFailing(mode) {
    if (failures.some((failure) => failure.mode === mode)) throw new Error(`${mode} failed`);
  }

  function getPlayingSounds() {
    return fakePlayers.map((fakePlayer) => fakePlayer.getSound()).filter(Boolean);
  }

  return {
    audioModule: {
      createAudioPlayer(source) {
        throwIfFailing("create");
        const fakePlayer = createFakePlayer({ getFailure, onPlay: (play) => plays.push(play) });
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
     * for a sound that is playing), "replace" or "play" (the method throws), or, regardless of
     * `pattern`, "create" (createAudioPlayer throws) or "audioMode" (setAudioModeAsync rejects).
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

    /** Pauses the playing players, as the native module does before JavaScript is notified. */
    enterBackground() {
      suspendedPlayers = fakePlayers.filter((fake) => fake.getSound()).map((fake) => fake.player);
      for (const player of suspendedPlayers) player.pause();
    },

    /** Restarts the players that `enterBackground` paused, as the native module does. */
    enterForeground() {
      for (const player of suspendedPlayers.splice(0)) {
        if (!failures.some(({ mode }) => mode === "play")) player.play();
      }
    },
  };
}
