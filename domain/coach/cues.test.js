import { getOpening, getScript } from "../../test/helpers/getScript";
import { EXERCISES } from "../exercises";

describe("opening", () => {
  test("get-ready names the first exercise", () => {
    expect(getOpening({ exerciseIds: ["squats"] }, 0)).toBe("get-ready first-up exercise-squats");
  });

  test("rest names the next exercise", () => {
    expect(getOpening({ exerciseIds: ["squats", "plank"] }, 2)).toBe("rest next-up exercise-plank");
  });

  test("recovery is called by name", () => {
    const planValues = { exerciseIds: ["squats"], restSec: 0, recoverySec: 15 };

    expect(getOpening(planValues, 2)).toBe("recovery next-up exercise-squats");
  });

  test("rest without an exercise says only rest", () => {
    expect(getOpening({}, 2)).toBe("rest");
  });

  test("work does not repeat a name that was previewed", () => {
    const options = { previewedClipIds: ["exercise-squats"] };

    expect(getOpening({ exerciseIds: ["squats"] }, 3, options)).toBe("round-2");
  });

  test("work names its exercise after the round when it was not previewed", () => {
    expect(getOpening({ exerciseIds: ["squats"], restSec: 0 }, 2)).toBe("round-2 exercise-squats");
  });

  test("only the first work phase of a round calls the round", () => {
    expect(getOpening({ exerciseIds: ["squats", "plank"], restSec: 0 }, 2)).toBe("exercise-plank");
  });

  test("the final round of several is called the last round", () => {
    expect(getOpening({ rounds: 2 }, 3)).toBe("round-2 last-round");
  });

  test("a single round is not called the last round", () => {
    expect(getOpening({ rounds: 1 }, 1)).toBe("round-1");
  });
});

describe.each(EXERCISES.filter(({ phaseKind }) => !phaseKind))(
  "$id in a 5 s phase",
  ({ id, voiceClip }) => {
    test("is the bare name in get-ready and rest", () => {
      const planValues = { exerciseIds: [id], restSec: 5 };

      expect([getOpening(planValues, 0, { getReadySec: 5 }), getOpening(planValues, 2)]).toEqual([
        voiceClip,
        voiceClip,
      ]);
    });

    test("is named in work with no rest, also in round 47", () => {
      const planValues = { exerciseIds: [id], workSec: 5, restSec: 0, rounds: 47 };

      expect(getOpening(planValues, 47).split(" ").at(-1)).toBe(voiceClip);
    });
  },
);

test("every round is called in a 5 s work phase without an exercise", () => {
  const rounds = Array.from({ length: 50 }, (_, index) => index + 1);
  const planValues = { workSec: 5, restSec: 0, rounds: 50 };

  expect(rounds.map((round) => getOpening(planValues, round).split(" ")[0])).toEqual(
    rounds.map((round) => `round-${round}`),
  );
});

describe("within work", () => {
  test("a boxing round has encouragement, both milestones and the countdown", () => {
    expect(Object.entries(getScript({ workSec: 180 }, 1)).slice(1)).toEqual([
      ["90000", "encouragement-1"],
      ["120000", "one-minute-left"],
      ["170000", "ten-seconds"],
      ["177000", "count-3"],
      ["178000", "count-2"],
      ["179000", "count-1"],
    ]);
  });

  test("with encouragement off only the round and the countdown remain", () => {
    const script = getScript({ workSec: 180, rounds: 2 }, 3, { isEncouragementOn: false });

    expect(Object.values(script)).toEqual(["round-2", "count-3", "count-2", "count-1"]);
  });

  test.each([
    ["encouragement-1", 20],
    ["ten-seconds", 45],
    ["one-minute-left", 150],
  ])("%s starts at %i s of work", (clipId, minWorkSec) => {
    const isSpoken = (workSec) => Object.values(getScript({ workSec }, 1)).includes(clipId);

    expect([isSpoken(minWorkSec - 5), isSpoken(minWorkSec)]).toEqual([false, true]);
  });

  test.each([
    [45, true, "switch-sides encouragement-1"],
    [45, false, "switch-sides"],
    [10, true, "switch-sides"],
    [5, true, "switch"],
  ])(
    "the midpoint of a %i s side plank with encouragement %s is %s",
    (workSec, isEncouragementOn, expected) => {
      const script = getScript({ exerciseIds: ["side-plank"], workSec }, 1, { isEncouragementOn });

      expect(script[workSec * 500]).toBe(expected);
    },
  );
});
