import {
  AXES_BY_EDGE,
  EDGES,
  formatFrame,
  formatLength,
  getOverflows,
  TOLERANCE,
} from "../geometry";
import { getScrollAxis, isContent, listNodes } from "../nodes";

const MARGIN_PROPERTIES = {
  top: ["marginTop", "marginVertical", "margin"],
  right: ["marginRight", "marginHorizontal", "margin"],
  bottom: ["marginBottom", "marginVertical", "margin"],
  left: ["marginLeft", "marginHorizontal", "margin"],
};

/** Returns how far a negative margin or offset in `style` asks to extend past the parent's `edge`. */
function getDeclaredOverflow(style, edge) {
  const margin = MARGIN_PROPERTIES[edge].map((name) => style[name]).find(Number.isFinite) ?? 0;
  const offset = [style[edge], style.inset].find(Number.isFinite) ?? 0;
  return Math.max(0, -margin) + Math.max(0, -offset);
}

/** A clipping parent can be the mask of a shape, as in the ring. Content is never meant to be clipped. */
function isMaskedShape(node) {
  return node.parent.style.overflow === "hidden" && !listNodes(node).some(isContent);
}

/** A node stays inside its parent, except along the axis of a parent that scrolls. */
export function checkOverflow(node) {
  const { frame, parent, style } = node;
  if (!parent) return [];
  const overflows = getOverflows(frame, parent.frame);

  return EDGES.filter((edge) => AXES_BY_EDGE[edge] !== getScrollAxis(parent))
    .filter((edge) => overflows[edge] > getDeclaredOverflow(style, edge) + TOLERANCE)
    .filter(() => !isMaskedShape(node))
    .map(
      (edge) =>
        `overflows the ${edge} of its parent (${formatFrame(parent.frame)}) by ${formatLength(overflows[edge])}`,
    );
}
