import { createObservable } from "../utils/createObservable";

/**
 * Returns an observable that is true while the app is in the foreground with input focus.
 * `hasFocusEvents` is true on Android, where an overlay sends "blur" and leaves the state "active".
 */
export function createAppActivity({ appState, hasFocusEvents }) {
  const isActive = createObservable(true);
  appState.addEventListener("change", (state) => isActive.setValue(state === "active"));
  if (hasFocusEvents) {
    appState.addEventListener("blur", () => isActive.setValue(false));
    appState.addEventListener("focus", () => isActive.setValue(true));
  }
  return isActive;
}
