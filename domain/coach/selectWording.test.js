import { selectWording } from "./selectWording";

const CUE = {
  atMs: 1000,
  endByMs: 60_000,
  wordings: [["round-1", "exercise-jab"], ["exercise-jab"]],
};

test("keeps a cue that is 1 s late", () => {
  expect(selectWording(CUE, 2000, true)).toEqual(["round-1", "exercise-jab"]);
});

test("drops a cue that is more than 1 s late", () => {
  expect(selectWording(CUE, 2001, true)).toEqual([]);
});

test("shortens a cue whose first wording would end too late", () => {
  expect(selectWording({ ...CUE, endByMs: 2000 }, 1000, true)).toEqual(["exercise-jab"]);
});

test("drops a cue when no wording ends in time", () => {
  expect(selectWording({ ...CUE, endByMs: 2000 }, 1900, true)).toEqual([]);
});
