import { getSpeechEndMs, getToneEndMs } from "../../domain/coach/clips";
import { getSetToneId } from "../../domain/coach/tones";
import { createTimer } from "../createTimer";

const SAMPLE_CLIP_ID = "sample";

const BACKGROUND_SAMPLE_MS = 2500;

/**
 * Creates the samples of the Settings screen, of which one plays at a time. Repeated calls do not
 * restart a sample that is sounding: it continues, at the channel's current volume.
 */
export function createSamples({ channels, clock, getSettings }) {
  const { voice, effects, background } = channels;
  const timer = createTimer(clock);
  let currentChannel = null;

  function stop() {
    timer.cancel();
    channels[currentChannel]?.stop();
    currentChannel = null;
  }

  function playOneShot(pool, soundId, durationMs) {
    if (timer.isPending()) return;
    pool.play(soundId);
    timer.start(durationMs, () => {
      currentChannel = null;
    });
  }

  function playBackground() {
    const { bgTrack } = getSettings();
    background.play(bgTrack === "off" ? "gym" : bgTrack);
    timer.start(BACKGROUND_SAMPLE_MS, stop);
  }

  return {
    stop,

    play(channel) {
      if (channel !== currentChannel) stop();
      currentChannel = channel;
      if (channel === "voice") playOneShot(voice, SAMPLE_CLIP_ID, getSpeechEndMs(SAMPLE_CLIP_ID));
      else if (channel === "effects") {
        const toneId = getSetToneId("work", getSettings().tones);
        playOneShot(effects, toneId, getToneEndMs(toneId));
      } else playBackground();
    },

    /** Moves a sounding background sample to the newly chosen track, or ends it for "off". */
    applyTrackChange() {
      if (currentChannel === "background") background.play(getSettings().bgTrack);
    },
  };
}
