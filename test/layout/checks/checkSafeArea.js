import { EDGES, formatFrame, formatLength, getOverflows, TOLERANCE } from "../geometry";
import { getScrollAxis, isContent, isControl, listAncestors } from "../nodes";

const END_EDGES = { x: "right", y: "bottom" };

function getSafeArea({ width, height, insets }) {
  return {
    x: insets.left,
    y: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  };
}

/** A control without children that spans the window, such as a dialog's scrim, shows nothing. */
function isBackdrop(node, device) {
  const spansWindow = node.frame.width > device.width - TOLERANCE;
  return isControl(node) && node.children.length === 0 && spansWindow;
}

/** Returns how far the scroll views around `node` can move it away from the window's `edge`. */
function getScrollRange(node, edge) {
  return listAncestors(node)
    .filter((ancestor) => END_EDGES[getScrollAxis(ancestor)] === edge)
    .map(({ frame, children: [content] }) => Math.max(0, getOverflows(content.frame, frame)[edge]))
    .reduce((sum, range) => sum + range, 0);
}

/** Content is inside the safe area, or can be scrolled into it. */
export function checkSafeArea(node, device) {
  if (!isContent(node) || isBackdrop(node, device)) return [];
  const safeArea = getSafeArea(device);
  const overflows = getOverflows(node.textFrame ?? node.frame, safeArea);

  return EDGES.flatMap((edge) => {
    const overflow = overflows[edge] - getScrollRange(node, edge);
    if (overflow <= TOLERANCE) return [];
    return `overflows the ${edge} of the safe area (${formatFrame(safeArea)}) by ${formatLength(overflow)}`;
  });
}
