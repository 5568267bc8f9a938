const DOUBLE_PRESS_MS = 400;
// Less than the smallest touch target, so that quick taps on two neighbouring controls both count.
const DOUBLE_TAP_RADIUS = 40;

function isSameControl(first, second) {
  return first.scope === second.scope && first.focusId === second.focusId;
}

function isSameInput(first, second) {
  if (first.key !== second.key) return false;
  if (!first.point || !second.point) return true;
  const distance = Math.hypot(first.point.x - second.point.x, first.point.y - second.point.y);
  return distance < DOUBLE_TAP_RADIUS;
}

/**
 * Creates the one rule against doubled presses: the same key, or a tap on the same point, within
 * DOUBLE_PRESS_MS acts only on the control that the first press reached. A control that has
 * replaced it ignores it, while + + + still counts three times.
 */
export function createPressGuard(clock) {
  let lastPress = null;
  let timeoutId;

  function reset() {
    clock.clearTimeout(timeoutId);
    lastPress = null;
  }

  return {
    reset,

    /** Ignores any repeat of the latest press for `durationMs`, even on the same control. */
    ignoreRepeats(durationMs) {
      const press = lastPress;
      reset();
      lastPress = press && { ...press, scope: null };
      timeoutId = clock.setTimeout(reset, durationMs);
    },

    /**
     * Returns whether `press` may act. It is { key, point, scope, focusId, isSequence }: `key` is
     * "touch" for a tap at `point`, and `isSequence` marks a press that is meant to be repeated
     * from one control to the next, such as OK through the wizard.
     */
    acceptPress(press) {
      const isDoubled = lastPress !== null && isSameInput(lastPress, press);
      if (isDoubled && !isSameControl(lastPress, press) && !press.isSequence) return false;

      reset();
      lastPress = press;
      // A timeout rather than a timestamp: it queues behind a press that waited for a slow render.
      timeoutId = clock.setTimeout(reset, DOUBLE_PRESS_MS);
      return true;
    },
  };
}
