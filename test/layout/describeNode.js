import { formatFrame } from "./geometry";
import { listAncestors, listNodes } from "./nodes";

// An icon is a text of one character from Unicode's private use area.
const ICON_TEXT = /^\p{Private_Use}$/u;

function getText({ paragraph }) {
  return paragraph?.text && !ICON_TEXT.test(paragraph.text) ? paragraph.text : null;
}

/** Returns the testID, label or text that identifies `node`, or null. */
function getIdentifier(node) {
  const { testID, accessibilityLabel, "aria-label": ariaLabel } = node.props;
  const label = getText(node) ?? accessibilityLabel ?? ariaLabel;
  return [testID && `#${testID}`, label && `"${label}"`].filter(Boolean).join(" ") || null;
}

function getName(node) {
  const identifier = getIdentifier(node);
  if (identifier) return `${node.type} ${identifier}`;
  if (node.paragraph) return "Icon";
  const descendant = listNodes(node).find(getIdentifier);
  return descendant ? `${node.type} around ${getIdentifier(descendant)}` : node.type;
}

/** Returns the ancestors from the screen down. One without an identifier shows its child index. */
function getPath(node) {
  const nodes = [...listAncestors(node).reverse(), node];
  const screenIndex = nodes.findLastIndex(({ type }) =>
    ["Window", "RNSScreenContentWrapper"].includes(type),
  );
  return nodes
    .slice(screenIndex + 1)
    .map((step) => getIdentifier(step) ?? `${step.type}[${step.parent.children.indexOf(step)}]`)
    .join(" > ");
}

export function describeNode(node) {
  return { element: `${getName(node)} (${formatFrame(node.frame)})`, path: getPath(node) };
}
