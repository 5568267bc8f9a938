import { TOLERANCE } from "../geometry";
import { isContent } from "../nodes";

/** Content, a scroll view and a view that measures itself need an area. A spacer does not. */
export function checkSize(node) {
  const needsArea = isContent(node) || node.kind === "scrollView" || Boolean(node.props.onLayout);
  if (!needsArea) return [];
  return ["width", "height"]
    .filter((dimension) => node.frame[dimension] <= TOLERANCE)
    .map((dimension) => `has zero ${dimension}`);
}
