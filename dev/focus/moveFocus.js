/*
 * Stands in for the native focus engines. Like tvOS, the stricter of the two, it moves only to a
 * target that lies straight ahead, so what is reachable here does not rely on diagonal moves.
 */

const CONTROL_SELECTOR = "[data-focusable]";
const GUIDE_SELECTOR = "[data-auto-focus]";

const AXES = {
  left: { sign: -1, front: "left", back: "right", crossStart: "top", crossEnd: "bottom" },
  right: { sign: 1, front: "right", back: "left", crossStart: "top", crossEnd: "bottom" },
  up: { sign: -1, front: "top", back: "bottom", crossStart: "left", crossEnd: "right" },
  down: { sign: 1, front: "bottom", back: "top", crossStart: "left", crossEnd: "right" },
};

const lastFocusedByGuide = new WeakMap();

// As on Android, a control that reports itself disabled cannot take focus.
function canTakeFocus(element) {
  return element.checkVisibility({ visibilityProperty: true }) && !element.ariaDisabled;
}

function findControls(container) {
  return [...container.querySelectorAll(CONTROL_SELECTOR)].filter(canTakeFocus);
}

function findScrollParent(element) {
  let parent = element.parentElement;
  while (parent && !getComputedStyle(parent).overflow.includes("auto")) {
    parent = parent.parentElement;
  }
  return parent;
}

/** Focuses `element`, and centres it in its scroll view as scrollSnapAlign="center" does. */
export function focusElement(element) {
  if (!canTakeFocus(element)) return;
  element.focus({ preventScroll: true });
  const guide = element.closest(GUIDE_SELECTOR);
  if (guide) lastFocusedByGuide.set(guide, element);

  const scrollParent = findScrollParent(element);
  if (!scrollParent) return;
  const rect = element.getBoundingClientRect();
  const viewport = scrollParent.getBoundingClientRect();
  scrollParent.scrollBy(
    (rect.left + rect.right - viewport.left - viewport.right) / 2,
    (rect.top + rect.bottom - viewport.top - viewport.bottom) / 2,
  );
}

/** Returns the nearest target in `container`. A guide that lacks focus represents its controls. */
function findNearestTarget(container, origin, { sign, front, back, crossStart, crossEnd }) {
  const targets = new Set(
    findControls(container).map((control) => {
      const guide = control.closest(GUIDE_SELECTOR);
      return guide && !guide.contains(origin) ? guide : control;
    }),
  );
  const from = origin.getBoundingClientRect();
  const candidates = [...targets].flatMap((target) => {
    const to = target.getBoundingClientRect();
    const isAhead = sign * (to[back] - from[back]) > 1 && sign * (to[front] - from[front]) > 1;
    const overlap =
      Math.min(from[crossEnd], to[crossEnd]) - Math.max(from[crossStart], to[crossStart]);
    const distance = Math.round(sign * (to[back] - from[front]));
    return isAhead && overlap > 0 ? [{ target, distance, overlap }] : [];
  });
  candidates.sort(
    (first, second) => first.distance - second.distance || second.overlap - first.overlap,
  );
  return candidates[0]?.target;
}

function resolveGuide(guide) {
  const lastFocused = lastFocusedByGuide.get(guide);
  return lastFocused?.isConnected ? lastFocused : findControls(guide)[0];
}

export function moveFocus(direction) {
  const origin = document.activeElement;
  if (!origin.matches(CONTROL_SELECTOR)) return;

  const boundary = origin.closest(`[data-traps~="${direction}"]`) ?? document.body;
  const scrollParent = findScrollParent(origin);
  const containers = boundary.contains(scrollParent) ? [scrollParent, boundary] : [boundary];
  for (const container of containers) {
    const target = findNearestTarget(container, origin, AXES[direction]);
    if (target) {
      focusElement(target.matches(GUIDE_SELECTOR) ? resolveGuide(target) : target);
      return;
    }
  }
}
