// The longer side of a box spans at least this many figure units. A compact pose is therefore drawn
// at about the scale of a standing figure in the same square.
const MIN_BOX_SPAN = 82;

// In figure units. It covers the motion between the sampled times of a cycle, and antialiasing.
const VIEWPORT_MARGIN = 1.5;

/**
 * Returns the `viewBox`, `width` and `height` of an SVG that shows `bounds` inside a box of
 * `boxWidth` by `boxHeight` pixels. The SVG is no larger than the figure, because Android allocates
 * a bitmap of its size for every frame.
 */
export function fitViewport(bounds, boxWidth, boxHeight) {
  const spanX = bounds.right - bounds.left + 2 * VIEWPORT_MARGIN;
  const spanY = bounds.bottom - bounds.top + 2 * VIEWPORT_MARGIN;
  const maxScale = Math.max(boxWidth, boxHeight) / MIN_BOX_SPAN;
  const scale = Math.min(boxWidth / spanX, boxHeight / spanY, maxScale);
  return {
    viewBox: [bounds.left - VIEWPORT_MARGIN, bounds.top - VIEWPORT_MARGIN, spanX, spanY]
      .map((value) => value.toFixed(2))
      .join(" "),
    // react-native-svg truncates both to integers, which would shrink a narrow figure.
    width: Math.min(Math.ceil(spanX * scale), boxWidth),
    height: Math.min(Math.ceil(spanY * scale), boxHeight),
  };
}
