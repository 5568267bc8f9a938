import { useRef } from "react";
import { DRAG_THRESHOLD } from "../../constants/sizes";
import { useFocusScope } from "../../context/FocusScopeContext";
import { usePressFilter } from "./usePressFilter";

/**
 * Returns the props of a slider's view, which call `onSlide(ratio)` with the touched fraction of
 * its width: on a tap, and during a drag that began sideways. Any other gesture is left to the
 * scroll view, whereas slider libraries commit a touch even when a scroll cancels it.
 */
export function useSliderTouch(focusId, onSlide) {
  const { acceptPress } = usePressFilter({ scope: useFocusScope(), focusId });
  const widthRef = useRef(0);
  const touchRef = useRef(null);

  function slideTo(pageX) {
    const { locationX, startX } = touchRef.current;
    onSlide((locationX + pageX - startX) / widthRef.current);
  }

  return {
    onLayout({ nativeEvent }) {
      widthRef.current = nativeEvent.layout.width;
    },

    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => touchRef.current.axis !== "x",

    onResponderGrant({ nativeEvent: { locationX, pageX, pageY } }) {
      touchRef.current = { locationX, startX: pageX, startY: pageY, axis: null };
    },

    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const touch = touchRef.current;
      const [xOffset, yOffset] = [pageX - touch.startX, pageY - touch.startY].map(Math.abs);
      if (touch.axis === null && Math.max(xOffset, yOffset) > DRAG_THRESHOLD) {
        touch.axis = xOffset > yOffset ? "x" : "y";
      }
      if (touch.axis === "x") slideTo(pageX);
    },

    onResponderRelease(event) {
      if (touchRef.current.axis === null && acceptPress(event)) slideTo(event.nativeEvent.pageX);
    },
  };
}
