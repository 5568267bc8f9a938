import { useEffect, useRef } from "react";
import { useLatestCallback } from "../shared/useLatestCallback";

/** Returns the ref of a list of `routines`, which scrolls to the one that `focusRequest` names. */
export function useScrollToRoutine(routines, focusRequest) {
  const listRef = useRef(null);

  const scrollToRoutine = useLatestCallback((routineId) => {
    const index = routines.findIndex(({ id }) => id === routineId);
    // Aligned to the bottom, a routine that fits under the presets leaves them in view.
    if (index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 1, animated: false });
  });

  // The list of a first routine has only just mounted, and has its layout on the next frame.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => scrollToRoutine(focusRequest?.routineId));
    return () => cancelAnimationFrame(frameId);
  }, [focusRequest, scrollToRoutine]);

  return listRef;
}
