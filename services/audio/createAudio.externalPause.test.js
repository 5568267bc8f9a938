import {
  advanceAsync,
  createTestAudio,
  prepareAudio,
  SETTINGS,
  startWorkout,
} from "../../test/helpers/audioHarness";
import { createFakeAudio } from "../../test/helpers/createFakeAudio";

/** Runs a workout into its first spoken cue. An interruption pauses it, as in the Player. */
async function startInterruptibleWorkout(options) {
  const context = createTestAudio(options);
  const prepared = prepareAudio(context.audio);
  const workout = startWorkout({}, context);
  const onInterruption = jest.fn(workout.session.pause);
  context.audio.events.on("interruption", onInterruption);
  await prepared;
  return { ...workout, onInterruption };
}

async function disconnectHeadphones(fake) {
  fake.disconnectHeadphones();
  await advanceAsync(100);
}

function getPlayingIds(fake) {
  return fake
    .getPlayingSounds()
    .map(({ id }) => id)
    .sort();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("a headphone disconnect on Apple", () => {
  test.each(["gym", "off"])("emits one interruption with the background %s", async (bgTrack) => {
    const { fake, onInterruption } = await startInterruptibleWorkout({ settings: { bgTrack } });
    await advanceAsync(5000);
    await disconnectHeadphones(fake);
    await advanceAsync(5000);

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test("is followed by both loops on resume", async () => {
    const { fake, session } = await startInterruptibleWorkout();
    await disconnectHeadphones(fake);
    session.resume();

    expect(getPlayingIds(fake)).toEqual(["gym", "keep-alive"]);
  });

  test("is detected again after resume", async () => {
    const { fake, session, onInterruption } = await startInterruptibleWorkout({
      settings: { bgTrack: "off" },
    });
    await disconnectHeadphones(fake);
    session.resume();
    await advanceAsync(100);
    await disconnectHeadphones(fake);

    expect(onInterruption).toHaveBeenCalledTimes(2);
  });

  test("during a pause is followed by both loops on resume", async () => {
    const { fake, session } = await startInterruptibleWorkout();
    session.pause();
    await disconnectHeadphones(fake);
    session.resume();

    expect(getPlayingIds(fake)).toEqual(["gym", "keep-alive"]);
  });

  test("after a workout is followed by the keep-alive loop at the next prepare", async () => {
    const { audio, fake, detach } = await startInterruptibleWorkout();
    detach();
    await disconnectHeadphones(fake);
    await prepareAudio(audio);

    expect(getPlayingIds(fake)).toEqual(["keep-alive"]);
  });
});

describe("a call on iOS", () => {
  async function startCall() {
    const workout = await startInterruptibleWorkout();
    workout.fake.startCall();
    await advanceAsync(100);
    return workout;
  }

  test("emits one interruption", async () => {
    const { onInterruption } = await startCall();

    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test("restarts no audible sound when it ends", async () => {
    const { fake } = await startCall();
    fake.endCall();

    expect(fake.getAudibleSounds()).toEqual([]);
  });

  test("leaves no loop playing after it ends", async () => {
    const { fake } = await startCall();
    fake.endCall();
    await advanceAsync(2000);

    expect(getPlayingIds(fake)).toEqual([]);
  });

  test("that rejects the keep-alive loop does not disable it for a later resume", async () => {
    const { fake, session } = await startCall();
    fake.fail("keep-alive", "play");
    session.resume();
    session.pause();
    fake.clearFailures();
    session.resume();

    expect(getPlayingIds(fake)).toContain("keep-alive");
  });
});

describe.each(["ios", "android", "web"])("on %s, no interruption is emitted for", (platform) => {
  const startPlatformWorkout = () =>
    startInterruptibleWorkout({ fake: createFakeAudio({ platform }) });

  test("a whole workout and the end of the keep-alive loop", async () => {
    const { session, detach, onInterruption } = await startPlatformWorkout();
    session.events.on("complete", detach);
    await advanceAsync(600_000);

    expect([session.getSnapshot().state, onInterruption.mock.calls]).toEqual(["completed", []]);
  });

  test("a pause", async () => {
    const { session, onInterruption } = await startPlatformWorkout();
    session.pause();
    await advanceAsync(1000);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test("a pause whose status arrives after the resume", async () => {
    const { session, onInterruption } = await startPlatformWorkout();
    session.pause();
    session.resume();
    await advanceAsync(1000);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test("a change of the background track", async () => {
    const { audio, onInterruption } = await startPlatformWorkout();
    audio.applySettings({ ...SETTINGS, bgTrack: "beat" });
    await advanceAsync(1000);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test("buffering or a loop's wrap-around", async () => {
    const { fake, onInterruption } = await startPlatformWorkout();
    fake.startBuffering();
    await advanceAsync(1000);
    fake.endBuffering();
    await advanceAsync(1000);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test("a failure of the background track", async () => {
    const { fake, onInterruption } = await startPlatformWorkout();
    fake.fail("gym");
    await advanceAsync(1000);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test("backgrounding and the return to the foreground", async () => {
    const { audio, fake, onInterruption } = await startPlatformWorkout();
    audio.setForeground(false);
    fake.enterBackground();
    await advanceAsync(1000);
    fake.enterForeground();
    audio.setForeground(true);
    await advanceAsync(1000);

    expect(onInterruption).not.toHaveBeenCalled();
  });

  test("backgrounding that pauses the players before the app state changes", async () => {
    const { audio, fake, onInterruption } = await startPlatformWorkout();
    fake.enterBackground();
    await advanceAsync(50);
    audio.setForeground(false);
    await advanceAsync(1000);

    expect(onInterruption).not.toHaveBeenCalled();
  });
});

test("a browser that blocks autoplay causes no interruption", async () => {
  const fake = createFakeAudio({ platform: "web" });
  fake.fail("", "autoplay");
  const { onInterruption } = await startInterruptibleWorkout({ fake });

  expect(onInterruption).not.toHaveBeenCalled();
});
