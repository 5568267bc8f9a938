import { BACKGROUND_SOURCES } from "../../assets/audio/sources";
import { createTimer } from "../createTimer";
import { createPlayer } from "./createPlayer";

const DUCKED_GAIN = 0.3;
const RESTORE_MS = 300;
// expo-audio has no volume ramp, so the restore is stepped.
const RESTORE_STEP_MS = 20;

/** Creates the background channel: one looping track that ducks under the voice. */
export function createBackground({ audioModule, audioMode, clock, onError, onExternalPause }) {
  const player = createPlayer({
    audioModule,
    audioMode,
    isLooping: true,
    onError,
    onExternalPause,
  });
  const restoreTimer = createTimer(clock);
  let loadedTrack = null;
  let volume = 0;
  let gain = 1;
  let isDucked = false;

  function setGain(nextGain) {
    gain = nextGain;
    player.setVolume(volume * gain);
  }

  function stepRestore(startedAtMs) {
    const progress = (clock.now() - startedAtMs) / RESTORE_MS;
    setGain(progress < 1 ? DUCKED_GAIN + (1 - DUCKED_GAIN) * progress : 1);
    if (progress < 1) restoreTimer.start(RESTORE_STEP_MS, () => stepRestore(startedAtMs));
  }

  /** After `stop`, the next `play` loads the track again, which retries one that failed. */
  function stop() {
    player.stop();
    loadedTrack = null;
    restoreTimer.cancel();
    isDucked = false;
    setGain(1);
  }

  return {
    player,
    stop,
    pause: player.stop,

    /** Starts or continues `track`, which is a value of the `bgTrack` setting. */
    play(track) {
      if (track === "off") {
        if (loadedTrack) stop();
        return;
      }
      if (track !== loadedTrack) player.load(BACKGROUND_SOURCES[track]);
      loadedTrack = track;
      player.play();
    },

    setVolume(nextVolume) {
      volume = nextVolume;
      setGain(gain);
    },

    duck() {
      if (isDucked || !loadedTrack) return;
      isDucked = true;
      restoreTimer.cancel();
      setGain(DUCKED_GAIN);
    },

    restore() {
      if (!isDucked) return;
      isDucked = false;
      stepRestore(clock.now());
    },
  };
}
