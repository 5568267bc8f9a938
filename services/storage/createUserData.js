import { addEntry } from "../../domain/history";
import { changePreset } from "../../domain/presets";
import { findRecord, patchRecord, putRecord, removeRecord } from "../../domain/records";
import { addRoutine, markRoutineUsed, saveRoutine } from "../../domain/routines";
import { resolveSettings } from "../../domain/settings";
import { mapValues } from "../../utils/mapValues";
import { createBackups } from "./createBackups";
import { createCollection } from "./createCollection";
import { createSynchronizer } from "./createSynchronizer";

// Collections are written in this order, so a history entry is stored before its checkpoint goes.
const RECORD_ADDERS = {
  settings: putRecord,
  presets: patchRecord,
  routines: addRoutine,
  history: addEntry,
  checkpoints: putRecord,
};

function getTimestamp() {
  return new Date().toISOString();
}

/**
 * Creates the user's stored data on `storage`, which has AsyncStorage's getItem, setItem,
 * removeItem and getAllKeys. Each collection is an observable list of records, changed only by the
 * actions here.
 */
export function createUserData({ storage, clock }) {
  const backups = createBackups(storage);
  const collections = mapValues(RECORD_ADDERS, (addRecord, name) =>
    createCollection({ name, addRecord, storage, backups }),
  );
  const { hasSaveError, read, save, ...synchronizer } = createSynchronizer({
    collections,
    backups,
    clock,
  });

  function update(name, applyChange) {
    collections[name].update(applyChange);
    save(name);
  }

  return {
    ...mapValues(collections, ({ getValue, subscribe, status }) => ({
      getValue,
      subscribe,
      status,
    })),
    ...synchronizer,
    retrySave: () => save(),

    /** Reads what the first screen needs. That includes the history only to restore a workout. */
    async readForStartup() {
      await read(["settings", "presets", "routines", "checkpoints"]);
      if (collections.checkpoints.getValue().length > 0) await read(["history"]);
    },

    getSettings: () => resolveSettings(collections.settings.getValue()),
    setSetting: (id, value) => update("settings", (records) => putRecord(records, { id, value })),

    /** `changes` holds any of the preset's values, or its `exerciseIds`. */
    changePreset: (presetId, changes) =>
      update("presets", (records) => changePreset(records, presetId, changes, getTimestamp())),
    restorePreset: (presetId) => update("presets", (records) => removeRecord(records, presetId)),

    /** Returns the routine as stored, whose name may have gained a number. */
    saveRoutine(draft) {
      update("routines", (routines) => saveRoutine(routines, draft, getTimestamp()));
      return findRecord(collections.routines.getValue(), draft.id);
    },
    markRoutineUsed(routineId) {
      if (!findRecord(collections.routines.getValue(), routineId)) return;
      update("routines", (routines) => markRoutineUsed(routines, routineId, getTimestamp()));
    },
    deleteRoutine: (routineId) => update("routines", (records) => removeRecord(records, routineId)),
    deleteAllRoutines: () => update("routines", () => []),

    addHistoryEntry: (entry) => update("history", (history) => addEntry(history, entry)),
    deleteHistoryEntry: (entryId) => update("history", (history) => removeRecord(history, entryId)),
    clearHistory: () => update("history", () => []),

    // A checkpoint is saved at every phase change, so a failure is reported only when it begins.
    saveCheckpoint(checkpoint) {
      collections.checkpoints.update((records) => putRecord(records, checkpoint));
      if (hasSaveError("checkpoints")) synchronizer.synchronize();
      else save("checkpoints");
    },
    removeCheckpoint(checkpointId) {
      collections.checkpoints.update((records) => removeRecord(records, checkpointId));
      synchronizer.synchronize();
    },
  };
}
