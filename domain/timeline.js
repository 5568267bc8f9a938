import { getTotalSecByKind } from "./segments";

// A merged group yields at most one segment of each phase kind.
const KIND_COUNT = 4;

/**
 * Returns the { kind, durationSec } parts of a timeline. When `segments` exceeds `maxCount`, equal
 * groups of them are merged into one part per kind, which keeps every kind's total.
 */
export function getTimelineParts(segments, maxCount) {
  if (segments.length <= maxCount) return segments;

  const groupSize = Math.ceil(segments.length / Math.max(1, Math.floor(maxCount / KIND_COUNT)));
  const parts = [];
  for (let index = 0; index < segments.length; index += groupSize) {
    const totalSecByKind = getTotalSecByKind(segments.slice(index, index + groupSize));
    for (const [kind, durationSec] of Object.entries(totalSecByKind)) {
      parts.push({ kind, durationSec });
    }
  }
  return parts;
}
