import { createRoutine, createRoutines } from "../../dev/sampleData";
import { encodeRecords } from "../../domain/stored/format";
import { flushWrites, loadUserData, reloadUserData } from "../../test/helpers/loadUserData";

const damagedText = `${encodeRecords(createRoutines(2))}x`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("keeps a copy of damaged text", async () => {
  const { storage } = await loadUserData({ routines: damagedText });

  expect(storage.items.get("roundcall.routines.backup")).toBe(damagedText);
});

test("reports the damage on the first launch only", async () => {
  const firstLaunch = await loadUserData({ routines: damagedText });
  const secondLaunch = await reloadUserData(firstLaunch.storage);

  expect([firstLaunch, secondLaunch].map(({ userData }) => userData.readErrors.getValue())).toEqual(
    [{ routines: "damaged" }, {}],
  );
});

test("replaces the backup when the key is damaged again", async () => {
  const { storage } = await loadUserData({ routines: damagedText, "routines.backup.17": "old" });

  expect(storage.getBackupKeys()).toEqual(["roundcall.routines.backup"]);
});

test("keeps only the newest of the backups that version 1 made", async () => {
  const { storage } = await loadUserData({
    "routines.backup.18": "newest",
    "routines.backup.17": "oldest",
    "history.backup.16": "only",
  });

  expect([...storage.items.values()]).toEqual(["newest", "only"]);
});

test.each([
  ["deleteAllRoutines", "roundcall.history.backup"],
  ["clearHistory", "roundcall.routines.backup"],
])("%s deletes its backup and leaves %s", async (action, expectedKey) => {
  const { storage, userData } = await loadUserData({ routines: damagedText, history: "{" });

  userData[action]();
  await flushWrites();

  expect(storage.getBackupKeys()).toEqual([expectedKey]);
});

test("gives up a backup for a write that would not fit beside it", async () => {
  const capacity = damagedText.length * 2;
  const { storage, userData } = await loadUserData({ routines: damagedText }, { capacity });

  userData.saveRoutine(createRoutine(2));
  await flushWrites();

  expect(storage.getRecords("routines")).toHaveLength(3);
});

describe("without space for a backup", () => {
  const loadFullStorage = () =>
    loadUserData({ routines: damagedText }, { capacity: damagedText.length });

  test("claims no backup", async () => {
    const { userData } = await loadFullStorage();

    expect(userData.readErrors.getValue()).toEqual({ routines: "damagedWithoutBackup" });
  });

  test("reports no save error, as the user changed nothing", async () => {
    const { userData } = await loadFullStorage();

    expect(userData.saveError.getValue()).toBeNull();
  });

  test("leaves the damaged text in place", async () => {
    const { storage } = await loadFullStorage();

    expect(storage.items.get("roundcall.routines")).toBe(damagedText);
  });

  test("stores the user's next change", async () => {
    const { storage, userData } = await loadFullStorage();

    userData.deleteRoutine("routine-0");
    await flushWrites();

    expect(storage.getRecords("routines")).toHaveLength(1);
  });
});
