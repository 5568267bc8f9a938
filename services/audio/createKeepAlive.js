import { KEEP_ALIVE_SOURCE } from "../../assets/audio/sources";
import { createTimer } from "../createTimer";
import { createPlayer } from "./createPlayer";

// Covers the completion cue, and keeps the audio output open for a Repeat.
const STOP_DELAY_MS = 30_000;

/**
 * Creates the loop of inaudible noise that holds the audio output open during a workout. Soundbars
 * and Bluetooth earbuds drop the first 0.2-2 s of sound after silence, and expo-audio reports a
 * headphone disconnect only through a player that is playing.
 */
export function createKeepAlive({ audioModule, audioMode, clock, onExternalPause }) {
  const player = createPlayer({ audioModule, audioMode, isLooping: true, onExternalPause });
  const stopTimer = createTimer(clock);
  let isStarted = false;

  function playLoop() {
    if (player.isPlaying()) return;
    player.load(KEEP_ALIVE_SOURCE);
    player.setVolume(1);
    player.play();
  }

  return {
    player,

    start() {
      stopTimer.cancel();
      isStarted = true;
      playLoop();
    },

    /** Restarts a loop that an interruption or a failure has stopped. */
    resume() {
      if (isStarted) playLoop();
    },

    scheduleStop() {
      if (!isStarted) return;
      stopTimer.start(STOP_DELAY_MS, () => {
        isStarted = false;
        player.stop();
      });
    },
  };
}
