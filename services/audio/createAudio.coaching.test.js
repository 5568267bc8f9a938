import {
  advance,
  COUNTDOWN,
  createTestAudio,
  prepareAudio,
  startWorkout,
} from "../../test/helpers/audioHarness";

const BOXING = { workSec: 180, restSec: 0, rounds: 2, recoverySec: 60, fields: { hasBell: true } };

function startWithSettings(planOptions, settings) {
  return startWorkout(planOptions, createTestAudio({ settings }));
}

/** Starts 60 s of side plank, and returns `elapsedMs` into it with the earlier plays forgotten. */
function startSidePlank(elapsedMs) {
  const context = startWorkout({ exerciseIds: ["side-plank"], workSec: 60, rounds: 1 });
  advance(10_000 + elapsedMs);
  context.fake.plays.length = 0;
  return context;
}

beforeEach(() => jest.useFakeTimers());

test("rings a boxing round in and out, with a clapper even without encouragement", () => {
  const { fake } = startWithSettings(BOXING, { encouragement: false });

  advance(431_000);

  expect(fake.getPlayedIds("tones")).toEqual([
    "get-ready",
    "boxing-start",
    "clapper",
    "boxing-end",
    "boxing-start",
    "clapper",
    "boxing-end",
  ]);
});

test("has soft tones for stretches", () => {
  const { fake } = startWorkout({ exerciseIds: ["cobra"], rounds: 2 });

  advance(41_000);

  expect(fake.getPlayedIds("tones")).toEqual(["get-ready", "soft-work", "soft-rest", "soft-work"]);
});

test("does not call a stretch as a round", () => {
  const { fake } = startWorkout({ exerciseIds: ["cobra"], rounds: 2 });

  advance(60_000);

  expect(fake.getPlayedIds("voice").filter((clipId) => clipId.includes("round"))).toEqual([]);
});

test.each(["bell", "beeps"])("plays the tones of the set %s", (tones) => {
  const { fake } = startWithSettings({ rounds: 1 }, { tones });

  advance(31_000);

  expect(fake.getPlayedIds("tones")).toEqual([
    `${tones}-get-ready`,
    `${tones}-work`,
    `${tones}-complete`,
  ]);
});

test("beeps in the last three seconds while the voice is at 0", () => {
  const { fake } = startWithSettings({}, { voiceVol: 0 });

  advance(10_000);

  expect(fake.getPlayedIds("tones")).toEqual(["get-ready", "beep", "beep", "beep", "work"]);
});

test("plays a volume's sample while the workout is paused", async () => {
  const { audio, session, fake } = startWorkout();
  await prepareAudio(audio);
  session.pause();

  audio.playSample("voice");

  expect(fake.getAudibleSounds("voice")).toMatchObject([{ id: "sample" }]);
});

describe("after time is added", () => {
  test("no cue that was spoken repeats", () => {
    const { session, fake } = startSidePlank(52_000);

    session.adjustTime(15);
    advance(22_900);

    expect(fake.getPlayedIds("voice")).toEqual(COUNTDOWN);
  });

  test("while paused, the countdown follows the new end", () => {
    const { session, fake } = startSidePlank(55_000);
    session.pause();

    session.adjustTime(15);
    session.resume();
    advance(16_900);

    expect(fake.getPlayedIds("voice")).toEqual([]);
  });
});

test("says Switch sides at once when time is taken off past the midpoint", () => {
  const { session, fake } = startSidePlank(28_000);

  session.adjustTime(-15);
  advance(100);

  expect(fake.getPlayedIds("voice")).toEqual(["switch-sides"]);
});
