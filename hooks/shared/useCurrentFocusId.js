import { useFocusScope } from "../../context/FocusScopeContext";
import { useObservable } from "../../context/useObservable";

/** Returns `select(focusId)` for the focused control or, behind a dialog, the one that last had focus. */
export function useCurrentFocusId(select = (focusId) => focusId) {
  const scope = useFocusScope();
  return useObservable(scope.focusedId, (focusId) => select(focusId ?? scope.getTargetId()));
}
