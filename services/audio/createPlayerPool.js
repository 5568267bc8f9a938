import { createTimer } from "../createTimer";
import { createPlayer } from "./createPlayer";

/**
 * Creates a fixed pool of `size` players for the one-shot sounds in `sources`. A sound is loaded
 * into the least recently used player, so the sound before it plays to its end.
 * `getEndMs(soundId)` returns the offset at which a sound's silent padding starts.
 */
export function createPlayerPool({ audioModule, audioMode, clock, sources, getEndMs, size }) {
  // Ordered from least to most recently used. `readyId` is the sound that is loaded and unplayed.
  const slots = Array.from({ length: size }, createSlot);
  let currentPlayer = null;
  const audibleTimer = createTimer(clock);

  function createSlot() {
    const slot = { readyId: null, onError: null };
    slot.player = createPlayer({ audioModule, audioMode, onError: () => slot.onError?.() });
    return slot;
  }

  function acquireSlot(soundId) {
    const readyIndex = slots.findIndex((slot) => slot.readyId === soundId);
    const [slot] = slots.splice(Math.max(0, readyIndex), 1);
    slots.push(slot);
    if (readyIndex === -1) {
      slot.readyId = soundId;
      slot.onError = null;
      slot.player.load(sources[soundId]);
    }
    return slot;
  }

  /** Stops the latest sound. Earlier ones are in their padding, and each native call has a cost. */
  function stop() {
    for (const slot of slots) slot.onError = null;
    audibleTimer.cancel();
    currentPlayer?.stop();
  }

  return {
    players: slots.map((slot) => slot.player),
    stop,

    /** Makes way for another sound, with no native call if the latest is in its padding too. */
    stopIfAudible() {
      if (audibleTimer.isPending()) stop();
    },

    preload(soundId) {
      acquireSlot(soundId);
    },

    /** Plays `soundId`. `onError` is called if it failed to load, or fails before `stop`. */
    play(soundId, onError = null) {
      const slot = acquireSlot(soundId);
      slot.readyId = null;
      slot.onError = onError;
      currentPlayer = slot.player;
      audibleTimer.start(getEndMs(soundId));
      if (slot.player.hasFailed()) onError?.();
      else slot.player.play();
    },

    setVolume(volume) {
      for (const slot of slots) slot.player.setVolume(volume);
    },
  };
}
