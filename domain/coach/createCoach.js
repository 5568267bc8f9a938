import { getExercise } from "../exercises";
import { CALM_CLIP_IDS, ENCOURAGEMENT_CLIP_IDS } from "./clips";
import { buildCues } from "./cues";

// A line is not drawn again until this many others were spoken. Less than the size of either set.
const RECENT_LINE_COUNT = 4;

const LINE_CLIP_IDS = new Set([...ENCOURAGEMENT_CLIP_IDS, ...CALM_CLIP_IDS]);

/** Creates the source of one workout's cues, which depend on the clips that were really spoken. */
export function createCoach({ phases, random }) {
  let recentLineClipIds = [];
  let previewedClipIds = [];
  let isWorkPhase = false;

  function pickLine(phase) {
    const isStretch = getExercise(phase.exerciseId)?.category === "stretch";
    const clipIds = (isStretch ? CALM_CLIP_IDS : ENCOURAGEMENT_CLIP_IDS).filter(
      (clipId) => !recentLineClipIds.includes(clipId),
    );
    return clipIds[Math.floor(random() * clipIds.length)];
  }

  return {
    /** Returns the cues of the phase at `phaseIndex`, which becomes the current phase. */
    enterPhase(phaseIndex) {
      const encouragementClipId = pickLine(phases[phaseIndex]);
      const cues = buildCues({ phases, phaseIndex, previewedClipIds, encouragementClipId });
      isWorkPhase = phases[phaseIndex].kind === "work";
      previewedClipIds = [];
      return cues;
    },

    recordSpokenClip(clipId) {
      if (!isWorkPhase) previewedClipIds.push(clipId);
      if (LINE_CLIP_IDS.has(clipId)) {
        recentLineClipIds = [...recentLineClipIds, clipId].slice(-RECENT_LINE_COUNT);
      }
    },
  };
}
