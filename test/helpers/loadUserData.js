import { systemClock } from "../../services/clock";
import { createUserData } from "../../services/storage/createUserData";
import { createMemoryStorage } from "./createMemoryStorage";
import { encodeSeedData } from "./encodeSeedData";

/** Loads the user's data from a memory storage that holds `data` and has `storageOptions` set. */
export async function loadUserData(data = {}, storageOptions = {}) {
  const storage = Object.assign(createMemoryStorage(encodeSeedData(data)), storageOptions);
  return { storage, ...(await reloadUserData(storage)) };
}

/** Loads the user's data from `storage`, as a launch does. `saveErrors` logs the emitted ones. */
export async function reloadUserData(storage) {
  const userData = createUserData({ storage, clock: systemClock });
  const saveErrors = [];
  userData.events.on("saveError", (saveError) => saveErrors.push(saveError));
  await userData.synchronize();
  return { userData, saveErrors };
}

export const flushWrites = () => jest.advanceTimersByTimeAsync(0);
export const waitForRetry = () => jest.advanceTimersByTimeAsync(5000);
export const getIds = (records) => records.map((record) => record.id);
