import { createHistory } from "../dev/sampleData";
import { addEntry, shouldRecordEntry, summarizeWeek } from "./history";

const createEntry = (localTime, elapsedSec) => ({
  startedAt: new Date(localTime).toISOString(),
  elapsedSec,
});

test.each([
  ["completed", 5, true],
  ["ended", 59, false],
  ["ended", 60, true],
])("a workout %s after %i s is recorded: %s", (status, elapsedSec, expected) => {
  expect(shouldRecordEntry({ status, elapsedSec })).toBe(expected);
});

test("drops the oldest entry beyond 500", () => {
  const ids = addEntry(createHistory(500, Date.now()), { id: "new" }).map((entry) => entry.id);

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([500, "new", "entry-498"]);
});

test("summarises Monday to Sunday by local midnight", () => {
  const history = [
    createEntry("2027-01-11T00:00", 600),
    createEntry("2027-01-10T23:59", 240),
    createEntry("2027-01-04T00:00", 300),
    createEntry("2027-01-04T18:00", 120),
    createEntry("2027-01-03T23:59", 600),
  ];

  expect(summarizeWeek(history, new Date("2027-01-10T12:00"))).toEqual({
    workoutCount: 3,
    minutes: 11,
    minutesByDay: [7, 0, 0, 0, 0, 0, 4],
    todayIndex: 6,
  });
});
