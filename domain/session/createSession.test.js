import * as fc from "fast-check";
import { createPlan } from "../../test/helpers/createPlan";
import { createManualClock, startSession } from "../../test/helpers/startSession";
import { buildPhases } from "../phases";
import { createSession } from "./createSession";

describe("timing", () => {
  test("opens a phase on its full length", () => {
    const { session, clock } = startSession();

    clock.advance(10_000);

    expect(session.getSnapshot()).toMatchObject({ phaseIndex: 1, remainingSec: 20 });
  });

  test("emits one tick per displayed second", () => {
    const { clock, events } = startSession();

    clock.advance(3500);

    expect(events.map((event) => event.remainingSec)).toEqual([10, 9, 8, 7]);
  });

  test("keeps every deadline over 50 rounds of early and late callbacks", () => {
    const property = fc.property(
      fc.infiniteStream(fc.integer({ min: -3, max: 400 })),
      (jitters) => {
        const { session, clock, events } = startSession({ rounds: 50 }, () => jitters.next().value);

        clock.advance(1_501_000);

        const deadlinesMs = events
          .filter(({ name }) => name === "phase")
          .map((event) => event.deadlineMs);
        expect(deadlinesMs).toEqual(
          session.phases.map((phase) => 1001 + (phase.startSec + phase.durationSec) * 1000),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test("lands in the right phase with one event after a stall", () => {
    const { clock, events } = startSession();

    clock.stall(75_000);
    clock.advance(0);

    expect(events.slice(1)).toMatchObject([{ name: "phase", phaseIndex: 5, remainingMs: 15_000 }]);
  });

  test("excludes a stall past the end from the elapsed time", () => {
    const { session, clock } = startSession();

    clock.stall(900_000);
    clock.advance(0);

    expect(session.getResult()).toMatchObject({ elapsedSec: 240, doneRoundCount: 8 });
  });

  test.each(["pause", "abandon"])("leaves no timeout armed after %s", (command) => {
    const { session, clock } = startSession();

    session[command]();

    expect(clock.timeouts.size).toBe(0);
  });
});

describe("pause", () => {
  test("resumes with the remainder that it paused on", () => {
    const { session, clock } = startSession();
    clock.advance(2400);

    session.pause();
    clock.advance(60_000);
    session.resume();

    expect(session.getSnapshot()).toMatchObject({ state: "running", remainingMs: 7600 });
  });

  test("is excluded from the elapsed time", () => {
    const { session, clock } = startSession();
    session.pause();
    clock.advance(60_000);
    session.resume();

    clock.advance(240_000);

    expect(session.getResult().elapsedSec).toBe(240);
  });

  test("holds when it arrives before the start", () => {
    const session = createSession({
      phases: buildPhases(createPlan(), 10),
      clock: createManualClock(),
    });

    session.pause();
    session.start();

    expect(session.getSnapshot().state).toBe("paused");
  });

  test.each(["skip", "goBack"])("is kept by %s", (command) => {
    const { session } = startSession();
    session.pause();

    session[command]();

    expect(session.getSnapshot().state).toBe("paused");
  });
});

describe("skip", () => {
  test("completes the workout from the last phase", () => {
    const { session } = startSession({ rounds: 1 });

    session.skip();
    session.skip();

    expect(session.getSnapshot().state).toBe("completed");
  });

  test("counts each skip and no round whose work was skipped", () => {
    const { session, clock } = startSession({ rounds: 2 });

    session.skip();
    session.skip();
    clock.advance(30_000);

    expect(session.getResult()).toEqual({
      elapsedSec: 30,
      doneRoundCount: 1,
      roundCount: 2,
      skippedCount: 2,
      scores: [],
    });
  });

  test("is ignored after completion", () => {
    const { session, clock } = startSession();
    clock.advance(240_000);

    session.skip();

    expect(session.getResult().skippedCount).toBe(0);
  });
});

describe("a round of four exercises", () => {
  const values = { exerciseIds: ["jab", "cross", "hooks", "slips"], restSec: 0, rounds: 2 };

  test("is not done before its end", () => {
    const { session, clock } = startSession(values);

    clock.advance(75_000);

    expect(session.getResult().doneRoundCount).toBe(0);
  });

  test.each([
    [1, 0],
    [2, 1],
  ])("with %i finished and the rest skipped counts as %i done", (finishedCount, expectedCount) => {
    const { session, clock } = startSession(values);
    clock.advance(10_000 + finishedCount * 20_000 + 1);

    for (let count = finishedCount; count < 4; count += 1) session.skip();

    expect(session.getResult().doneRoundCount).toBe(expectedCount);
  });
});

describe("goBack", () => {
  test.each([
    ["restarts the first phase", 1000, { phaseIndex: 0, remainingMs: 10_000 }],
    ["goes to the previous phase within 3 s", 12_999, { phaseIndex: 0, remainingMs: 10_000 }],
    ["restarts the phase from 3 s on", 13_000, { phaseIndex: 1, remainingMs: 20_000 }],
  ])("%s", (_, elapsedMs, expectedSnapshot) => {
    const { session, clock } = startSession();
    clock.advance(elapsedMs);

    session.goBack();

    expect(session.getSnapshot()).toMatchObject(expectedSnapshot);
  });
});
