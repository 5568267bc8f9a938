/** In dp. Yoga rounds a text's frame outwards to physical pixels, and other frames to the nearest. */
export const TOLERANCE = 1;

export const EDGES = ["top", "right", "bottom", "left"];

export const AXES_BY_EDGE = { top: "y", right: "x", bottom: "y", left: "x" };

/** Returns how far `frame` extends past each edge of `bounds`. A negative value is a clearance. */
export function getOverflows(frame, bounds) {
  return {
    top: bounds.y - frame.y,
    right: frame.x + frame.width - (bounds.x + bounds.width),
    bottom: frame.y + frame.height - (bounds.y + bounds.height),
    left: bounds.x - frame.x,
  };
}

export function formatLength(length) {
  return String(Math.round(length * 10) / 10);
}

export function formatFrame({ x, y, width, height }) {
  return `${formatLength(width)}x${formatLength(height)} at ${formatLength(x)},${formatLength(y)}`;
}
