import { createBlock } from "../../dev/sampleData";
import { renderPhoneApp } from "../helpers/renderPhoneApp";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const REP_BLOCK = createBlock([{ exerciseId: "squats", repCount: 12 }], { rounds: 2 });

let app;

const getHistory = () => app.storage.getRecords("history");

async function startRoutine({ block } = {}) {
  app = await renderPhoneApp({ settings: { keepRunning: true }, block });
  await app.startRoutine();
}

describe.each([
  ["a freeze", (durationMs) => app.advance(durationMs)],
  ["device sleep", (durationMs) => app.phone.sleep(durationMs)],
])("after %s", (_, passTime) => {
  async function freezeInBackground(durationMs) {
    await app.phone.leaveApp();
    app.phone.freezeApp();
    await passTime(durationMs);
    await app.phone.returnToApp();
  }

  test("the workout is at its true position", async () => {
    await startRoutine();

    await freezeInBackground(55_000);

    expect(app.getSnapshot()).toMatchObject({ state: "running", phaseIndex: 3, elapsedSec: 5 });
  });

  test("no missed cue or tone sounds", async () => {
    await startRoutine();
    await app.advance(3000);
    const playCount = app.fakeAudio.plays.length;

    await freezeInBackground(52_000);
    await app.advance(3000);

    expect(app.fakeAudio.plays.slice(playCount)).toEqual([]);
  });

  test("no missed phase vibrates", async () => {
    await startRoutine();
    await app.advance(3000);
    const pulseCount = app.phone.pulses.length;

    await freezeInBackground(52_000);

    expect(app.phone.pulses.slice(pulseCount)).toEqual([]);
  });

  test("the countdown of the same phase is spoken on time", async () => {
    await startRoutine();
    await app.advance(13_000);

    await freezeInBackground(22_000);
    await app.advance(2500);

    expect(app.fakeAudio.getPlayedIds("voice").at(-1)).toBe("count-3");
  });

  test("a workout that ran out is dated at its deadline", async () => {
    await startRoutine();

    await freezeInBackground(13 * HOUR_MS);

    const [{ startedAt, endedAt }] = getHistory();
    expect(Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 1000)).toBe(80);
  });

  test("an untimed step is still waiting", async () => {
    await startRoutine({ block: REP_BLOCK });

    await freezeInBackground(20 * MINUTE_MS);

    expect(app.getSnapshot()).toMatchObject({ state: "running", phaseIndex: 1 });
  });

  test("an untimed step that has expired is recorded without the wait", async () => {
    await startRoutine({ block: REP_BLOCK });
    await app.advance(70_000);

    await freezeInBackground(13 * HOUR_MS);

    expect(getHistory()).toMatchObject([{ status: "ended", elapsedSec: 70 }]);
  });
});

test("a change of the date in the foreground does not move the workout", async () => {
  await startRoutine();

  jest.setSystemTime(Date.now() + HOUR_MS);
  await app.advance(2000);

  expect(app.getSnapshot()).toMatchObject({ phaseIndex: 0, elapsedSec: 2 });
});
