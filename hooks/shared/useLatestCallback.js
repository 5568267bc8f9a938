import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function of stable identity that calls the `callback` of the latest render. */
export function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
}
