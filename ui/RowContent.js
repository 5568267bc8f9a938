import { useDeferredValue } from "react";

/** The number of rows of the builder's lists that a TV or a phone shows without scrolling. */
export const INITIAL_ROW_COUNT = 6;

/**
 * The content of the row at `index` of a list that mounts every row. From INITIAL_ROW_COUNT on it
 * follows in a deferred render, while the row itself can take focus at once.
 */
export function RowContent({ index, children }) {
  const isRendered = useDeferredValue(true, index < INITIAL_ROW_COUNT);
  return isRendered && children;
}
