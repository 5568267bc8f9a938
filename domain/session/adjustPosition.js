import { clamp } from "../../utils/clamp";

// The minimum preserves the spoken countdown, and the maximum is the longest time the dial displays.
const MIN_REMAINING_SEC = 3;
const MAX_LIMIT_SEC = 5999;

/** Returns `snapshot`'s position with its limit moved by up to `changeSec`. */
export function adjustPosition(snapshot, changeSec) {
  const { elapsedMs, remainingSec } = snapshot;
  const minChangeSec = Math.min(0, MIN_REMAINING_SEC - remainingSec);
  const limitMs =
    snapshot.limitMs +
    clamp(changeSec, minChangeSec, MAX_LIMIT_SEC - snapshot.limitMs / 1000) * 1000;
  // The midpoint, where the user changes sides, follows until it has been passed.
  const midpointMs =
    elapsedMs >= snapshot.midpointMs ? snapshot.midpointMs : Math.max(limitMs / 2, elapsedMs + 1);
  return { ...snapshot, limitMs, midpointMs };
}
