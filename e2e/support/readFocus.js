/**
 * Runs in the page. Returns the focused control's label, the labels of all controls that can take
 * focus, and `fault`: null when exactly one control is focused, outlined and wholly on screen.
 */
export function readFocus() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]");
  const controls = [...document.querySelectorAll("[data-focusable]")].filter(isShown);
  const outlines = [...document.querySelectorAll("[data-testid=focus-outline]")];
  const focused = document.activeElement;

  function isOnScreen(element) {
    const rect = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflow === "visible") continue;
      const clip = parent.getBoundingClientRect();
      const overflow = Math.max(
        clip.left - rect.left,
        rect.right - clip.right,
        clip.top - rect.top,
        rect.bottom - clip.bottom,
      );
      if (overflow > 1) return false;
    }
    return true;
  }

  function findFault() {
    if (!controls.includes(focused)) return "no control has focus";
    // The Player's only control covers the screen, and has no outline.
    const isFullScreen = focused.offsetWidth === window.innerWidth;
    if (outlines.length !== (isFullScreen ? 0 : 1)) {
      return `${outlines.length} controls are outlined`;
    }
    if (!isFullScreen && !focused.contains(outlines[0])) return "another control is outlined";
    return isOnScreen(outlines[0] ?? focused) ? null : `"${focused.ariaLabel}" is clipped`;
  }

  // A step's tab has the same label as its value.
  const getLabel = ({ ariaLabel, role }) => (role === "tab" ? `${ariaLabel} tab` : ariaLabel);
  return {
    label: getLabel(focused),
    labels: controls.map(getLabel),
    fault: findFault(),
  };
}
