import {
  advance,
  createTestAudio,
  prepareAudio,
  SQUATS,
  startWorkout,
} from "../../test/helpers/audioHarness";
import { createFakeAudio } from "../../test/helpers/createFakeAudio";

function createFailingAudio(pattern, mode) {
  const fake = createFakeAudio();
  fake.fail(pattern, mode);
  return createTestAudio({ fake });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
