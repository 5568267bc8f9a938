import { MAX_HISTORY_COUNT } from "../constants/limits";
import { putRecord } from "./records";

const MIN_ELAPSED_SEC = 60;
const DAYS_PER_WEEK = 7;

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
  return startDate.toDateString() === endDate.toDateString() ? startDate : endDate;
}

function sumMinutes(entries) {
  const totalSec = entries.reduce((sumSec, entry) => sumSec + entry.elapsedSec, 0);
  return entries.length === 0 ? 0 : Math.max(1, Math.round(totalSec / 60));
}

function getEntriesBetween(history, startDate, endDate) {
  return history.filter((entry) => {
    const endedAtMs = Date.parse(entry.endedAt);
    return endedAtMs >= startDate.getTime() && endedAtMs < endDate.getTime();
  });
}

/** Summarises the Monday-to-Sunday week that contains the Date `now`, in local time. */
export function summarizeWeek(history, now) {
  const todayIndex = (now.getDay() + 6) % DAYS_PER_WEEK;
  // Calendar arithmetic keeps midnight correct on days of 23 or 25 hours.
  const getDayStart = (dayIndex) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() - todayIndex + dayIndex);

  const weekEntries = getEntriesBetween(history, getDayStart(0), getDayStart(DAYS_PER_WEEK));
  const minutesByDay = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    sumMinutes(getEntriesBetween(weekEntries, getDayStart(dayIndex), getDayStart(dayIndex + 1))),
  );
  return {
    workoutCount: weekEntries.length,
    // The total is the sum of the rounded days, so that the figures on screen add up.
    minutes: minutesByDay.reduce((sum, minutes) => sum + minutes, 0),
    minutesByDay,
    todayIndex,
  };
}
