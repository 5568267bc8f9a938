import {
  advanceAsync,
  createTestAudio,
  prepareAudio,
  startWorkout,
} from "../../test/helpers/audioHarness";
import { createFakeAudio } from "../../test/helpers/createFakeAudio";

const FIRST_SOUNDS = [
  ["limit", (audio) => audio.playLimitTone()],
  ["sample", (audio) => audio.playSample("voice")],
  ["work", (audio) => audio.playSample("effects")],
  ["gym", (audio) => audio.playSample("background")],
  ["keep-alive", (audio) => audio.prepare()],
];

/** Creates audio whose `setAudioModeAsync` takes 200 ms. */
function createDelayedAudio() {
  const fake = createFakeAudio();
  fake.audioModule.setAudioModeAsync = () => new Promise((resolve) => setTimeout(resolve, 200));
  return createTestAudio({ fake });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("the audio mode", () => {
  test("is not set at launch", async () => {
    const { fake } = createTestAudio();
    await advanceAsync(1000);

    expect(fake.audioModes).toEqual([]);
  });

  test.each(FIRST_SOUNDS)("is set before the first sound, %s", async (expectedId, playSound) => {
    const { audio, fake } = createDelayedAudio();
    const startMs = performance.now();
    playSound(audio);
    await advanceAsync(300);

    expect(fake.plays.map(({ id, atMs }) => [id, atMs - startMs])).toEqual([[expectedId, 200]]);
  });

  test("is set before the first tone of a session that starts during the warm-up", async () => {
    const context = createDelayedAudio();
    const startMs = performance.now();
    context.audio.prepare();
    const { fake } = startWorkout({}, context);
    await advanceAsync(300);

    expect(fake.plays[0]).toMatchObject({ id: "get-ready", atMs: startMs + 200 });
  });

  test("is set once", async () => {
    const { audio, fake } = createTestAudio();
    audio.playLimitTone();
    audio.playSample("voice");
    await advanceAsync();
    await prepareAudio(audio);

    expect(fake.audioModes).toHaveLength(1);
  });

  test("is requested again after a failure", async () => {
    const { audio, fake } = createTestAudio();
    fake.fail("", "audioMode");
    audio.playLimitTone();
    await advanceAsync();
    fake.clearFailures();
    await prepareAudio(audio);

    expect(fake.audioModes).toHaveLength(1);
  });

  test("does not start a sample that was stopped while it was pending", async () => {
    const { audio, fake } = createDelayedAudio();
    audio.playSample("background");
    audio.stopSamples();
    await advanceAsync(300);

    expect(fake.plays).toEqual([]);
  });
});
