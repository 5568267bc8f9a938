import { resolvePreset } from "../domain/presets";
import { findRecord } from "../domain/records";
import { getSetting } from "../domain/settings";
import { useServices } from "./ServicesContext";
import { useObservable } from "./useObservable";

export function useSetting(name) {
  return useObservable(useServices().userData.settings, (records) => getSetting(records, name));
}

/** Returns what the user changed in a preset, or undefined. */
export function usePresetChanges(presetId) {
  return useObservable(useServices().userData.presets, (records) => findRecord(records, presetId));
}

export function usePresetValue(preset, field) {
  return useObservable(
    useServices().userData.presets,
    (records) => resolvePreset(preset, findRecord(records, preset.id)).values[field],
  );
}

export function useRoutines(select) {
  return useObservable(useServices().userData.routines, select);
}

export function useHistory() {
  return useObservable(useServices().userData.history);
}

/** Returns "unread", "unreadable" or "newer" while the stored collection `name` cannot be shown, else null. */
export function useReadError(name) {
  return useObservable(useServices().userData[name].status, (status) =>
    status === "read" ? null : status,
  );
}
