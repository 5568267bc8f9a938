import { Direction, Edge, Errata, loadYoga, MeasureMode } from "yoga-layout/load";
import { applyStyle } from "./applyStyle";
import { PIXEL_RATIO } from "./devices";
import { readNativeTree } from "./readNativeTree";
import { wrapParagraph } from "./wrapParagraph";

let Yoga;
let config;

beforeAll(async () => {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  // React Native keeps all of Yoga's historical deviations from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(PIXEL_RATIO);
});

function ceilToPixel(length) {
  return Math.ceil(length * PIXEL_RATIO) / PIXEL_RATIO;
}

/** Measures as Android and iOS do: wrapped text takes the full width, and no text exceeds the limits. */
function measureParagraph(paragraph, width, widthMode, height, heightMode) {
  const maxWidth = widthMode === MeasureMode.Undefined ? Infinity : width;
  const maxHeight = heightMode === MeasureMode.Undefined ? Infinity : height;
  const lineCount = Math.min(wrapParagraph(paragraph, maxWidth).lineCount, paragraph.maxLineCount);
  return {
    width: Math.min(maxWidth, ceilToPixel(wrapParagraph(paragraph, Infinity).width)),
    height: Math.min(maxHeight, ceilToPixel(lineCount * paragraph.lineHeight)),
  };
}

function createYogaNode({ style, paragraph, children }) {
  const yogaNode = Yoga.Node.create(config);
  applyStyle(yogaNode, style);
  if (paragraph) yogaNode.setMeasureFunc((...limits) => measureParagraph(paragraph, ...limits));
  children.forEach((child, index) => yogaNode.insertChild(createYogaNode(child), index));
  return yogaNode;
}

function getContentFrame(yogaNode, { x, y, width, height }) {
  const [top, right, bottom, left] = [Edge.Top, Edge.Right, Edge.Bottom, Edge.Left].map(
    (edge) => yogaNode.getComputedPadding(edge) + yogaNode.getComputedBorder(edge),
  );
  return { x: x + left, y: y + top, width: width - left - right, height: height - top - bottom };
}

function copyFrames(yogaNode, node) {
  const { left, top, width, height } = yogaNode.getComputedLayout();
  const origin = node.parent?.frame ?? { x: 0, y: 0 };
  node.frame = { x: origin.x + left, y: origin.y + top, width, height };
  if (node.paragraph) node.textFrame = getContentFrame(yogaNode, node.frame);
  node.children.forEach((child, index) => copyFrames(yogaNode.getChild(index), child));
}

/**
 * Lays out `elements`, the result of `screen.toJSON()`, in the window of `device`, and returns the
 * root node. Each node has a `frame` in window coordinates, with every scroll view at offset 0.
 * A text node also has a `textFrame`, which excludes its padding and border.
 */
export function computeLayout(elements, { width, height, fontScale }) {
  const rootElement = { type: "Window", props: {}, children: [elements ?? []].flat() };
  const root = readNativeTree(rootElement, fontScale);
  const yogaRoot = createYogaNode(root);
  yogaRoot.calculateLayout(width, height, Direction.LTR);
  copyFrames(yogaRoot, root);
  yogaRoot.freeRecursive();
  return root;
}
