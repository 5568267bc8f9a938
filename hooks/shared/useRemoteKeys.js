import { useLayoutEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { useLatestCallback } from "./useLatestCallback";

/**
 * Calls `onKey({ key, gesture })` and `onBack()` of `scope` while `isEnabled`. Native key events
 * are global, so callers enable this only for the top screen, the open dialog or the focused control.
 */
export function useRemoteKeys({ scope, isEnabled, onKey, onBack }) {
  const { remote, pressGuard } = useServices();
  const handlesBack = isEnabled && Boolean(onBack);

  const handleKey = useLatestCallback((event) => {
    if (pressGuard.acceptPress({ key: event.key, scope })) onKey?.(event);
  });
  const handleBack = useLatestCallback(() => {
    if (pressGuard.acceptPress({ key: "back", scope, isSequence: true })) onBack();
  });

  useLayoutEffect(() => {
    if (isEnabled) return remote.subscribeToKeys(handleKey);
  }, [remote, isEnabled, handleKey]);

  useLayoutEffect(() => {
    if (handlesBack) return remote.subscribeToBack(handleBack);
  }, [remote, handlesBack, handleBack]);
}
