import { useMemo } from "react";
import { useSetting } from "../../context/userData";
import { listSegmentsByBlock } from "../../domain/segments";

/** Returns all segments of `blocks` under the current get-ready setting, for a total or a timeline. */
export function useSegments(blocks) {
  const getReadySec = useSetting("getReadySec");
  return useMemo(
    () => [].concat(...listSegmentsByBlock(blocks, getReadySec)),
    [blocks, getReadySec],
  );
}
