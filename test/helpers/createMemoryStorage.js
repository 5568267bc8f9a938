import { decodeRecords } from "../../domain/stored/format";

/**
 * An in-memory AsyncStorage. Set `isFailingWrites` or `isFailingReads` to make calls reject, or
 * `capacity` to limit the total length of its values.
 */
export function createMemoryStorage(initialEntries = []) {
  const items = new Map(initialEntries);

  const storage = {
    items,
    isFailingWrites: false,
    isFailingReads: false,
    capacity: Infinity,

    async getAllKeys() {
      return [...items.keys()];
    },

    async getItem(key) {
      if (storage.isFailingReads) throw new Error(`getItem failed for key ${key}`);
      return items.get(key) ?? null;
    },

    async setItem(key, text) {
      if (storage.isFailingWrites) throw new Error(`setItem failed for key ${key}`);
      if ([...new Map(items).set(key, text).values()].join("").length > storage.capacity) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      items.set(key, text);
    },

    async removeItem(key) {
      items.delete(key);
    },

    getRecords: (name) => decodeRecords(name, items.get(`roundcall.${name}`) ?? null).records,
    getBackupKeys: () => [...items.keys()].filter((key) => key.includes(".backup")),
  };
  return storage;
}
