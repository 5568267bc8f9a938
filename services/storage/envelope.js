import { jsonrepair } from "jsonrepair";

const FORMAT_VERSION = 1;

export function encodeEnvelope(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Returns the valid `value` that `parse` finds in the stored `text` (null for a missing key).
 * `isDamaged` is true when storing `value` would lose part of `text`.
 */
export function decodeEnvelope(text, parse) {
  if (text === null) return { value: parse(undefined), isDamaged: false };

  const intactEnvelope = parseJson(() => text);
  const envelope = intactEnvelope ?? parseJson(() => jsonrepair(text));
  const value = parse(envelope?.data);
  const isIntact =
    intactEnvelope?.version === FORMAT_VERSION && isContainedIn(envelope.data, value);
  return { value, isDamaged: !isIntact };
}

function parseJson(getText) {
  try {
    return JSON.parse(getText());
  } catch {
    return null;
  }
}

/** Returns whether `parsed` holds every leaf of `stored`. Fields that parsing added are ignored. */
function isContainedIn(stored, parsed) {
  if (!isObject(stored) || !isObject(parsed)) return stored === parsed;
  return Object.keys(stored).every((key) => isContainedIn(stored[key], parsed[key]));
}

function isObject(value) {
  return typeof value === "object" && value !== null;
}
