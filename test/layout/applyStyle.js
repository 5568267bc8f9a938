import {
  Align,
  BoxSizing,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from "yoga-layout/load";

const EDGES_BY_SUFFIX = {
  "": Edge.All,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Start: Edge.Start,
  End: Edge.End,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  InlineStart: Edge.Start,
  InlineEnd: Edge.End,
  Block: Edge.Vertical,
  BlockStart: Edge.Top,
  BlockEnd: Edge.Bottom,
};

/** Returns the member of `yogaEnum` for a style keyword: Justify.FlexEnd for "flex-end". */
function getEnumValue(yogaEnum, keyword) {
  const name = Object.keys(yogaEnum).find((key) => key.toLowerCase() === keyword.replace("-", ""));
  if (!name) throw new RangeError(`keyword must name a Yoga value, received ${keyword}`);
  return yogaEnum[name];
}

const SETTERS = {
  alignContent: (node, value) => node.setAlignContent(getEnumValue(Align, value)),
  alignItems: (node, value) => node.setAlignItems(getEnumValue(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(getEnumValue(Align, value)),
  boxSizing: (node, value) => node.setBoxSizing(getEnumValue(BoxSizing, value)),
  display: (node, value) => node.setDisplay(getEnumValue(Display, value)),
  flexDirection: (node, value) => node.setFlexDirection(getEnumValue(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(getEnumValue(Wrap, value)),
  justifyContent: (node, value) => node.setJustifyContent(getEnumValue(Justify, value)),
  overflow: (node, value) => node.setOverflow(getEnumValue(Overflow, value)),
  position: (node, value) => node.setPositionType(getEnumValue(PositionType, value)),

  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  width: (node, value) => node.setWidth(value),
  minWidth: (node, value) => node.setMinWidth(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  height: (node, value) => node.setHeight(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxHeight: (node, value) => node.setMaxHeight(value),

  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),

  top: (node, value) => node.setPosition(Edge.Top, value),
  right: (node, value) => node.setPosition(Edge.Right, value),
  bottom: (node, value) => node.setPosition(Edge.Bottom, value),
  left: (node, value) => node.setPosition(Edge.Left, value),
  start: (node, value) => node.setPosition(Edge.Start, value),
  end: (node, value) => node.setPosition(Edge.End, value),
};

for (const [suffix, edge] of Object.entries(EDGES_BY_SUFFIX)) {
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`inset${suffix}`] = (node, value) => node.setPosition(edge, value);
  SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}

/** Sets the layout properties of the flattened `style` on `yogaNode`. */
export function applyStyle(yogaNode, style) {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) SETTERS[property]?.(yogaNode, value);
  }
}
