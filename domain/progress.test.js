import { createPlan } from "../test/helpers/createPlan";
import { buildPhases } from "./phases";
import { getProgress } from "./progress";

const phases = buildPhases(
  createPlan({ exerciseIds: ["side-plank", "squats", "cobra"], rounds: 1 }),
  10,
);

test("features the next exercise during rest", () => {
  expect(getProgress(phases, { phaseIndex: 2, remainingSec: 4 })).toMatchObject({
    featuredPhase: { exerciseId: "squats" },
    followingPhase: { exerciseId: "cobra" },
  });
});

test("follows work with rest in a workout without exercises", () => {
  const { followingPhase } = getProgress(buildPhases(createPlan(), 10), {
    phaseIndex: 1,
    remainingSec: 4,
  });

  expect(followingPhase.kind).toBe("rest");
});

test("counts the rest of the phase into the time left", () => {
  expect(getProgress(phases, { phaseIndex: 2, remainingSec: 4 }).totalRemainingSec).toBe(54);
});

test.each([
  ["side-plank", 1, 11, false],
  ["side-plank", 1, 10, true],
  ["squats", 3, 10, false],
])(
  "%s (phase %i) with %i of 20 s left is on its second side: %s",
  (_, phaseIndex, remainingSec, expected) => {
    expect(getProgress(phases, { phaseIndex, remainingSec }).isSecondSide).toBe(expected);
  },
);
