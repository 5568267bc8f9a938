import { useEffect } from "react";
import { useFocusScope } from "../../context/FocusScopeContext";
import { useCurrentToast } from "../../context/ToastContext";
import { useObservable } from "../../context/useObservable";

const scopesByToast = new WeakMap();

/**
 * Returns the toast of the enclosing screen or dialog, or null. A toast belongs to the scope that
 * first shows it, and is removed when another becomes active.
 */
export function useScopeToast() {
  const scope = useFocusScope();
  const currentToast = useCurrentToast();
  const toast = useObservable(currentToast);
  const isActive = useObservable(scope.focusedId, (focusId) => toast !== null && focusId !== null);

  useEffect(() => {
    if (!isActive || !scope.isActive()) return;
    if (!scopesByToast.has(toast)) scopesByToast.set(toast, scope);
    else if (scopesByToast.get(toast) !== scope) currentToast.setValue(null);
  }, [isActive, scope, toast, currentToast]);

  return isActive && (scopesByToast.get(toast) ?? scope) === scope ? toast : null;
}
