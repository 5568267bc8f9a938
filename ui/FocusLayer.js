import { useLayoutEffect } from "react";
import { FocusScopeContext } from "../context/FocusScopeContext";
import { useRemoteKeys } from "../hooks/shared/useRemoteKeys";

/** Gives focus, keys and Back to `children` while `isActive`. One layer is active at a time. */
export function FocusLayer({ scope, isActive, onKey, onBack, children }) {
  useLayoutEffect(() => {
    scope.setActive(isActive);
    return () => scope.setActive(false);
  }, [scope, isActive]);
  useRemoteKeys({ scope, isEnabled: isActive, onKey, onBack });

  return <FocusScopeContext value={scope}>{children}</FocusScopeContext>;
}
