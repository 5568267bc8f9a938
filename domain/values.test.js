import { VALUE_LIMITS, WORK_OVERRIDE_LIMITS } from "../constants/limits";
import { stepValue } from "./values";

test.each([
  [2, -1, 2],
  [14, 1, 15],
  [15, 1, 20],
  [15, -1, 14],
  [600, 1, 660],
  [600, -1, 595],
  [3600, 1, 3600],
])("steps an own time of %i s in direction %i to %i s", (value, direction, expected) => {
  expect(stepValue(value, direction, WORK_OVERRIDE_LIMITS)).toBe(expected);
});

test("lands a fast step on a round value", () => {
  expect(stepValue(125, 1, VALUE_LIMITS.workSec, true)).toBe(150);
});
