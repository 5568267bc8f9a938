import { createPlan } from "../test/helpers/createPlan";
import { buildPhases } from "./phases";
import { getNamedPhases, getTimeLeft, getSide } from "./progress";

const phases = buildPhases(
  createPlan({ exerciseIds: ["side-plank", "squats", "cobra"], rounds: 1 }),
  10,
);

test("features the next exercise during rest", () => {
  expect(getNamedPhases(phases, 2)).toMatchObject({
    featuredPhase: { items: [{ exerciseId: "squats" }] },
    followingPhase: { items: [{ exerciseId: "cobra" }] },
  });
});

test("follows work with rest in a workout without exercises", () => {
  const { followingPhase } = getNamedPhases(buildPhases(createPlan(), 10), 1);

  expect(followingPhase.kind).toBe("rest");
});

test("counts the rest of the phase into the time left", () => {
  expect(getTimeLeft(phases, { phaseIndex: 2, remainingSec: 4 }).totalSec).toBe(54);
});

test.each([
  [1, 9, "left"],
  [1, 10, "switch"],
  [1, 14, "right"],
  [3, 10, undefined],
])("phase %i after %i of 20 s is on the side %s", (phaseIndex, elapsedSec, expected) => {
  const snapshot = { elapsedSec, midpointMs: 10_000 };

  expect(getSide(phases[phaseIndex], snapshot)).toBe(expected);
});
