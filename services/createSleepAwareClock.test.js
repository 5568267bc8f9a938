import { systemClock } from "./clock";
import { createSleepAwareClock } from "./createSleepAwareClock";

let clock;

const moveWallClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

beforeEach(() => {
  jest.useFakeTimers();
  clock = createSleepAwareClock(systemClock);
  clock.setCountsSleep(true);
});
afterEach(() => jest.clearAllTimers());

test.each([
  ["adds a sleep", 60_000, 60_000],
  ["ignores a small correction of the wall clock", 200, 0],
  ["ignores a backward change of the wall clock", -60_000, 0],
])("%s", (_, wallChangeMs, expectedChangeMs) => {
  const startMs = clock.now();

  moveWallClock(wallChangeMs);

  expect(clock.now() - startMs).toBe(expectedChangeMs);
});

test("adds a sleep that is first read after counting has ended", () => {
  const startMs = clock.now();

  moveWallClock(60_000);
  clock.setCountsSleep(false);

  expect(clock.now() - startMs).toBe(60_000);
});

test("runs a pending timeout once, at its due time", () => {
  const startMs = clock.now();
  const offsetsMs = [];
  clock.setTimeout(() => offsetsMs.push(clock.now() - startMs), 100_000);

  moveWallClock(60_000);
  clock.setCountsSleep(false);
  jest.runAllTimers();

  expect(offsetsMs).toEqual([100_000]);
});

test("clears a timeout that a sleep has moved", () => {
  const callback = jest.fn();
  const timeout = clock.setTimeout(callback, 100_000);
  moveWallClock(60_000);
  clock.setCountsSleep(false);

  clock.clearTimeout(timeout);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
