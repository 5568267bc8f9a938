import { KEEP_ALIVE_SOURCE } from "../../assets/audio/sources";
import { createPlayer } from "./createPlayer";
import { createTimer } from "./createTimer";

// Covers the finish line, and keeps the speakers awake for a Repeat.
const STOP_DELAY_MS = 30_000;

/**
 * Creates the player of inaudible noise that opens the audio output before a workout. On TV it
 * loops, because soundbars drop the first 0.2-2 s of sound after silence. On a phone it plays once.
 */
export function createKeepAlive({ audioModule, clock, isTV }) {
  const player = createPlayer({ audioModule, isLooping: isTV });
  const stopTimer = createTimer(clock);
  let isStarted = false;

  return {
    player,
    isStarted: () => isStarted,

    start() {
      stopTimer.cancel();
      if (isStarted) return;
      isStarted = true;
      player.load(KEEP_ALIVE_SOURCE);
      player.setVolume(1);
      player.play();
    },

    scheduleStop() {
      if (!isTV || !isStarted) return;
      stopTimer.start(STOP_DELAY_MS, () => {
        isStarted = false;
        player.stop();
      });
    },
  };
}
