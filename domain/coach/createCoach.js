import { isStretch } from "../exercises";
import { CALM_CLIP_IDS, ENCOURAGEMENT_CLIP_IDS } from "./clips";
import { buildCues, createLapCue, scheduleCues } from "./cues";

// A line is not drawn again until this many others were spoken. Less than the size of either set.
const RECENT_LINE_COUNT = 4;

const LINE_CLIP_IDS = new Set([...ENCOURAGEMENT_CLIP_IDS, ...CALM_CLIP_IDS]);

/** Creates the source of one workout's cues, which depend on the clips that were really spoken. */
export function createCoach({ phases, random }) {
  let recentLineClipIds = [];
  let previewedClipIds = [];
  let cueOptions = null;
  let cues = [];
  const passedCueIds = new Set();

  function selectEncouragementClipId({ items }) {
    const lineClipIds = items.some(isStretch) ? CALM_CLIP_IDS : ENCOURAGEMENT_CLIP_IDS;
    const clipIds = lineClipIds.filter((clipId) => !recentLineClipIds.includes(clipId));
    return clipIds[Math.floor(random() * clipIds.length)];
  }

  function buildPhaseCues({ limitMs, midpointMs }) {
    cues = buildCues({ ...cueOptions, limitSec: limitMs / 1000, midpointMs });
    return cues;
  }

  /** Returns the cues after `snapshot`. Only the countdown returns when its time comes again. */
  function getRemainingCues(snapshot) {
    for (const { id, atMs, isCountdown } of cues) {
      if (atMs <= snapshot.elapsedMs && !isCountdown) passedCueIds.add(id);
    }
    return buildPhaseCues(snapshot).filter(
      ({ id, atMs }) => atMs > snapshot.elapsedMs && !passedCueIds.has(id),
    );
  }

  return {
    /** Returns the cues of the phase of `snapshot`, which becomes the current phase. */
    enterPhase(snapshot, toneId) {
      const phase = phases[snapshot.phaseIndex];
      const encouragementClipId = selectEncouragementClipId(phase);
      cueOptions = { phases, phase, toneId, previewedClipIds, encouragementClipId };
      previewedClipIds = [];
      passedCueIds.clear();
      return buildPhaseCues(snapshot);
    },

    getRemainingCues,

    /** Returns the call of the round after the latest lap, and the cues that are still to come. */
    getLapCues(snapshot) {
      return scheduleCues([
        createLapCue(cueOptions.phase, snapshot.lapsMs),
        ...getRemainingCues(snapshot),
      ]);
    },

    recordSpokenClip(clipId) {
      if (cueOptions?.phase.kind !== "work") previewedClipIds.push(clipId);
      if (LINE_CLIP_IDS.has(clipId)) {
        recentLineClipIds = [...recentLineClipIds, clipId].slice(-RECENT_LINE_COUNT);
      }
    },
  };
}
