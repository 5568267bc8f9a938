import {
  createDraft,
  hasDraftChanged,
  moveExercise,
  removeExercise,
  setExercises,
  stepDraftValue,
  stepWorkOverride,
} from "./routineDraft";

const draft = setExercises(createDraft("id", "Routine 1"), ["squats", "plank", "cobra"]);

test("moves an exercise to the target index", () => {
  expect(moveExercise(draft, "squats", 2).exerciseIds).toEqual(["plank", "cobra", "squats"]);
});

test("keeps one set per exercise after a removal", () => {
  expect(removeExercise(draft, "plank").values.setsPerRound).toBe(2);
});

test("clamps a value at its limit", () => {
  expect(stepDraftValue(draft, "rounds", 100).values.rounds).toBe(50);
});

test("steps an override from the shared work time", () => {
  expect(stepWorkOverride(draft, "plank", 1).workSecByExerciseId).toEqual({ plank: 35 });
});

test("clears an override that reaches the shared work time", () => {
  expect(
    stepWorkOverride(stepWorkOverride(draft, "plank", 1), "plank", -1).workSecByExerciseId,
  ).toEqual({});
});

test("drops the override of a removed exercise", () => {
  expect(removeExercise(stepWorkOverride(draft, "plank", 1), "plank").workSecByExerciseId).toEqual(
    {},
  );
});

test("counts an override as a change", () => {
  expect(hasDraftChanged(stepWorkOverride(draft, "plank", 1), draft)).toBe(true);
});

test("does not count a reverted step as a change", () => {
  expect(
    hasDraftChanged(stepDraftValue(stepDraftValue(draft, "rounds", 1), "rounds", -1), draft),
  ).toBe(false);
});
