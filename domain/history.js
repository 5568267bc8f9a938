import { MAX_HISTORY_COUNT } from "../constants/limits";
import { getDay } from "./calendar";
import { putRecord } from "./records";

const MIN_ELAPSED_SEC = 60;

/** Returns whether a workout's `result` belongs in the history: a minute, or a done round. */
export function shouldRecordResult({ elapsedSec, doneRoundCount }) {
  return elapsedSec >= MIN_ELAPSED_SEC || doneRoundCount > 0;
}

/** Returns `history` with `entry` first, cut to the newest MAX_HISTORY_COUNT. */
export function addEntry(history, entry) {
  return putRecord(history, entry).slice(0, MAX_HISTORY_COUNT);
}

/** Returns the Date that lists `entry`: its start or, if it ran past local midnight, its end. */
export function getEntryDate(entry) {
  const [startDate, endDate] = [new Date(entry.startedAt), new Date(entry.endedAt)];
  return getDay(startDate) === getDay(endDate) ? startDate : endDate;
}
