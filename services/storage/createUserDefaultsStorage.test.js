import { createUserDefaultsStorage } from "./createUserDefaultsStorage";
import { isStorageFullError } from "./storageErrors";

function createStorage(values) {
  const settings = { get: (key) => values[key], set: (changes) => Object.assign(values, changes) };
  return createUserDefaultsStorage(settings, Object.keys(values));
}

test("refuses a write that takes all keys past the limit, as full", async () => {
  const storage = createStorage({ "roundcall.history": "x".repeat(400_000) });

  const write = storage.setItem("roundcall.routines", "x".repeat(100_000));

  expect(await write.catch(isStorageFullError)).toBe(true);
});

test("counts text that is not ASCII at two bytes a character", async () => {
  const write = createStorage({}).setItem("roundcall.routines", "é".repeat(250_000));

  await expect(write).rejects.toThrow("500000 bytes");
});

test("accepts a write that shrinks a value, even past the limit", async () => {
  const storage = createStorage({ "roundcall.routines": "x".repeat(600_000) });

  await storage.setItem("roundcall.routines", "x".repeat(550_000));

  expect(await storage.getItem("roundcall.routines")).toHaveLength(550_000);
});

test("lists only the app's keys", async () => {
  const storage = createStorage({ AppleLanguages: ["en"], "roundcall.routines.backup.17": "x" });

  expect(await storage.getAllKeys()).toEqual(["roundcall.routines.backup.17"]);
});
