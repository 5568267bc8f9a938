const DAY_AND_TIME = { month: "short", day: "numeric", hour: "numeric", minute: "2-digit" };

const currentYearFormat = new Intl.DateTimeFormat(undefined, { ...DAY_AND_TIME, weekday: "short" });
const otherYearFormat = new Intl.DateTimeFormat(undefined, { ...DAY_AND_TIME, year: "numeric" });

/** Formats `date` in the device's locale, with the year only when it is not the current one. */
export function formatDateTime(date) {
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  return (isCurrentYear ? currentYearFormat : otherYearFormat).format(date);
}
