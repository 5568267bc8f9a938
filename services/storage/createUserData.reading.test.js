import { createHistory, createRoutine, createRoutines } from "../../dev/sampleData";
import { flushWrites, getIds, loadUserData, waitForRetry } from "../../test/helpers/loadUserData";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("with routines of a newer version", () => {
  const newerText = '{"version":3}\n{"id":"a"}\n';

  test("reports them as newer", async () => {
    const { userData } = await loadUserData({ routines: newerText });

    expect(userData.readErrors.getValue()).toEqual({ routines: "newer" });
  });

  test("leaves them untouched by any change", async () => {
    const { storage, userData } = await loadUserData({ routines: newerText });

    userData.saveRoutine(createRoutine(0));
    await flushWrites();
    userData.deleteAllRoutines();
    await waitForRetry();

    expect(Object.fromEntries(storage.items)).toEqual({ "roundcall.routines": newerText });
  });
});

describe("while reads fail", () => {
  let storage, userData, saveErrors;

  async function recoverReads() {
    storage.isFailingReads = false;
    await waitForRetry();
  }

  beforeEach(async () => {
    const data = {
      routines: createRoutines(10),
      history: createHistory(3, Date.now()),
      presets: { tabata: { workSec: 30, rounds: 10 } },
      settings: { voiceVol: 20 },
    };
    ({ storage, userData, saveErrors } = await loadUserData(data, { isFailingReads: true }));
  });

  test("reports the routines as unreadable", () => {
    expect(userData.readErrors.getValue().routines).toBe("unreadable");
  });

  test("does not overwrite the stored routines", async () => {
    userData.saveRoutine(createRoutine(10));
    await flushWrites();

    expect(storage.getRecords("routines")).toEqual(createRoutines(10));
  });

  test("adds a new routine to the stored ones, under a unique name", async () => {
    userData.saveRoutine(createRoutine(10, { name: "Routine 10" }));

    await recoverReads();

    expect(new Set(storage.getRecords("routines").map(({ name }) => name)).size).toBe(11);
  });

  test("deletes only the routines that the user has seen", async () => {
    userData.saveRoutine(createRoutine(10));
    userData.deleteAllRoutines();

    await recoverReads();

    expect(storage.getRecords("routines")).toEqual(createRoutines(10));
  });

  test("reports no save error for deleting a routine that was never stored", async () => {
    userData.saveRoutine(createRoutine(10));
    await flushWrites();

    userData.deleteAllRoutines();
    await flushWrites();

    expect(saveErrors).toEqual(["unreadable"]);
  });

  test("clears no history that the user has not seen", async () => {
    userData.clearHistory();

    await recoverReads();

    expect(getIds(storage.getRecords("history"))).toEqual(["entry-0", "entry-1", "entry-2"]);
  });

  test("keeps a preset value as the user set it, beside the stored ones", async () => {
    userData.changePreset("tabata", { rounds: 12 });

    await recoverReads();

    expect(storage.getRecords("presets")).toMatchObject([{ workSec: 30, rounds: 12 }]);
  });

  test("keeps the stored settings beside a changed one", async () => {
    userData.setSetting("bgTrack", "beat");

    await recoverReads();

    expect(userData.getSettings()).toMatchObject({ voiceVol: 20, bgTrack: "beat" });
  });

  test("withdraws the notice once reads recover", async () => {
    await recoverReads();

    expect(userData.readErrors.getValue()).toEqual({});
  });
});
