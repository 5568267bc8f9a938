import { createObservable } from "../utils/createObservable";

/**
 * Tracks focus among the controls of one screen or dialog, by `focusId`. The platform's focus
 * engine moves focus; the scope remembers where it is, and puts it back when the scope becomes
 * active or the focused view is unmounted or recycled.
 */
export function createFocusScope({ requestFocus, defaultFocusId }) {
  const views = new Map();
  /** The id of the focused control, or null while the scope is inactive. */
  const focusedId = createObservable(null);
  let targetId = defaultFocusId;
  let fallbackId = defaultFocusId;
  let isActive = false;
  let isRequestPending = false;
  let frameId;

  // A list may mount the target late, so `targetId` is kept while the fallback holds focus.
  function resolveFocusId() {
    return views.has(targetId) ? targetId : fallbackId;
  }

  function applyPendingRequest() {
    if (!isActive || !isRequestPending) return;
    focusedId.setValue(resolveFocusId());
    const view = views.get(resolveFocusId());
    if (view) requestFocus(view);
  }

  // The native view may not be attached until the next frame, so an unanswered request is repeated.
  function restoreFocus() {
    if (!isActive) return;
    isRequestPending = true;
    Promise.resolve().then(applyPendingRequest);
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(() => {
      applyPendingRequest();
      if (views.has(resolveFocusId())) isRequestPending = false;
    });
  }

  return {
    focusedId,
    /** The key hints of the control that has focus or, behind a dialog, last had it. */
    hints: createObservable(null),
    restoreFocus,
    isActive: () => isActive,
    getTargetId: () => targetId,

    setActive(nextIsActive) {
      isActive = nextIsActive;
      if (isActive) restoreFocus();
      else focusedId.setValue(null);
    },

    setDefaultFocusId(focusId) {
      fallbackId = focusId;
    },

    /** Focuses `focusId` now, or as soon as it is mounted and the scope is active. */
    moveFocus(focusId) {
      targetId = focusId;
      // The focused view sends no event for a request, which would then reject the user's next move.
      if (focusId !== focusedId.getValue()) restoreFocus();
    },

    /** Returns the function that unregisters `view`. */
    registerView(focusId, view) {
      views.set(focusId, view);
      if (focusId === resolveFocusId()) restoreFocus();
      return () => {
        if (focusId === resolveFocusId()) restoreFocus();
        if (views.get(focusId) === view) views.delete(focusId);
      };
    },

    /** Records a native focus event, and returns whether it was accepted. */
    handleNativeFocus(focusId) {
      if (!isActive) return false;
      if (focusId === resolveFocusId()) isRequestPending = false;
      // The engine picks an arbitrary view when the focused one goes; the pending request wins.
      else if (isRequestPending) return false;
      else targetId = focusId;
      focusedId.setValue(focusId);
      return true;
    },
  };
}
