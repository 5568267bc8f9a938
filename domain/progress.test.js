import { createPlan } from "../test/helpers/createPlan";
import { buildPhases } from "./phases";
import { getNamedPhases, getTimeLeft, isOnSecondSide } from "./progress";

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
  ["side-plank", 1, 11, false],
  ["side-plank", 1, 10, true],
  ["squats", 3, 10, false],
])(
  "%s (phase %i) with %i of 20 s left is on its second side: %s",
  (_, phaseIndex, remainingSec, expected) => {
    expect(isOnSecondSide(phases[phaseIndex], { remainingSec, limitMs: 20_000 })).toBe(expected);
  },
);
