import { getSpeechEndMs } from "../../domain/coach/clips";
import { CLIP_GAP_MS, MAX_STALE_MS, selectWording } from "../../domain/coach/selectWording";
import { createTimer } from "../createTimer";

// The background stays ducked through a silence up to this long, such as between two digits.
const DUCK_HOLD_MS = 1000;

/**
 * Creates the queue that speaks the cues of one phase on schedule, one clip at a time. It advances
 * on each clip's generated speechEndMs, because `didJustFinish` can arrive twice or never.
 */
export function createCueQueue({
  clock,
  voice,
  effects,
  background,
  getSettings,
  onClipSpoken,
  onTonePlayed,
}) {
  const timer = createTimer(clock);
  let pendingCues = [];
  let isWaiting = false;
  let phaseStartMs = 0;
  let phaseDurationMs = 0;

  function getOffsetMs() {
    return clock.now() - phaseStartMs;
  }

  function selectClipIds(cue, startMs) {
    const { voiceVol, encouragement } = getSettings();
    return voiceVol > 0 ? selectWording(cue, startMs, encouragement) : [];
  }

  function preloadNextCue() {
    const [clipId] = pendingCues.flatMap((cue) => selectClipIds(cue, cue.atMs));
    if (clipId) voice.preload(clipId);
  }

  function scheduleNextCue(minDelayMs = 0) {
    isWaiting = true;
    const nextCueAtMs = pendingCues[0]?.atMs;
    const silenceMs = (nextCueAtMs ?? phaseDurationMs) - getOffsetMs();
    if (silenceMs > DUCK_HOLD_MS) background.restore();
    if (nextCueAtMs !== undefined) timer.start(Math.max(minDelayMs, silenceMs), speakNextCue);
  }

  function speakNextCue() {
    const cue = pendingCues.shift();
    let hasFallenBack = false;
    isWaiting = false;

    const toneId = cue.toneId ?? (getSettings().voiceVol === 0 && cue.mutedToneId);
    if (toneId && getOffsetMs() - cue.atMs <= MAX_STALE_MS) {
      effects.play(toneId);
      onTonePlayed();
    }

    function playFallbackTone() {
      if (!hasFallenBack) effects.play(cue.fallbackToneId);
      hasFallenBack = true;
    }

    function speakClips([clipId, ...nextClipIds], dueMs) {
      const startMs = getOffsetMs();
      const isStale = startMs - dueMs > MAX_STALE_MS;
      if (!clipId || isStale || startMs + getSpeechEndMs(clipId) > cue.endByMs) {
        scheduleNextCue();
        return;
      }
      const delayMs = getSpeechEndMs(clipId) + (nextClipIds.length > 0 ? CLIP_GAP_MS : 0);
      if (getSettings().voiceVol > 0) background.duck();
      voice.play(clipId, playFallbackTone);
      timer.start(delayMs, () => speakClips(nextClipIds, startMs + delayMs));
      onClipSpoken(clipId);
      if (nextClipIds.length > 0) voice.preload(nextClipIds[0]);
      else preloadNextCue();
    }

    speakClips(selectClipIds(cue, getOffsetMs()), cue.atMs);
  }

  return {
    preloadNextCue,
    isActive: timer.isPending,

    /** Starts the next cue ahead of its timeout, if it is due and no clip is being spoken. */
    speakDueCue() {
      if (isWaiting) timer.runIfDue();
    },

    /**
     * Replaces the queue with `cues`, for a phase that began at the clock time `startMs`. No cue
     * starts within `minDelayMs`, the length of a tone that is sounding.
     */
    start({ cues, startMs, durationMs, minDelayMs }) {
      timer.cancel();
      voice.stopIfAudible();
      pendingCues = [...cues];
      phaseStartMs = startMs;
      phaseDurationMs = durationMs;
      scheduleNextCue(minDelayMs);
    },

    /** Replaces the cues that have not started. A cue that is being spoken continues. */
    replaceCues(cues, durationMs) {
      pendingCues = [...cues];
      phaseDurationMs = durationMs;
      if (!isWaiting) return;
      timer.cancel();
      scheduleNextCue();
    },

    /** Cuts the current cue permanently. The cues that have not started wait for `resume`. */
    stop() {
      isWaiting = false;
      timer.cancel();
      voice.stop();
      background.restore();
    },

    /** `startMs` is the clock time of the phase's start, moved by the length of the pause. */
    resume(startMs) {
      phaseStartMs = startMs;
      scheduleNextCue();
    },
  };
}
