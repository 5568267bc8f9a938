import timings from "../../assets/audio/timings.json";

const CLIP_IDS = Object.keys(timings.speechEndMs);

export const ENCOURAGEMENT_CLIP_IDS = CLIP_IDS.filter((id) => id.startsWith("encouragement-"));
export const CALM_CLIP_IDS = CLIP_IDS.filter((id) => id.startsWith("calm-"));

const OPTIONAL_CLIP_IDS = new Set([
  ...ENCOURAGEMENT_CLIP_IDS,
  ...CALM_CLIP_IDS,
  "last-round",
  "one-minute-left",
  "ten-seconds",
]);

/** Returns whether the Encouragement setting governs `clipId`. */
export function isOptionalClip(clipId) {
  return OPTIONAL_CLIP_IDS.has(clipId);
}

/** Returns the offset at which the speech of `clipId` ends. The file is padded beyond it. */
export function getSpeechEndMs(clipId) {
  return timings.speechEndMs[clipId];
}

export function getToneEndMs(toneId) {
  return timings.toneEndMs[toneId];
}
