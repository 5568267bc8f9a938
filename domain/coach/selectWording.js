import { getSpeechEndMs, isOptionalClip } from "./clips";

/** A cue or phase tone that is overdue by more than this is dropped. */
export const MAX_STALE_MS = 1000;

/** The silence between two clips of one cue. */
export const CLIP_GAP_MS = 80;

// Each clip after the first starts from a timeout, which may fire this late without losing the clip.
const TIMEOUT_TOLERANCE_MS = 100;

function getWordingMs(clipIds) {
  const speechMs = clipIds.reduce((sum, clipId) => sum + getSpeechEndMs(clipId), 0);
  return speechMs + (clipIds.length - 1) * (CLIP_GAP_MS + TIMEOUT_TOLERANCE_MS);
}

/**
 * Returns the clip ids to speak if `cue` starts at the phase offset `startMs`: its first wording
 * that is allowed and ends in time. The list is empty if the cue is stale or no wording qualifies.
 */
export function selectWording(cue, startMs, isEncouragementOn) {
  if (startMs - cue.atMs > MAX_STALE_MS) return [];
  const wording = cue.wordings.find(
    (clipIds) =>
      (isEncouragementOn || !clipIds.some(isOptionalClip)) &&
      startMs + getWordingMs(clipIds) <= cue.endByMs,
  );
  return wording ?? [];
}
