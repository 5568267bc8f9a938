import { createPlan } from "../../test/helpers/createPlan";
import { buildPhases } from "../phases";
import { createCoach } from "./createCoach";

function createTestCoach(exerciseId) {
  const phases = buildPhases(createPlan({ exerciseIds: [exerciseId] }), 10);
  return createCoach({ phases, random: () => 0 });
}

function getMidpointClipId(cues) {
  return cues.find((cue) => cue.atMs === 10_000).wordings[0][0];
}

test("draws a calm line for a stretch", () => {
  expect(
    getMidpointClipId(
      createTestCoach("cobra").enterPhase(
        { phaseIndex: 1, limitMs: 20_000, midpointMs: 10_000 },
        "work",
      ),
    ),
  ).toBe("calm-1");
});

test("does not repeat the last spoken line, even after a phase whose line was skipped", () => {
  const coach = createTestCoach("squats");
  coach.enterPhase({ phaseIndex: 1, limitMs: 20_000, midpointMs: 10_000 }, "work");
  coach.recordSpokenClip("encouragement-1");
  coach.enterPhase({ phaseIndex: 3, limitMs: 20_000, midpointMs: 10_000 }, "work");

  expect(
    getMidpointClipId(
      coach.enterPhase({ phaseIndex: 5, limitMs: 20_000, midpointMs: 10_000 }, "work"),
    ),
  ).toBe("encouragement-2");
});

test("omits from work the name that was spoken in the rest before it", () => {
  const coach = createTestCoach("squats");
  coach.enterPhase({ phaseIndex: 2, limitMs: 20_000, midpointMs: 10_000 }, "work");
  coach.recordSpokenClip("exercise-squats");

  expect(
    coach.enterPhase({ phaseIndex: 3, limitMs: 20_000, midpointMs: 10_000 }, "work")[0].wordings[0],
  ).toEqual(["round-2"]);
});

test("names the exercise when the rest was skipped before its name", () => {
  const coach = createTestCoach("squats");
  coach.enterPhase({ phaseIndex: 2, limitMs: 20_000, midpointMs: 10_000 }, "work");

  expect(
    coach.enterPhase({ phaseIndex: 3, limitMs: 20_000, midpointMs: 10_000 }, "work")[0].wordings[0],
  ).toEqual(["round-2", "exercise-squats"]);
});
