import * as fc from "fast-check";
import { getSpeechEndMs } from "../../domain/coach/clips";
import { EXERCISES } from "../../domain/exercises";
import { buildPhases, getTotalSec } from "../../domain/phases";
import { createSession } from "../../domain/session";
import { createFakeAudio } from "../../test/helpers/createFakeAudio";
import { createPlan } from "../../test/helpers/createPlan";
import { systemClock } from "../clock";
import { createAudio } from "./createAudio";

const SETTINGS = { voiceVol: 80, effectsVol: 60, bgVol: 50, bgTrack: "gym", encouragement: true };
const COUNTDOWN = ["count-3", "count-2", "count-1"];
const SQUATS = { exerciseIds: ["squats"] };

let stalledMs = 0;
const clock = { ...systemClock, now: () => systemClock.now() + stalledMs };

const advance = (durationMs) => jest.advanceTimersByTime(durationMs);

function createTestAudio({ settings, isTV = false, fake = createFakeAudio() } = {}) {
  const audio = createAudio({ audioModule: fake.audioModule, clock, isTV, random: () => 0 });
  const onBackgroundError = jest.fn();
  audio.events.on("backgroundError", onBackgroundError);
  audio.applySettings({ ...SETTINGS, ...settings });
  return { audio, fake, onBackgroundError };
}

/** Starts a workout with a 10 s get-ready. */
function startWorkout(planValues, { audio, ...context } = createTestAudio()) {
  const session = createSession({ phases: buildPhases(createPlan(planValues), 10), clock });
  const detach = audio.attachSession(session);
  session.start();
  return { audio, session, detach, ...context };
}

/** Moves the clock on without running timeouts, as a blocked thread does. */
function stall(durationMs) {
  stalledMs += durationMs;
}

function createFailingAudio(pattern, mode) {
  const fake = createFakeAudio();
  fake.fail(pattern, mode);
  return createTestAudio({ fake });
}

async function prepareAudio(audio) {
  const prepared = audio.prepare();
  await jest.advanceTimersByTimeAsync(500);
  return prepared;
}

