import { createRoutine } from "../dev/sampleData";
import {
  generateName,
  getUniqueName,
  markRoutineUsed,
  saveRoutine,
  sortRoutines,
} from "./routines";

const TIMESTAMP = "2027-02-01T00:00:00.000Z";
const getNames = (routines) => routines.map((routine) => routine.name);

test("sorts a used routine before newer unused ones", () => {
  const routines = markRoutineUsed(
    [0, 1, 2].map((index) => createRoutine(index)),
    "routine-2",
    TIMESTAMP,
  );

  expect(getNames(sortRoutines(routines))).toEqual(["Routine 3", "Routine 1", "Routine 2"]);
});

test("appends the first free suffix to a used name", () => {
  const routines = [createRoutine(0, { name: "Legs" }), createRoutine(1, { name: "Legs 2" })];

  expect(getUniqueName("Legs", routines, "new")).toBe("Legs 3");
});

test.each([
  ["Routine 1", ["Routine 1"], "Routine 1 2"],
  ["Routine 1 2", ["Routine 1", "Routine 1 2"], "Routine 1 3"],
  ["Routine 1 2", ["Routine 1 2"], "Routine 1 3"],
  ["x".repeat(40), ["x".repeat(40)], `${"x".repeat(38)} 2`],
  ["EMOM 10", ["EMOM 10"], "EMOM 10 2"],
])("names a copy of %j among %j as %j", (name, usedNames, expectedName) => {
  const routines = usedNames.map((usedName, index) => createRoutine(index, { name: usedName }));

  expect(getUniqueName(name, routines, "copy")).toBe(expectedName);
});

test("does not let a routine collide with itself", () => {
  expect(getUniqueName("Routine 1", [createRoutine(0)], "routine-0")).toBe("Routine 1");
});

test("generates a name that skips numbers in use", () => {
  expect(generateName([createRoutine(1)], (number) => `Routine ${number}`)).toBe("Routine 3");
});

test("saves the same draft twice as one routine", () => {
  const draft = createRoutine(0);

  expect(getNames(saveRoutine(saveRoutine([], draft, TIMESTAMP), draft, TIMESTAMP))).toEqual([
    "Routine 1",
  ]);
});

test("keeps the creation time of an edited routine", () => {
  const routine = createRoutine(0);

  expect(saveRoutine([routine], routine, TIMESTAMP)).toMatchObject([
    { createdAt: "2027-01-01T12:00:00.000Z", updatedAt: TIMESTAMP },
  ]);
});
