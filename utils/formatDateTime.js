const TIME = { hour: "numeric", minute: "2-digit" };
const DAY = { month: "short", day: "numeric" };
const OPTIONS_BY_STYLE = {
  time: TIME,
  weekdayAndTime: { weekday: "long", ...TIME },
  dayAndTime: { weekday: "short", ...DAY, ...TIME },
  day: DAY,
  dayAndYear: { ...DAY, year: "numeric" },
};

// Creating a formatter is slow, so each is created on first use and kept.
const formatters = {};

/** Formats `date` in the device's locale and current zone. `style` is a key of OPTIONS_BY_STYLE. */
export function formatDateTime(date, style) {
  // A formatter keeps the time zone that it was created in, so local fields are formatted as UTC.
  formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...OPTIONS_BY_STYLE[style],
    timeZone: "UTC",
  });
  return formatters[style].format(date.getTime() - date.getTimezoneOffset() * 60_000);
}
