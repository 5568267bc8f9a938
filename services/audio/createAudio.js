import mitt from "mitt";
import { TONE_SOURCES, VOICE_SOURCES } from "../../assets/audio/sources";
import { getSpeechEndMs, getToneEndMs } from "../../domain/coach/clips";
import { createTimer } from "../createTimer";
import { createAudioMode } from "./createAudioMode";
import { createBackground } from "./createBackground";
import { createKeepAlive } from "./createKeepAlive";
import { createPlayerPool } from "./createPlayerPool";
import { createSamples } from "./createSamples";
import { createWorkoutAudio } from "./createWorkoutAudio";

// One voice player speaks, one finishes the previous clip, and one loads the next.
const VOICE_PLAYER_COUNT = 3;
// One effects player rings out, one holds the next phase's tone, and one plays a beep or a clapper.
const EFFECTS_PLAYER_COUNT = 3;

const TV_WARM_UP_MS = 450;
const PHONE_WARM_UP_MS = 150;
const LIMIT_TONE_INTERVAL_MS = 500;
// On backgrounding, Android can report the paused players before the app state changes.
const INTERRUPTION_DELAY_MS = 100;

/**
 * Creates the app's sound. `audioModule` is { createAudioPlayer, setAudioModeAsync } of expo-audio.
 * No audio failure throws or rejects. `events` emits "backgroundError" when a background track fails,
 * and "interruption" when the system pauses a loop, as Apple does on a headphone disconnect or a call.
 */
export function createAudio({ audioModule, clock, isTV, random = Math.random }) {
  const events = mitt();
  const audioMode = createAudioMode(audioModule);
  const voice = createPlayerPool({
    audioModule,
    audioMode,
    clock,
    sources: VOICE_SOURCES,
    getEndMs: getSpeechEndMs,
    size: VOICE_PLAYER_COUNT,
  });
  const effects = createPlayerPool({
    audioModule,
    audioMode,
    clock,
    sources: TONE_SOURCES,
    getEndMs: getToneEndMs,
    size: EFFECTS_PLAYER_COUNT,
  });
  const background = createBackground({
    audioModule,
    audioMode,
    clock,
    onError: () => events.emit("backgroundError"),
    onExternalPause: handleExternalPause,
  });
  const keepAlive = createKeepAlive({
    audioModule,
    audioMode,
    clock,
    onExternalPause: handleExternalPause,
  });
  const channels = { voice, effects, background };
  const players = [...voice.players, ...effects.players, background.player, keepAlive.player];
  const limitToneTimer = createTimer(clock);
  const interruptionTimer = createTimer(clock);
  let settings = null;
  let workout = null;
  let isForeground = true;

  const getSettings = () => settings;
  const samples = createSamples({ channels, clock, getSettings });

  function interruptPlayers() {
    for (const player of players) player.interrupt();
    events.emit("interruption");
  }

  // With background playback, leaving pauses no player, and iOS may suspend the silent app before a
  // timeout runs. Without it, both loops report, and the second report replaces the first's timeout.
  function handleExternalPause() {
    if (audioMode.playsInBackground()) interruptPlayers();
    else interruptionTimer.start(INTERRUPTION_DELAY_MS, interruptPlayers);
  }

  function startKeepAlive() {
    keepAlive.start();
    if (!workout?.isAttached()) keepAlive.scheduleStop();
  }

  // "Resume?" can turn background playback on, which changes the audio mode.
  function handleResume() {
    samples.stop();
    audioMode.update();
  }

  function warmUp() {
    startKeepAlive();
    for (const player of players) player.allocate();
  }

  return {
    events,
    stopSamples: samples.stop,

    /** Stops the keep-alive loop until the workout resumes. */
    pauseKeepAlive: keepAlive.player.stop,

    applySettings(nextSettings) {
      const previousSettings = settings;
      settings = nextSettings;
      audioMode.setPlaysInBackground(!isTV && settings.keepRunning);
      voice.setVolume(settings.voiceVol / 100);
      effects.setVolume(settings.effectsVol / 100);
      background.setVolume(settings.bgVol / 100);
      workout?.applySettings();
      if (settings.bgTrack !== previousSettings?.bgTrack) samples.applyTrackChange();
      // The next sample is then of the new set, even if the previous one is still sounding.
      if (previousSettings && settings.tones !== previousSettings.tones) samples.stop();
    },

    /** Opens the audio output. Resolves at once if it is open, else after a fixed warm-up time. */
    prepare() {
      audioMode.request();
      if (keepAlive.player.isPlaying()) {
        startKeepAlive();
        return Promise.resolve();
      }
      // The first `play` can block for hundreds of milliseconds, so the caller renders first.
      clock.setTimeout(warmUp, 0);
      const warmUpMs = isTV ? TV_WARM_UP_MS : PHONE_WARM_UP_MS;
      return new Promise((resolve) => clock.setTimeout(resolve, warmUpMs));
    },

    /** Plays the sound of `session`, in place of any earlier one, and returns `detach`. */
    attachSession(session) {
      samples.stop();
      workout?.dispose();
      const attachedWorkout = createWorkoutAudio({
        session,
        channels,
        keepAlive,
        clock,
        random,
        getSettings,
        onResume: handleResume,
      });
      workout = attachedWorkout;
      return () => {
        attachedWorkout.detach();
        if (workout === attachedWorkout) keepAlive.scheduleStop();
      };
    },

    playLimitTone() {
      if (limitToneTimer.isPending()) return;
      limitToneTimer.start(LIMIT_TONE_INTERVAL_MS);
      audioMode.request();
      effects.play("limit");
    },

    /** `channel` is "voice", "effects" or "background". Ignored while a workout sounds. */
    playSample(channel) {
      if (workout?.isActive()) return;
      audioMode.request();
      samples.play(channel);
    },

    /** A workout that is running in the background counts as the foreground. */
    setForeground(nextIsForeground) {
      if (nextIsForeground === isForeground) return;
      isForeground = nextIsForeground;
      interruptionTimer.cancel();
      samples.stop();
      // Timeouts stop in the background, so a pending completion cue would sound on return.
      if (!workout?.isAttached()) workout?.dispose();
      for (const player of players) player.setForeground(isForeground);
    },
  };
}
