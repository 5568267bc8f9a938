import { formatLength } from "../geometry";
import { listAncestors, listVisibleNodes } from "../nodes";

// Beside a list of exercises, the dial may shrink to this fraction of its minimum.
const LIST_DIAL_RATIO = 0.7;

/** The Player's dial, which takes the space that is left over, stays legible from a distance. */
export function checkDial(node, { minDialSize }) {
  if (node.props.testID !== "dial") return [];
  const root = listAncestors(node).at(-1) ?? node;
  const hasList = listVisibleNodes(root).some(({ props }) => props.testID === "list-item");
  const minSize = hasList ? minDialSize * LIST_DIAL_RATIO : minDialSize;
  if (node.frame.width >= minSize) return [];
  return [`has a diameter of ${formatLength(node.frame.width)}, and minDialSize is ${minSize}`];
}
