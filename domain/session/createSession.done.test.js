import * as fc from "fast-check";
import { createBlock } from "../../dev/sampleData";
import { blocksArbitrary } from "../../test/helpers/arbitraries";
import { startSession } from "../../test/helpers/startSession";
import { getTimeLeft, getTimelineRatio } from "../progress";
import { createSession } from "./createSession";

const REPS = [
  { exerciseId: "squats", repCount: 12 },
  { exerciseId: "push-ups", repCount: 10 },
];

/** Starts a workout of one block of REPS and then a plank, and skips its get-ready. */
function startBlock(fields, values = {}) {
  const context = startSession({
    blocks: [
      createBlock(REPS, { rounds: 2, ...values }, fields),
      createBlock(["plank"], { rounds: 1 }),
    ],
  });
  context.session.skip();
  return context;
}

function finishLaps({ session, clock }, lapCount) {
  for (let count = 0; count < lapCount; count += 1) {
    clock.advance(20_000);
    session.markDone();
  }
}

describe("an item with reps", () => {
  test("waits for Done and counts up", () => {
    const { session, clock } = startBlock();

    clock.advance(600_000);

    expect(session.getSnapshot()).toMatchObject({ phaseIndex: 1, elapsedSec: 600 });
  });

  test("does not count Done as a skip", () => {
    const { session } = startBlock();

    session.markDone();

    expect([session.getSnapshot().phaseIndex, session.getResult().skippedCount]).toEqual([2, 1]);
  });

  test("is returned to by Left in the next one, past the rest between them", () => {
    const { session, clock } = startBlock();
    session.markDone();
    clock.advance(25_000);

    session.goBack();

    expect(session.getSnapshot().phaseIndex).toBe(1);
  });
});

test("Done does nothing in a timed phase", () => {
  const { session } = startSession();

  session.markDone();

  expect(session.getSnapshot().phaseIndex).toBe(0);
});

describe("an AMRAP", () => {
  const AMRAP = { format: "amrap", timeCapSec: 120 };

  test("scores its rounds when the time is up", () => {
    const context = startBlock(AMRAP);
    finishLaps(context, 3);

    context.clock.advance(60_000);

    expect(context.session.getResult().scores).toEqual([{ blockIndex: 0, rounds: 3 }]);
  });

  test("undoes a round without moving its clock", () => {
    const context = startBlock(AMRAP);
    finishLaps(context, 2);

    context.session.goBack();

    expect(context.session.getSnapshot()).toMatchObject({ lapsMs: [20_000], remainingSec: 80 });
  });

  test("does not restart on one undo too many", () => {
    const context = startBlock(AMRAP);
    finishLaps(context, 1);

    context.session.goBack();
    context.session.goBack();

    expect(context.session.getSnapshot().remainingSec).toBe(100);
  });

  test("continues where it was skipped when the user goes back", () => {
    const context = startBlock(AMRAP);
    finishLaps(context, 1);

    context.session.skip();
    context.session.goBack();

    expect(context.session.getSnapshot()).toMatchObject({ lapsMs: [20_000], remainingSec: 100 });
  });

  test("keeps its score when Left arrives just after its time ran out", () => {
    const context = startBlock(AMRAP);
    finishLaps(context, 1);
    context.clock.advance(101_000);

    context.session.goBack();

    expect(context.session.getResult().scores).toEqual([{ blockIndex: 0, rounds: 1 }]);
  });

  test("is restored with its rounds and its clock", () => {
    const context = startBlock(AMRAP);
    finishLaps(context, 2);
    const { session, clock } = context;

    const restored = createSession({
      phases: session.phases,
      clock,
      progress: session.getProgress(),
    });

    expect(restored.getSnapshot()).toMatchObject({ lapsMs: [20_000, 40_000], remainingSec: 80 });
  });
});

describe("a block for time", () => {
  test("ends at the last Done, and scores its time", () => {
    const context = startBlock({ format: "forTime" });

    finishLaps(context, 2);

    expect(context.session.getResult().scores).toEqual([{ blockIndex: 0, timeSec: 40 }]);
  });

  test("ends at its cap, with its done rounds and no score", () => {
    const context = startBlock({ format: "forTime", timeCapSec: 60 });
    finishLaps(context, 1);

    context.clock.advance(40_000);

    expect(context.session.getSnapshot().phaseIndex).toBe(2);
    expect(context.session.getResult()).toMatchObject({ doneRoundCount: 1, scores: [] });
  });

  test("reopens its last round when the last Done is undone", () => {
    const context = startBlock({ format: "forTime" });
    finishLaps(context, 2);

    context.session.goBack();

    expect(context.session.getSnapshot()).toMatchObject({
      phaseIndex: 1,
      lapsMs: [20_000],
      elapsedSec: 40,
    });
  });
});

test("any sequence of commands leaves a valid position and score", () => {
  const commands = fc.constantFrom("markDone", "markDone", "goBack", "skip", "pause", "resume");
  const steps = fc.array(fc.oneof(commands, fc.nat({ max: 90_000 })), {
    maxLength: 60,
    size: "max",
  });

  const property = fc.property(blocksArbitrary, steps, (blocks, stepList) => {
    const { session, clock } = startSession({ blocks });
    const { phases } = session;
    for (const step of stepList) {
      if (typeof step === "number") clock.advance(step);
      else session[step]();

      const snapshot = session.getSnapshot();
      const { doneRoundCount, roundCount, scores, elapsedSec } = session.getResult();
      const isValid = {
        elapsedMs: snapshot.elapsedMs >= 0 && snapshot.elapsedMs <= snapshot.limitMs,
        lapsMs: snapshot.lapsMs.every((lapMs) => lapMs <= snapshot.elapsedMs),
        timeLeft: getTimeLeft(phases, snapshot).totalSec >= 0,
        timelineRatio: Math.abs(getTimelineRatio(phases, snapshot) - 0.5) <= 0.5,
        rounds: doneRoundCount <= roundCount,
        scores: scores.every(
          ({ rounds, timeSec }) => rounds <= doneRoundCount || timeSec <= elapsedSec,
        ),
      };
      expect(Object.keys(isValid).filter((name) => !isValid[name])).toEqual([]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
