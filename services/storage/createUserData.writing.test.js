import { createRoutine } from "../../dev/sampleData";
import storedValues from "../../test/fixtures/storedVersion1.json";
import { flushWrites, getIds, loadUserData, waitForRetry } from "../../test/helpers/loadUserData";

const version1Text = JSON.stringify(storedValues.routines);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("writes nothing on a fresh install", async () => {
  const { storage } = await loadUserData();

  expect([...storage.items]).toEqual([]);
});

test("stores only the value that differs from a preset's defaults", async () => {
  jest.setSystemTime(Date.parse("2027-01-08T18:00:00Z"));
  const { storage, userData } = await loadUserData();

  userData.changePreset("tabata", { workSec: 20, rounds: 10 });
  await flushWrites();

  expect(Object.fromEntries(storage.items)).toEqual({
    "roundcall.presets":
      '{"version":2}\n{"id":"tabata","rounds":10,"updatedAt":"2027-01-08T18:00:00.000Z"}\n',
  });
});

test("starts a write only after the previous one has finished", async () => {
  const { storage, userData } = await loadUserData();
  storage.setItem = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));

  userData.saveRoutine(createRoutine(0));
  await flushWrites();
  userData.saveRoutine(createRoutine(1));
  await jest.advanceTimersByTimeAsync(99);

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test("leaves version 1 text intact while version 2 cannot be written", async () => {
  const { storage, userData } = await loadUserData(
    { routines: version1Text },
    { isFailingWrites: true },
  );

  userData.saveRoutine(createRoutine(0));
  await flushWrites();

  expect(storage.items.get("roundcall.routines")).toBe(version1Text);
});

test("writes version 1 routines as version 2 with the first change", async () => {
  const { storage, userData } = await loadUserData({ routines: version1Text });

  userData.saveRoutine(createRoutine(0));
  await flushWrites();

  expect(storage.items.get("roundcall.routines")).toMatch(/^\{"version":2\}\n.+\n.+\n$/);
});

test("names a full device as the cause of a failed write", async () => {
  const { userData, saveErrors } = await loadUserData({}, { capacity: 10 });

  userData.saveRoutine(createRoutine(0));
  await flushWrites();

  expect(saveErrors).toEqual(["full"]);
});

test("reports no error for a saved change while another is still unsaved", async () => {
  const { userData, saveErrors } = await loadUserData({}, { capacity: 100 });
  userData.saveRoutine(createRoutine(0));
  await flushWrites();
  saveErrors.length = 0;

  userData.setSetting("voiceVol", 5);
  await flushWrites();

  expect(saveErrors).toEqual([]);
});

describe("after a failed write", () => {
  let storage, userData, saveErrors;

  beforeEach(async () => {
    ({ storage, userData, saveErrors } = await loadUserData({}, { isFailingWrites: true }));
    userData.saveRoutine(createRoutine(0));
    await flushWrites();
  });

  test("keeps the change in memory", () => {
    expect(getIds(userData.routines.getValue())).toEqual(["routine-0"]);
  });

  test("retries by itself", async () => {
    storage.isFailingWrites = false;

    await waitForRetry();

    expect(getIds(storage.getRecords("routines"))).toEqual(["routine-0"]);
  });

  test("emits saveError for a further change but not for automatic retries", async () => {
    await waitForRetry();
    userData.saveRoutine(createRoutine(1));
    await flushWrites();

    expect(saveErrors).toEqual(["failed", "failed"]);
  });
});
