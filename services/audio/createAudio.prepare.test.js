import {
  advance,
  createTestAudio,
  prepareAudio,
  startWorkout,
} from "../../test/helpers/audioHarness";
import { createFakeAudio } from "../../test/helpers/createFakeAudio";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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

  test.each([
    ["TV", true],
    ["a phone", false],
  ])("on %s loops the keep-alive noise until 30 s after the workout", async (_device, isTV) => {
    const { audio, fake, detach } = startWorkout({}, createTestAudio({ isTV }));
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
