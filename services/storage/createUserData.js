import mitt from "mitt";
import { parseHistory, parsePresets, parseRoutines, parseSettings } from "../../domain/storedData";
import { createObservable } from "../../utils/createObservable";
import { createPersistentValue } from "./createPersistentValue";

const RETRY_DELAY_MS = 5000;

const PARSERS = {
  settings: parseSettings,
  presets: parsePresets,
  routines: parseRoutines,
  history: parseHistory,
};

/**
 * Creates the user's stored data on `storage` ({ getItem, setItem }): one persistent value per
 * name in PARSERS. All I/O runs in one queue, and is retried until it succeeds.
 */
export function createUserData({ storage, clock }) {
  const events = mitt();
  const hasSaveError = createObservable(false);
  /** Maps a value's name to "damaged" or "unreadable", until the user dismisses the notice. */
  const readProblems = createObservable({});
  const reportedUnreadableNames = new Set();
  let queue = Promise.resolve();
  let retryTimeoutId;

  const values = Object.fromEntries(
    Object.entries(PARSERS).map(([name, parse]) => [
      name,
      createPersistentValue({ key: `roundcall.${name}`, parse, storage, onUpdate: save }),
    ]),
  );

  function addReadProblem(name, problem) {
    readProblems.setValue({ ...readProblems.getValue(), [name]: problem });
  }

  /** Reads the value if it is still unread, then writes its changes. Resolves to the outcome. */
  async function synchronizeValue(name) {
    const value = values[name];
    try {
      if (!value.isRead() && (await value.read())) addReadProblem(name, "damaged");
      if (value.hasUnsavedChanges()) await value.write();
      return "synchronized";
    } catch {
      if (!value.isRead() && !reportedUnreadableNames.has(name)) {
        reportedUnreadableNames.add(name);
        addReadProblem(name, "unreadable");
      }
      return value.hasUnsavedChanges() ? "unsaved" : "unread";
    }
  }

  async function synchronizeValues() {
    clock.clearTimeout(retryTimeoutId);
    const outcomes = [];
    for (const name of Object.keys(values)) outcomes.push(await synchronizeValue(name));

    if (outcomes.some((outcome) => outcome !== "synchronized")) {
      retryTimeoutId = clock.setTimeout(synchronize, RETRY_DELAY_MS);
    }
    hasSaveError.setValue(outcomes.includes("unsaved"));
  }

  /** Queues a read of every unread value and a write of every changed one. Never rejects. */
  function synchronize() {
    queue = queue.then(synchronizeValues);
    return queue;
  }

  /** Synchronizes on the user's behalf: unlike an automatic retry, a failure emits "saveError". */
  async function save() {
    await synchronize();
    if (hasSaveError.getValue()) events.emit("saveError");
  }

  return { ...values, events, hasSaveError, readProblems, synchronize, save };
}
