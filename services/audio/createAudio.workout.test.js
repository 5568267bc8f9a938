import * as fc from "fast-check";
import { EXERCISES } from "../../domain/exercises";
import { getTotalSec } from "../../domain/phases";
import {
  advance,
  COUNTDOWN,
  createTestAudio,
  SETTINGS,
  SQUATS,
  stall,
  startWorkout,
} from "../../test/helpers/audioHarness";
import { createFakeAudio } from "../../test/helpers/createFakeAudio";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("a workout", () => {
  test("speaks every cue in order", () => {
    const { fake } = startWorkout({ ...SQUATS, rounds: 2 });
    advance(65_000);

    expect(fake.getPlayedIds("voice")).toEqual([
      ...["get-ready", "first-up", "exercise-squats", ...COUNTDOWN],
      ...["round-1", "encouragement-1", ...COUNTDOWN],
      ...["rest", "next-up", "exercise-squats", ...COUNTDOWN],
      ...["round-2", "last-round", "encouragement-2", ...COUNTDOWN],
      "finish",
    ]);
  });

  test("plays only the tones when the voice volume is 0", () => {
    const { fake } = startWorkout(
      { rounds: 2, recoverySec: 15 },
      createTestAudio({ settings: { voiceVol: 0, bgTrack: "off" } }),
    );
    advance(80_000);

    expect(fake.plays.map(({ id }) => id).filter((id) => id !== "beep")).toEqual([
      "get-ready",
      "work",
      "rest",
      "recovery",
      "work",
      "complete",
    ]);
  });

  test("plays each channel at its own volume", () => {
    const { fake } = startWorkout();
    advance(500);

    expect(fake.plays.map(({ channel, volume }) => [channel, volume])).toEqual([
      ["tones", 0.6],
      ["background", 0.5],
      ["voice", 0.8],
    ]);
  });

  test("drops the encouragement of the current phase when it is turned off", () => {
    const { audio, fake } = startWorkout();
    advance(15_000);
    audio.applySettings({ ...SETTINGS, encouragement: false });
    advance(10_000);

    expect(fake.getPlayedIds("voice").at(-1)).toBe("round-1");
  });

  test("starts a digit before the listeners that render its tick", () => {
    const { fake, session } = startWorkout();
    let clipIdAtTick;
    session.events.on("*", () => (clipIdAtTick = fake.getPlayedIds("voice").at(-1)));
    // The tick's timeout is then the earlier of the two, as rounding makes it on a real clock.
    advance(5500);
    stall(1);
    advance(1499);

    expect(clipIdAtTick).toBe("count-3");
  });

  test("pauses no player at a deadline, when the last sounds have ended", () => {
    const fake = createFakeAudio();
    const createAudioPlayer = jest.spyOn(fake.audioModule, "createAudioPlayer");
    startWorkout(SQUATS, createTestAudio({ fake }));
    advance(9999);
    const pauses = createAudioPlayer.mock.results.map(({ value }) => jest.spyOn(value, "pause"));
    advance(1);

    expect(pauses.flatMap((pause) => pause.mock.calls)).toEqual([]);
  });

  test("holds players, listeners and timeouts flat for two hours", () => {
    const { fake } = startWorkout({
      exerciseIds: ["squats", "plank"],
      workSec: 60,
      restSec: 15,
      rounds: 50,
    });
    const getCounts = () => [fake.getPlayerCount(), fake.getListenerCount(), jest.getTimerCount()];
    advance(180_000);
    const initialCounts = getCounts();
    advance(7_200_000);

    expect(getCounts()).toEqual(initialCounts);
  });
});

describe("completion", () => {
  test("the completion cue sounds to its end after detach", () => {
    const { detach, fake } = startWorkout({ rounds: 1 });
    advance(30_000);
    detach();
    advance(3000);

    expect(fake.getAudibleSounds().map(({ id }) => id)).toEqual(["finish"]);
  });

  test("a new session replaces the completion cue", () => {
    const { detach, ...context } = startWorkout({ rounds: 1 });
    advance(30_000);
    detach();
    startWorkout({}, { audio: context.audio });
    advance(5000);

    expect(context.fake.getPlayedIds("voice").slice(-2)).toEqual(["count-1", "get-ready"]);
  });

  test("a late detach of the previous session leaves the new one sounding", () => {
    const { audio, detach, fake } = startWorkout();
    startWorkout({}, { audio });
    detach();

    expect(
      fake
        .getAudibleSounds()
        .map(({ id }) => id)
        .sort(),
    ).toEqual(["get-ready", "gym"]);
  });
});

describe("for any plan", () => {
  const planValues = fc.record({
    exerciseIds: fc.array(fc.constantFrom(...EXERCISES.map(({ id }) => id)), { maxLength: 3 }),
    workSec: fc.constantFrom(5, 10, 20, 45, 150),
    restSec: fc.constantFrom(0, 5, 10),
    recoverySec: fc.constantFrom(0, 15),
    rounds: fc.integer({ min: 1, max: 3 }),
  });

  test("every digit plays exactly on schedule", () => {
    fc.assert(
      fc.property(planValues, (values) => {
        const startMs = performance.now();
        const { session, fake } = startWorkout(values);
        advance(getTotalSec(session.phases) * 1000 + 5000);
        const digitPlays = fake.plays.filter(({ id }) => COUNTDOWN.includes(id));

        expect(digitPlays.map(({ atMs }) => atMs - startMs)).toEqual(
          session.phases.flatMap(({ startSec, durationSec }) =>
            [3, 2, 1].map((digit) => (startSec + durationSec - digit) * 1000),
          ),
        );
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test("no two clips overlap under random commands and stalls", () => {
    const step = fc.tuple(
      fc.constantFrom("pause", "resume", "skip", "goBack", "stall"),
      fc.nat(4000),
    );

    fc.assert(
      fc.property(planValues, fc.array(step, { minLength: 10, maxLength: 20 }), (values, steps) => {
        const { session, fake } = startWorkout(values);
        let maxVoiceCount = 0;
        for (const [command, durationMs] of steps) {
          if (command === "stall") stall(durationMs);
          else session[command]();
          for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 25) {
            advance(25);
            maxVoiceCount = Math.max(maxVoiceCount, fake.getAudibleSounds("voice").length);
          }
        }
        jest.clearAllTimers();

        expect(maxVoiceCount).toBeLessThanOrEqual(1);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
