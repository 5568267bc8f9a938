/*
 * A day is a count of local calendar days since 1970, so arithmetic on it is exact across days of
 * 23 or 25 hours. `firstWeekday` is 0 for Sunday and 1 for Monday.
 */

const DAYS_PER_WEEK = 7;
const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY = 4;

export function getDay(date) {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Returns local midnight of `day`. */
export function getDayStart(day) {
  return new Date(1970, 0, 1 + day);
}

function getWeekday(day) {
  return (day + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

function getFirstDayOfWeek(day, firstWeekday) {
  return day - ((getWeekday(day) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** A week's minutes are the sum of its rounded days, so that the displayed values add up. */
function createWeek(firstDay, entriesByDay, today) {
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, offset) => {
    const day = firstDay + offset;
    const entries = entriesByDay.get(day) ?? [];
    const totalSec = entries.reduce((sumSec, entry) => sumSec + entry.elapsedSec, 0);
    const minutes = entries.length === 0 ? 0 : Math.max(1, Math.round(totalSec / 60));
    return {
      day,
      weekday: getWeekday(day),
      entries,
      minutes,
      isToday: day === today,
      isFuture: day > today,
    };
  });
  return {
    firstDay,
    days,
    entries: [...days].reverse().flatMap(({ entries }) => entries),
    minutes: days.reduce((sum, { minutes }) => sum + minutes, 0),
  };
}

/** Arranges `history` in weeks, by the local day on which each workout ended. */
export function createCalendar(history, todayDate, firstWeekday) {
  const today = getDay(todayDate);
  const entriesByDay = new Map();
  for (const entry of history) {
    const day = getDay(new Date(entry.endedAt));
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }
  const currentFirstDay = getFirstDayOfWeek(today, firstWeekday);
  const activeFirstDays = new Set(
    [...entriesByDay.keys()].map((day) => getFirstDayOfWeek(day, firstWeekday)),
  );
  const getFirstDay = (weeksAgo) => currentFirstDay - weeksAgo * DAYS_PER_WEEK;

  /** Returns the week that began `weeksAgo` weeks before the current one. */
  function getWeek(weeksAgo) {
    return { weeksAgo, ...createWeek(getFirstDay(weeksAgo), entriesByDay, today) };
  }

  // The current week does not break a streak until it is over.
  const newestWeeksAgo = activeFirstDays.has(currentFirstDay) ? 0 : 1;
  let streakWeekCount = 0;
  while (activeFirstDays.has(getFirstDay(newestWeeksAgo + streakWeekCount))) streakWeekCount += 1;

  return {
    getWeek,
    streakWeekCount,

    /** Returns the weeks that have an entry, newest first. */
    listActiveWeeks: () =>
      [...activeFirstDays]
        .sort((first, second) => second - first)
        .map((firstDay) => getWeek((currentFirstDay - firstDay) / DAYS_PER_WEEK)),
  };
}
