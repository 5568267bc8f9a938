import { getSpeechEndMs } from "../../domain/coach/clips";
import {
  advance,
  createTestAudio,
  getBackgroundVolume,
  startWorkout,
} from "../../test/helpers/audioHarness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
