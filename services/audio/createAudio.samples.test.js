import {
  advance,
  advanceAsync,
  createTestAudio,
  SETTINGS,
  startWorkout,
} from "../../test/helpers/audioHarness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("samples and the limit tone", () => {
  async function holdKey(onRepeat) {
    for (let elapsedMs = 0; elapsedMs < 400; elapsedMs += 80) {
      onRepeat();
      await advanceAsync(80);
    }
  }

  test.each([
    ["voice", "sample"],
    ["effects", "work"],
    ["background", "gym"],
  ])("a held key starts the %s sample once", async (channel, expectedId) => {
    const { audio, fake } = createTestAudio({ settings: { bgTrack: "off" } });
    await holdKey(() => audio.playSample(channel));

    expect(fake.plays.map(({ id }) => id)).toEqual([expectedId]);
  });

  test("a held key plays the limit tone once", async () => {
    const { audio, fake } = createTestAudio();
    await holdKey(audio.playLimitTone);

    expect(fake.getPlayedIds("tones")).toEqual(["limit"]);
  });

  test.each([
    [{ bgVol: 20 }, [{ id: "gym", volume: 0.2 }]],
    [{ bgTrack: "beat" }, [{ id: "beat", volume: 0.5 }]],
    [{ bgTrack: "off" }, []],
  ])("a sounding sample follows the change %j", async (change, expectedSounds) => {
    const { audio, fake } = createTestAudio();
    audio.playSample("background");
    await advanceAsync();
    audio.applySettings({ ...SETTINGS, ...change });

    expect(fake.getAudibleSounds()).toMatchObject(expectedSounds);
  });

  test("the background sample ends by itself", async () => {
    const { audio, fake } = createTestAudio();
    audio.playSample("background");
    await advanceAsync();
    advance(2500);

    expect(fake.getAudibleSounds()).toEqual([]);
  });

  test("stopSamples ends a sample", async () => {
    const { audio, fake } = createTestAudio();
    audio.playSample("voice");
    await advanceAsync();
    audio.stopSamples();

    expect(fake.getAudibleSounds()).toEqual([]);
  });

  test("stopSamples does not affect a workout", () => {
    const { audio, fake } = startWorkout();
    audio.stopSamples();

    expect(fake.getAudibleSounds()).toHaveLength(2);
  });
});
