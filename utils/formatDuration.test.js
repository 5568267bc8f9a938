import { formatCountdown, formatDuration } from "./formatDuration";

test.each([
  [5, "0:05"],
  [240, "4:00"],
  [929_110, "15485:10"],
])("formats %i s as %s", (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

test.each([
  [60, 60, "60"],
  [3, 65, "0:03"],
])("formats %i s left of %i s as %s", (remainingSec, phaseDurationSec, expected) => {
  expect(formatCountdown(remainingSec, phaseDurationSec)).toBe(expected);
});
