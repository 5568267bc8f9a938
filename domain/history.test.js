import { createHistory } from "../dev/sampleData";
import { addEntry, getEntryDate, shouldRecordResult } from "./history";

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

test("lists a workout that ran past midnight on the day that counts it", () => {
  expect(getEntryDate(createEntry("2027-01-10T23:58", 240))).toEqual(new Date("2027-01-11T00:02"));
});
