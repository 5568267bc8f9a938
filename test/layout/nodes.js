/* Queries on the layout nodes that `computeLayout` returns. */

/** Returns `node` and its descendants, without the subtrees whose root `isExcluded`. */
export function listNodes(node, isExcluded = () => false) {
  if (isExcluded(node)) return [];
  return [node, ...node.children.flatMap((child) => listNodes(child, isExcluded))];
}

/** Returns the ancestors of `node`, nearest first. */
export function listAncestors({ parent }) {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

/** Returns the nodes that are drawn. A dialog's screen is among them; a covered screen is not. */
export function listVisibleNodes(root) {
  return listNodes(root, ({ type, props, style }) => {
    const isCoveredScreen = type === "RNSScreen" && props["aria-hidden"];
    const isUpcomingPhase = props.testID === "phase-layer" && style.opacity === 0;
    return isCoveredScreen || isUpcomingPhase || style.display === "none";
  });
}

export function isControl({ props }) {
  return Boolean(props.onPressIn);
}

/** Returns whether the user reads or operates `node`, unlike a container or a decorative shape. */
export function isContent(node) {
  return Boolean(node.paragraph?.text) || node.kind === "image" || isControl(node);
}

/** Returns the "x" or "y" axis along which `node` scrolls, or null. */
export function getScrollAxis({ kind, props }) {
  if (kind !== "scrollView") return null;
  return props.horizontal ? "x" : "y";
}
