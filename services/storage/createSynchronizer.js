import mitt from "mitt";
import { createObservable } from "../../utils/createObservable";
import { isStorageFullError } from "./storageErrors";

const RETRY_DELAY_MS = 5000;

/**
 * Reads and writes `collections`, which maps a name to a collection. All I/O runs in one queue,
 * and is retried until it succeeds. A save error is "full", "failed", "unreadable" or "newer".
 */
export function createSynchronizer({ collections, backups, clock }) {
  const events = mitt();
  const saveErrorsByName = {};
  /** The reason that some change is not yet stored, or null. */
  const saveError = createObservable(null);
  /** Maps a collection's name to its read error, until the user dismisses the notice. */
  const readErrors = createObservable({});
  // Backups that cannot be pruned now are pruned on a later launch.
  let queue = backups.prune().catch(() => {});
  let retryTimeoutId;

  function setReadError(name, readError) {
    const entries = Object.entries({ ...readErrors.getValue(), [name]: readError });
    readErrors.setValue(Object.fromEntries(entries.filter(([, error]) => error !== null)));
  }

  async function readCollection(name) {
    const { read, status } = collections[name];
    if (status.getValue() === "read" || status.getValue() === "newer") return;
    try {
      setReadError(name, await read());
    } catch {
      if (status.getValue() === "unread") setReadError(name, "unreadable");
      status.setValue("unreadable");
    }
  }

  /** Resolves to the save error, or null. */
  async function writeCollection({ hasUnsavedChanges, status, write }) {
    if (!hasUnsavedChanges()) return null;
    if (status.getValue() !== "read") return status.getValue();
    try {
      await write();
      return null;
    } catch (error) {
      return isStorageFullError(error) ? "full" : "failed";
    }
  }

  async function synchronizeCollections() {
    clock.clearTimeout(retryTimeoutId);
    for (const [name, collection] of Object.entries(collections)) {
      await readCollection(name);
      saveErrorsByName[name] = await writeCollection(collection);
    }

    const errors = Object.values(saveErrorsByName).filter(Boolean);
    const statuses = Object.values(collections).map(({ status }) => status.getValue());
    if (statuses.includes("unreadable") || errors.some((error) => error !== "newer")) {
      retryTimeoutId = clock.setTimeout(synchronize, RETRY_DELAY_MS);
    }
    saveError.setValue(errors[0] ?? null);
  }

  /** Queues a read of every unread collection and a write of every changed one. Never rejects. */
  function synchronize() {
    queue = queue.then(synchronizeCollections);
    return queue;
  }

  return {
    events,
    saveError,
    readErrors,
    synchronize,

    /** Queues a read of only the collections `names`. Never rejects. */
    read(names) {
      queue = queue.then(async () => {
        for (const name of names) await readCollection(name);
      });
      return queue;
    },
    dismissReadErrors: () => readErrors.setValue({}),
    hasSaveError: (name) => Boolean(saveErrorsByName[name]),

    /** Synchronizes, and emits "saveError" if the collection `name`, or without it any, is unsaved. */
    async save(name) {
      await synchronize();
      const error = name ? saveErrorsByName[name] : saveError.getValue();
      if (error) events.emit("saveError", error);
    },
  };
}
