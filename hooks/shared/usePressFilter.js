import { useRef } from "react";
import { useServices } from "../../context/ServicesContext";

function getTouchPoint(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX === undefined ? null : { x: pageX, y: pageY };
}

/**
 * Returns the handlers with which a control of `scope` decides whether a press event may act:
 * `acceptPress(event)`, and `handlePressOut` for its Pressable.
 */
export function usePressFilter({ scope, focusId, isSequence = false }) {
  const { isTV, pressGuard } = useServices();
  const keyReleaseRef = useRef(null);

  return {
    // On an Android phone, Enter sends a press-out and then a click, and Pressable presses for both.
    handlePressOut(event) {
      keyReleaseRef.current = isTV || getTouchPoint(event) ? null : event;
    },

    acceptPress(event) {
      // A press can arrive after a dialog or another screen has taken over.
      if (!scope.isActive()) return false;
      if (event && event === keyReleaseRef.current) return false;
      const point = getTouchPoint(event);
      const input = point ? { key: "touch", point } : { key: "ok", isSequence };
      return pressGuard.acceptPress({ ...input, scope, focusId });
    },
  };
}
