import { LAYERS } from "./layers";

/**
 * Returns the `left`, `top`, `right` and `bottom` of `shapes` in SVG coordinates, including their
 * strokes. A curve is measured by its control points, which enclose it.
 */
export function measureBounds(shapes) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { layerName, points, radius } of shapes) {
    const extent = radius + LAYERS[layerName].strokeWidth / 2;
    for (const point of points) {
      bounds.left = Math.min(bounds.left, point[0] - extent);
      bounds.right = Math.max(bounds.right, point[0] + extent);
      bounds.top = Math.min(bounds.top, -point[1] - extent);
      bounds.bottom = Math.max(bounds.bottom, -point[1] + extent);
    }
  }
  return bounds;
}
