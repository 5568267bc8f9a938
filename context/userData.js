import { useServices } from "./ServicesContext";
import { useObservable } from "./useObservable";

export function useSetting(name) {
  return useObservable(useServices().userData.settings, (settings) => settings[name]);
}

export function usePresetState(presetId) {
  return useObservable(useServices().userData.presets, (presets) => presets[presetId]);
}

export function useRoutines(select) {
  return useObservable(useServices().userData.routines, select);
}

export function useHistory() {
  return useObservable(useServices().userData.history);
}
