import * as v from "valibot";
import { parseJson } from "../../utils/parseJson";
import { RECORD_SCHEMAS } from "./schemas";
import { readVersion1 } from "./version1";

/*
 * A stored collection is a header line, then one JSON record per line, so that damage to a line
 * costs no other record.
 */

const FORMAT_VERSION = 2;
const HEADER = JSON.stringify({ version: FORMAT_VERSION });
const VERSION_PATTERN = /^\s*\{\s*"version"\s*:\s*(\d+)\s*[,}]/;

export function encodeRecords(records) {
  return `${[HEADER, ...records.map((record) => JSON.stringify(record))].join("\n")}\n`;
}

function readLines(text) {
  const lines = text.split("\n").filter((line) => line !== "");
  const isIntact = lines[0] === HEADER;
  return { candidates: lines.slice(isIntact ? 1 : 0).map(parseJson), isIntact };
}

function isObject(value) {
  return typeof value === "object" && value !== null;
}

/** Returns whether `parsed` holds every leaf of `stored`. Fields that parsing added are ignored. */
function isContainedIn(stored, parsed) {
  if (stored === null) return parsed === null || parsed === Infinity;
  if (!isObject(stored) || !isObject(parsed)) return stored === parsed;
  return Object.keys(stored).every((key) => isContainedIn(stored[key], parsed[key]));
}

/**
 * Returns the valid `records` in the stored `text` of the collection `name`, and a `status`:
 * "intact", "damaged" if storing `records` would lose part of `text`, or "newer" if a later
 * release wrote it. `text` is null for a missing key.
 */
export function decodeRecords(name, text) {
  if (text === null) return { records: [], status: "intact" };
  const version = Number(VERSION_PATTERN.exec(text)?.[1] ?? 1);
  if (version > FORMAT_VERSION) return { records: [], status: "newer" };

  // Version 1 is a single line, by which it is recognised even when its header is damaged.
  const isVersion1 = version <= 1 && !text.trim().includes("\n");
  const { candidates, isIntact } = isVersion1 ? readVersion1(name, text) : readLines(text);
  const recordsById = new Map();
  let isDamaged = !isIntact;
  for (const candidate of candidates) {
    const { success, output } = v.safeParse(RECORD_SCHEMAS[name], candidate);
    const isKept = success && !recordsById.has(output.id);
    if (isKept) recordsById.set(output.id, output);
    isDamaged ||= !isKept || !isContainedIn(candidate, output);
  }
  return { records: [...recordsById.values()], status: isDamaged ? "damaged" : "intact" };
}
