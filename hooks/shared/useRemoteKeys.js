import { useLayoutEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { useLatestCallback } from "./useLatestCallback";

/**
 * Calls `onKey({ key, gesture })` and `onBack()` while `isEnabled`. Native key events are global,
 * so callers enable this only for the top screen, the open dialog or the focused control.
 */
export function useRemoteKeys({ isEnabled, onKey, onBack }) {
  const { remote } = useServices();
  const handleKey = useLatestCallback(onKey);
  const handleBack = useLatestCallback(onBack);
  const handlesKeys = isEnabled && Boolean(onKey);
  const handlesBack = isEnabled && Boolean(onBack);

  useLayoutEffect(() => {
    if (handlesKeys) return remote.subscribeToKeys(handleKey);
  }, [remote, handlesKeys, handleKey]);

  useLayoutEffect(() => {
    if (handlesBack) return remote.subscribeToBack(handleBack);
  }, [remote, handlesBack, handleBack]);
}
