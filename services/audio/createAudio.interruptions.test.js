import {
  advance,
  getBackgroundVolume,
  SQUATS,
  stall,
  startWorkout,
} from "../../test/helpers/audioHarness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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

  test("abandon silences every channel permanently", () => {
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
