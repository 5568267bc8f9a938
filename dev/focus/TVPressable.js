import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { flushSync } from "react-dom";
import { Pressable } from "react-native";
import { useLatestCallback } from "../../hooks/shared/useLatestCallback";

const DATA_SET = { focusable: true };

/** Adds the OK handling of react-native-tvos's Pressability to react-native-web's Pressable. */
export function TVPressable({ ref, ...props }) {
  const elementRef = useRef(null);
  const onPress = useLatestCallback(props.onPress);
  const onLongPress = useLatestCallback(props.onLongPress);
  const hasLongPress = useLatestCallback(() => Boolean(props.onLongPress));
  const { delayLongPress } = props;
  useImperativeHandle(ref, () => elementRef.current, []);

  useLayoutEffect(() => {
    const element = elementRef.current;
    let isPressedIn = false;
    let wasLongPress = false;
    let timeoutId;

    function handlePressIn() {
      isPressedIn = true;
      wasLongPress = false;
      timeoutId = setTimeout(() => {
        wasLongPress = hasLongPress();
        onLongPress();
      }, delayLongPress);
    }

    function handlePressOut() {
      clearTimeout(timeoutId);
      // React renders a native press synchronously, but gives a custom DOM event default priority.
      if (isPressedIn && !wasLongPress) flushSync(onPress);
      isPressedIn = false;
    }

    element.addEventListener("tvpressin", handlePressIn);
    element.addEventListener("tvpressout", handlePressOut);
    return () => {
      clearTimeout(timeoutId);
      element.removeEventListener("tvpressin", handlePressIn);
      element.removeEventListener("tvpressout", handlePressOut);
    };
  }, [delayLongPress, hasLongPress, onLongPress, onPress]);

  // react-native-web derives aria-disabled from `disabled`, which would also remove the element from focus.
  const isDisabled = props["aria-disabled"];
  useLayoutEffect(() => {
    elementRef.current.ariaDisabled = isDisabled ? "true" : null;
  }, [isDisabled]);

  return <Pressable ref={elementRef} dataSet={DATA_SET} {...props} />;
}
