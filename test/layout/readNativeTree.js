import { StyleSheet } from "react-native";
import { readParagraph } from "./readParagraph";

// The styles of React Native's ScrollView, which Jest's mock of it omits.
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: "scroll" };

function getKind({ type }) {
  if (type === "Text") return "text";
  if (type === "RCTScrollView") return "scrollView";
  if (type === "Image" || type.startsWith("RNSVGSvgView")) return "image";
  return "view";
}

function readScrollView({ props, children }) {
  const flexDirection = props.horizontal ? "row" : "column";
  const content = children.at(-1);
  const contentStyle = [{ flexDirection }, props.contentContainerStyle];
  return {
    style: [SCROLL_VIEW_STYLE, { flexDirection }, props.style],
    children: [{ ...content, props: { ...content.props, style: contentStyle } }],
  };
}

/** Returns the style and the child elements that `element` gives to Yoga. */
function readBox(element, kind) {
  if (kind === "scrollView") return readScrollView(element);
  const children = kind === "view" ? (element.children ?? []) : [];
  return { style: element.props.style, children };
}

/**
 * Converts a host `element` of `screen.toJSON()` into a tree of layout nodes. `kind` is "text",
 * "image", "scrollView" or "view", and only a text node has a `paragraph`.
 */
export function readNativeTree(element, fontScale, parent = null) {
  const kind = getKind(element);
  const { style, children } = readBox(element, kind);
  const node = {
    kind,
    type: element.type,
    props: element.props,
    style: StyleSheet.flatten(style) ?? {},
    paragraph: kind === "text" ? readParagraph(element, fontScale) : null,
    parent,
  };
  node.children = children.map((child) => readNativeTree(child, fontScale, node));
  return node;
}
