import { decodeRecords, encodeRecords } from "../../domain/stored/format";
import { createObservable } from "../../utils/createObservable";

/**
 * Creates the in-memory records of the storage key for `name`. `update` changes them at once;
 * `read` and `write` do the I/O, reject when `storage` does, and must not run concurrently.
 *
 * Until the key has been read, the collection holds only the records made since launch. A change
 * therefore touches nothing that the user has not seen, and `addRecord(records, record)` adds each
 * to the stored ones once they are read.
 */
export function createCollection({ name, addRecord, storage, backups }) {
  const key = `roundcall.${name}`;
  const records = createObservable([]);
  /** "unread", "unreadable" after a failed read, "newer" if a later release wrote it, or "read". */
  const status = createObservable("unread");
  let storedRecords = records.getValue();

  /** Replaces damaged `text` by its valid records, if a copy of it can be kept. */
  async function repair(text, validRecords) {
    const hasBackup = await backups.save(key, text);
    // If this write fails, the next launch finds the same damage and repairs it then.
    if (hasBackup) await storage.setItem(key, encodeRecords(validRecords)).catch(() => {});
    return hasBackup ? "damaged" : "damagedWithoutBackup";
  }

  return {
    getValue: records.getValue,
    subscribe: records.subscribe,
    status,
    hasUnsavedChanges: () =>
      status.getValue() === "read"
        ? records.getValue() !== storedRecords
        : records.getValue().length > 0,

    update(applyChange) {
      records.setValue(applyChange(records.getValue()));
    },

    /** Resolves to the read error to report, or null. */
    async read() {
      const text = await storage.getItem(key);
      const decoded = decodeRecords(name, text);
      if (decoded.status === "newer") {
        status.setValue("newer");
        return "newer";
      }
      storedRecords = decoded.records;
      records.setValue(records.getValue().reduceRight(addRecord, storedRecords));
      status.setValue("read");
      return decoded.status === "damaged" ? repair(text, decoded.records) : null;
    },

    async write() {
      const nextRecords = records.getValue();
      await backups.runWithSpace(() => storage.setItem(key, encodeRecords(nextRecords)));
      if (nextRecords.length === 0) await backups.remove(key);
      storedRecords = nextRecords;
    },
  };
}
