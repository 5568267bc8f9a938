import { isStorageFullError } from "./storageErrors";

// Version 1 appended a time to this suffix, and kept every copy.
const BACKUP_SUFFIX = ".backup";

/** Manages the copies of damaged values in `storage`: at most one per key. */
export function createBackups(storage) {
  /** Resolves to the backup keys of `key`, or of every key, oldest first. */
  async function listBackupKeys(key = "") {
    const keys = await storage.getAllKeys();
    return keys.filter((storedKey) => storedKey.includes(key + BACKUP_SUFFIX)).sort();
  }

  async function removeKeys(keys) {
    for (const key of keys) await storage.removeItem(key);
  }

  async function remove(key) {
    await removeKeys(await listBackupKeys(key));
  }

  return {
    remove,

    /** Replaces the backup of `key` by `text`. Resolves to whether it was stored. */
    async save(key, text) {
      try {
        await remove(key);
        await storage.setItem(key + BACKUP_SUFFIX, text);
        return true;
      } catch {
        return false;
      }
    },

    /** Removes all but the newest backup of each key. */
    async prune() {
      const keys = await listBackupKeys();
      const getOwnerKey = (key) => key?.split(BACKUP_SUFFIX)[0];
      await removeKeys(
        keys.filter((key, index) => getOwnerKey(key) === getOwnerKey(keys[index + 1])),
      );
    },

    /** Runs `write`. If storage is full, it removes every backup and runs `write` again. */
    async runWithSpace(write) {
      try {
        await write();
      } catch (error) {
        if (!isStorageFullError(error)) throw error;
        await remove();
        await write();
      }
    },
  };
}
