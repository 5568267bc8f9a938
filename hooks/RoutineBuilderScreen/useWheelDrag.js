import { useRef } from "react";
import { DRAG_THRESHOLD } from "../../constants/sizes";

/** Returns responder props that call `onTurn(offset)` for each `rowHeight` pixels of vertical drag. */
export function useWheelDrag(rowHeight, onTurn) {
  const anchorYRef = useRef(0);

  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      anchorYRef.current = nativeEvent.pageY;
      return false;
    },

    onMoveShouldSetResponderCapture: ({ nativeEvent }) =>
      Math.abs(nativeEvent.pageY - anchorYRef.current) > DRAG_THRESHOLD,

    onResponderMove({ nativeEvent }) {
      const offset = Math.trunc((anchorYRef.current - nativeEvent.pageY) / rowHeight);
      if (offset === 0) return;
      anchorYRef.current -= offset * rowHeight;
      onTurn(offset);
    },
  };
}
