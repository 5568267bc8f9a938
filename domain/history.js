import { MAX_HISTORY_COUNT } from "../constants/limits";

const MIN_ENDED_ELAPSED_SEC = 60;
const DAYS_PER_WEEK = 7;

/** Returns whether `entry` belongs in the history: completed, or ended after at least a minute. */
export function shouldRecordEntry(entry) {
  return entry.status === "completed" || entry.elapsedSec >= MIN_ENDED_ELAPSED_SEC;
}

/** Returns `history` with `entry` first, cut to the newest MAX_HISTORY_COUNT. */
export function addEntry(history, entry) {
  return [entry, ...history].slice(0, MAX_HISTORY_COUNT);
}

function sumMinutes(entries) {
  return Math.round(entries.reduce((totalSec, entry) => totalSec + entry.elapsedSec, 0) / 60);
}

function getEntriesBetween(history, startDate, endDate) {
  return history.filter((entry) => {
    const startedAtMs = Date.parse(entry.startedAt);
    return startedAtMs >= startDate.getTime() && startedAtMs < endDate.getTime();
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
    minutes: sumMinutes(weekEntries),
    minutesByDay,
    todayIndex,
  };
}