const getBackgroundVolume = (fake) => fake.getAudibleSounds("background")[0].volume;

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

    expect(fake.plays.map(({ id }) => id)).toEqual([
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

describe("interruptions", () => {
  test("pause silences every channel", () => {
    const { session, fake } = startWorkout(SQUATS);
    advance(600);
    session.pause();

    expect(fake.getAudibleSounds()).toEqual([]);
  });

  test("resume continues with the next cue, moved by the pause", () => {
    const { session, fake } = startWorkout(SQUATS);
    advance(600);
    session.pause();
    advance(20_000);
    session.resume();
    advance(6400);

    expect(fake.getPlayedIds("voice")).toEqual(["get-ready", "count-3"]);
  });

  test("a skip cuts the current cue", () => {
    const { session, fake } = startWorkout(SQUATS);
    advance(600);
    session.skip();

    expect(fake.getAudibleSounds("voice")).toEqual([]);
  });

  test("a phase entered while paused is announced only on resume", () => {
    const { session, fake } = startWorkout();
    session.pause();
    session.skip();
    advance(5000);
    const playCountBeforeResume = fake.plays.length;
    session.resume();
    advance(1000);

    expect(fake.plays.slice(playCountBeforeResume).map(({ id }) => id)).toEqual([
      "work",
      "gym",
      "round-1",
    ]);
  });

  test("a restarted phase is announced again", () => {
    const { session, fake } = startWorkout();
    advance(15_000);
    session.goBack();
    advance(1000);

    expect(fake.getPlayedIds("voice").slice(-2)).toEqual(["round-1", "round-1"]);
  });

  test("a stall into a later phase plays no old cue or tone", () => {
    const { fake } = startWorkout();
    advance(6500);
    fake.plays.length = 0;
    stall(27_000);
    advance(3600);

    expect(fake.plays.map(({ id }) => id)).toEqual(["count-3"]);
  });

  test("abandon silences every channel for good", () => {
    const { session, fake } = startWorkout();
    advance(600);
    session.abandon();
    advance(7500);

    expect([fake.getAudibleSounds(), fake.getPlayedIds("voice")]).toEqual([[], ["get-ready"]]);
  });

  test("detach leaves no sound, listener or timeout", () => {
    const { session, detach, fake } = startWorkout();
    advance(600);
    detach();
    session.skip();
    session.pause();

    expect([fake.getAudibleSounds(), jest.getTimerCount()]).toEqual([[], 0]);
  });

  test("players that the platform restarts on return to the foreground stay silent", () => {
    const { audio, session, fake } = startWorkout();
    advance(600);
    fake.enterBackground();
    audio.setForeground(false);
    session.pause();
    advance(400);
    audio.setForeground(true);
    fake.enterForeground();

    expect(fake.getAudibleSounds()).toEqual([]);
  });

  test("the background sounds again on resume after backgrounding", () => {
    const { audio, session, fake } = startWorkout();
    session.pause();
    audio.setForeground(false);
    audio.setForeground(true);
    session.resume();

    expect(getBackgroundVolume(fake)).toBe(0.5);
  });
});

describe("completion", () => {
  test("the finish line sounds to its end after detach", () => {
    const { detach, fake } = startWorkout({ rounds: 1 });
    advance(30_000);
    detach();
    advance(3000);

    expect(fake.getAudibleSounds().map(({ id }) => id)).toEqual(["finish"]);
  });

  test("a new session replaces the finish line", () => {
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

describe("ducking", () => {
  test("holds 30% through the countdown and into the next announcement", () => {
    const { fake } = startWorkout();
    advance(7000);
    const volumes = new Set();
    for (let elapsedMs = 0; elapsedMs < 4000; elapsedMs += 20) {
      volumes.add(getBackgroundVolume(fake));
      advance(20);
    }

    expect([...volumes]).toEqual([0.15]);
  });

  test("restores over 300 ms after the speech", () => {
    const { fake } = startWorkout();
    advance(20_000 + getSpeechEndMs("encouragement-1"));
    const volumes = [0, 100, 100, 100].map((durationMs) => {
      advance(durationMs);
      return getBackgroundVolume(fake).toFixed(2);
    });

    expect(volumes).toEqual(["0.15", "0.27", "0.38", "0.50"]);
  });

  test("restores after a pause", () => {
    const { session, fake } = startWorkout();
    advance(600);
    session.pause();
    session.resume();
    advance(300);

    expect(getBackgroundVolume(fake)).toBe(0.5);
  });

  test("restores after a skip into a phase with no announcement", () => {
    const { session, fake } = startWorkout({ exerciseIds: ["squats", "plank"] });
    advance(37_100);
    session.skip();
    advance(300);

    expect(getBackgroundVolume(fake)).toBe(0.5);
  });

  test("does not happen when the voice volume is 0", () => {
    const { fake } = startWorkout({}, createTestAudio({ settings: { voiceVol: 0 } }));
    advance(7100);

    expect(getBackgroundVolume(fake)).toBe(0.5);
  });
});

describe.each(["status", "replace", "play"])("a failure in %s", (mode) => {
  test("of a name falls back to the phase's tone", () => {
    const { fake } = startWorkout(SQUATS, createFailingAudio("exercise-squats", mode));
    advance(5000);

    expect(fake.getPlayedIds("tones")).toEqual(["get-ready", "get-ready"]);
  });

  test("of the digits falls back to one tick each", () => {
    const { fake } = startWorkout({}, createFailingAudio("count-", mode));
    advance(9500);

    expect(fake.getPlayedIds("tones")).toEqual(["get-ready", "limit", "limit", "limit"]);
  });

  test("of the background is reported once in a workout", () => {
    const { session, onBackgroundError } = startWorkout({}, createFailingAudio("gym", mode));
    advance(15_000);
    session.pause();
    session.resume();
    advance(30_000);

    expect(onBackgroundError).toHaveBeenCalledTimes(1);
  });
});

test.each(["status", "replace", "play", "create", "audioMode"])(
  "a workout completes when everything fails in %s",
  async (mode) => {
    const context = createFailingAudio("", mode);
    await prepareAudio(context.audio);
    const { session } = startWorkout({ rounds: 1 }, context);
    advance(35_000);

    expect(session.getSnapshot().state).toBe("completed");
  },
);

describe("prepare", () => {
  test("sets an audio mode that mixes with the user's music", async () => {
    const { audio, fake } = createTestAudio();
    await prepareAudio(audio);

    expect(fake.audioModes.at(-1)).toEqual({
      playsInSilentMode: true,
      interruptionMode: "mixWithOthers",
      shouldPlayInBackground: false,
    });
  });

  test("resolves when setting the audio mode never does", async () => {
    const fake = createFakeAudio();
    fake.audioModule.setAudioModeAsync = () => new Promise(() => {});

    await expect(prepareAudio(createTestAudio({ fake }).audio)).resolves.toBeUndefined();
  });

  test("resolves without a timeout when warm", async () => {
    const { audio } = createTestAudio({ isTV: true });
    await prepareAudio(audio);

    await expect(audio.prepare()).resolves.toBeUndefined();
  });

  test("on TV loops the keep-alive noise from the workout until 30 s after it", async () => {
    const { audio, fake, detach } = startWorkout({}, createTestAudio({ isTV: true }));
    const isKeptAlive = () => fake.getPlayingSounds().some(({ id }) => id === "keep-alive");
    await prepareAudio(audio);
    advance(60_000);
    detach();
    advance(29_999);
    const wasKeptAlive = isKeptAlive();
    advance(1);

    expect([wasKeptAlive, isKeptAlive()]).toEqual([true, false]);
  });
});

describe("samples and the limit tone", () => {
  function holdKey(onRepeat) {
    for (let elapsedMs = 0; elapsedMs < 400; elapsedMs += 80) {
      onRepeat();
      advance(80);
    }
  }

  test.each([
    ["voice", "sample"],
    ["effects", "work"],
    ["background", "gym"],
  ])("a held key starts the %s sample once", (channel, expectedId) => {
    const { audio, fake } = createTestAudio({ settings: { bgTrack: "off" } });
    holdKey(() => audio.playSample(channel));

    expect(fake.plays.map(({ id }) => id)).toEqual([expectedId]);
  });

  test("a held key plays the limit tone once", () => {
    const { audio, fake } = createTestAudio();
    holdKey(audio.playLimitTone);

    expect(fake.getPlayedIds("tones")).toEqual(["limit"]);
  });

  test.each([
    [{ bgVol: 20 }, [{ id: "gym", volume: 0.2 }]],
    [{ bgTrack: "beat" }, [{ id: "beat", volume: 0.5 }]],
    [{ bgTrack: "off" }, []],
  ])("a sounding sample follows the change %j", (change, expectedSounds) => {
    const { audio, fake } = createTestAudio();
    audio.playSample("background");
    audio.applySettings({ ...SETTINGS, ...change });

    expect(fake.getAudibleSounds()).toMatchObject(expectedSounds);
  });

  test("the background sample ends by itself", () => {
    const { audio, fake } = createTestAudio();
    audio.playSample("background");
    advance(2500);

    expect(fake.getAudibleSounds()).toEqual([]);
  });

  test("stopSamples ends a sample", () => {
    const { audio, fake } = createTestAudio();
    audio.playSample("voice");
    audio.stopSamples();

    expect(fake.getAudibleSounds()).toEqual([]);
  });

  test("stopSamples does not affect a workout", () => {
    const { audio, fake } = startWorkout();
    audio.stopSamples();

    expect(fake.getAudibleSounds()).toHaveLength(2);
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
