import mitt from "mitt";
import { TONE_SOURCES, VOICE_SOURCES } from "../../assets/audio/sources";
import { createBackground } from "./createBackground";
import { createKeepAlive } from "./createKeepAlive";
import { createPlayerPool } from "./createPlayerPool";
import { createSamples } from "./createSamples";
import { createTimer } from "./createTimer";
import { createWorkoutAudio } from "./createWorkoutAudio";

// Every field is required: without `interruptionMode`, Android stops the user's own music.
const AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: "mixWithOthers",
  shouldPlayInBackground: false,
};

// One voice player speaks, one finishes the previous clip, and one loads the next.
const VOICE_PLAYER_COUNT = 3;
const EFFECTS_PLAYER_COUNT = 2;

const TV_WARM_UP_MS = 450;
const PHONE_WARM_UP_MS = 150;
const LIMIT_TONE_INTERVAL_MS = 500;

/**
 * Creates the app's sound. `audioModule` is { createAudioPlayer, setAudioModeAsync } of expo-audio.
 * No audio failure throws or rejects. `events` emits "backgroundError" when a background track fails.
 */
export function createAudio({ audioModule, clock, isTV, random = Math.random }) {
  const events = mitt();
  const voice = createPlayerPool({ audioModule, sources: VOICE_SOURCES, size: VOICE_PLAYER_COUNT });
  const effects = createPlayerPool({
    audioModule,
    sources: TONE_SOURCES,
    size: EFFECTS_PLAYER_COUNT,
  });
  const background = createBackground({
    audioModule,
    clock,
    onError: () => events.emit("backgroundError"),
  });
  const keepAlive = createKeepAlive({ audioModule, clock, isTV });
  const channels = { voice, effects, background };
  const players = [...voice.players, ...effects.players, background.player, keepAlive.player];
  const limitToneTimer = createTimer(clock);
  let settings = null;
  let workout = null;
  let isForeground = true;

  const getSettings = () => settings;
  const samples = createSamples({ channels, clock, getSettings });

  async function setAudioMode() {
    try {
      await audioModule.setAudioModeAsync(AUDIO_MODE);
    } catch {
      // Sound still plays in the platform's default mode, and the next warm-up tries again.
    }
  }

  function startKeepAlive() {
    keepAlive.start();
    if (!workout?.isAttached()) keepAlive.scheduleStop();
  }

  async function warmUp() {
    await setAudioMode();
    startKeepAlive();
    for (const player of players) player.allocate();
  }

  return {
    events,
    stopSamples: samples.stop,

    applySettings(nextSettings) {
      const previousSettings = settings;
      settings = nextSettings;
      // The limit tone and the samples can sound before any `prepare`.
      if (!previousSettings) setAudioMode();
      voice.setVolume(settings.voiceVol / 100);
      effects.setVolume(settings.effectsVol / 100);
      background.setVolume(settings.bgVol / 100);
      workout?.applySettings();
      if (settings.bgTrack !== previousSettings?.bgTrack) samples.applyTrackChange();
    },

    /** Opens the audio output. Resolves at once if it is open, else after a fixed warm-up time. */
    prepare() {
      if (keepAlive.isStarted()) {
        startKeepAlive();
        return Promise.resolve();
      }
      warmUp();
      const warmUpMs = isTV ? TV_WARM_UP_MS : PHONE_WARM_UP_MS;
      return new Promise((resolve) => clock.setTimeout(resolve, warmUpMs));
    },

    /** Plays the sound of `session`, in place of any earlier one, and returns `detach`. */
    attachSession(session) {
      samples.stop();
      workout?.dispose();
      const attachedWorkout = createWorkoutAudio({ session, channels, clock, random, getSettings });
      workout = attachedWorkout;
      return () => {
        attachedWorkout.detach();
        if (workout === attachedWorkout) keepAlive.scheduleStop();
      };
    },

    playLimitTone() {
      if (limitToneTimer.isPending()) return;
      limitToneTimer.start(LIMIT_TONE_INTERVAL_MS);
      effects.play("limit");
    },

    /** `channel` is "voice", "effects" or "background". Ignored while a workout sounds. */
    playSample(channel) {
      if (!workout?.isActive()) samples.play(channel);
    },

    setForeground(nextIsForeground) {
      if (nextIsForeground === isForeground) return;
      isForeground = nextIsForeground;
      samples.stop();
      // Timeouts stop in the background, so a pending finish line would sound on return.
      if (!workout?.isAttached()) workout?.dispose();
      for (const player of players) player.setForeground(isForeground);
    },
  };
}
