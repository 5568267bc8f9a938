import { createHistory } from "../dev/sampleData";
import { addEntry, getEntryDate, shouldRecordResult, summarizeWeek } from "./history";

const createEntry = (localTime, elapsedSec) => ({
  startedAt: new Date(localTime).toISOString(),
  endedAt: new Date(Date.parse(localTime) + elapsedSec * 1000).toISOString(),
  elapsedSec,
});

test.each([
  [0, 0, false],
  [59, 0, false],
  [60, 0, true],
  [30, 1, true],
])(
  "a workout of %i s and %i done rounds is recorded: %s",
  (elapsedSec, doneRoundCount, expected) => {
    expect(shouldRecordResult({ elapsedSec, doneRoundCount })).toBe(expected);
  },
);

test("drops the oldest entry beyond 500", () => {
  const ids = addEntry(createHistory(500, Date.now()), { id: "new" }).map((entry) => entry.id);

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([500, "new", "entry-498"]);
});

describe("a workout from Sunday at 23:58 into Monday", () => {
  const entry = createEntry("2027-01-10T23:58", 240);

  test("counts in the week in which it ends", () => {
    expect(summarizeWeek([entry], new Date("2027-01-11T00:02")).workoutCount).toBe(1);
  });

  test("is listed on the day that counts it", () => {
    expect(getEntryDate(entry)).toEqual(new Date("2027-01-11T00:02"));
  });
});

test("totals the minutes that its days show", () => {
  const history = [4, 5, 6, 7].map((day) => createEntry(`2027-01-0${day}T12:00`, 95));

  expect(summarizeWeek(history, new Date("2027-01-08T12:00"))).toMatchObject({
    minutes: 8,
    minutesByDay: [2, 2, 2, 2, 0, 0, 0],
  });
});

test("summarises Monday to Sunday by local midnight", () => {
  const history = [
    createEntry("2027-01-11T00:00", 600),
    createEntry("2027-01-10T23:55", 240),
    createEntry("2027-01-04T00:00", 300),
    createEntry("2027-01-04T18:00", 120),
    createEntry("2027-01-03T23:49", 600),
  ];

  expect(summarizeWeek(history, new Date("2027-01-10T12:00"))).toEqual({
    workoutCount: 3,
    minutes: 11,
    minutesByDay: [7, 0, 0, 0, 0, 0, 4],
    todayIndex: 6,
  });
});
