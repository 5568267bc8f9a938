import { createCalendar } from "./calendar";

const [SUNDAY, MONDAY] = [0, 1];

function createEntry(localEndTime, elapsedSec = 600) {
  return { id: localEndTime, endedAt: new Date(localEndTime).toISOString(), elapsedSec };
}

function createTestCalendar(endTimes, today, firstWeekday = MONDAY) {
  return createCalendar(
    endTimes.map((endTime) => createEntry(endTime)),
    new Date(today),
    firstWeekday,
  );
}

const getMinutesByDay = (week) => week.days.map(({ minutes }) => minutes);

test("divides weeks at local midnight", () => {
  const endTimes = ["2027-01-11T00:00", "2027-01-10T23:59", "2027-01-04T00:00", "2027-01-03T23:59"];

  expect(getMinutesByDay(createTestCalendar(endTimes, "2027-01-10T12:00").getWeek(0))).toEqual([
    10, 0, 0, 0, 0, 0, 10,
  ]);
});

test("starts the week on the locale's first day", () => {
  const calendar = createTestCalendar(
    ["2027-01-10T09:00", "2027-01-09T09:00"],
    "2027-01-11T12:00",
    SUNDAY,
  );

  expect(getMinutesByDay(calendar.getWeek(0))).toEqual([10, 0, 0, 0, 0, 0, 0]);
});

test("counts a workout from Sunday at 23:58 in the week in which it ends", () => {
  expect(
    createTestCalendar(["2027-01-11T00:02"], "2027-01-11T00:02").getWeek(0).entries,
  ).toHaveLength(1);
});

test("totals the minutes that its days show", () => {
  const history = [4, 5, 6, 7].map((day) => createEntry(`2027-01-0${day}T12:00`, 95));

  const week = createCalendar(history, new Date("2027-01-08T12:00"), MONDAY).getWeek(0);

  expect([week.minutes, getMinutesByDay(week)]).toEqual([8, [2, 2, 2, 2, 0, 0, 0]]);
});

test.each([
  ["2027-01-10T12:00", 2],
  ["2027-01-17T23:59", 2],
  ["2027-01-18T00:00", 0],
])("on %s, workouts up to 5 January make a streak of %i weeks", (today, expectedCount) => {
  const endTimes = ["2027-01-05T09:00", "2026-12-29T09:00", "2026-12-15T09:00"];

  expect(createTestCalendar(endTimes, today).streakWeekCount).toBe(expectedCount);
});

test("lists weeks by date, also when the clock was set back between workouts", () => {
  const calendar = createTestCalendar(["2026-12-15T09:00", "2027-01-05T09:00"], "2027-01-06T12:00");

  expect(calendar.listActiveWeeks().map(({ weeksAgo }) => weeksAgo)).toEqual([0, 3]);
});
