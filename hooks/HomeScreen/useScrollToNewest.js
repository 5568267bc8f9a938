import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/** Returns a list ref that scrolls to its start when `newestId` has changed and Home is visible. */
export function useScrollToNewest(newestId) {
  const listRef = useRef(null);
  const scrolledIdRef = useRef(newestId);
  const isVisible = useIsFocused();

  useEffect(() => {
    if (!isVisible || scrolledIdRef.current === newestId) return;
    scrolledIdRef.current = newestId;
    listRef.current.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [isVisible, newestId]);

  return listRef;
}
