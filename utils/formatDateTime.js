// A formatter keeps the time zone that it was created in, so these format local fields as UTC.
const DAY_AND_TIME = {
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
  timeZone: "UTC",
};

const currentYearFormat = new Intl.DateTimeFormat(undefined, { ...DAY_AND_TIME, weekday: "short" });
const otherYearFormat = new Intl.DateTimeFormat(undefined, { ...DAY_AND_TIME, year: "numeric" });

/** Formats `date` in the device's locale and current zone, with the year if `today` has another. */
export function formatDateTime(date, today) {
  const format = date.getFullYear() === today.getFullYear() ? currentYearFormat : otherYearFormat;
  return format.format(date.getTime() - date.getTimezoneOffset() * 60_000);
}
