import { BODY } from "./body";

const DIMMED_OPACITY = 0.45;

/**
 * Returns the layers that `paths` uses, from back to front, with their SVG attributes in `color`.
 * All dimmed parts share one path, because a path's opacity applies once where it overlaps itself.
 */
export function getLayers(paths, color) {
  const stroke = { fill: "none", stroke: color, strokeLinecap: "round", strokeLinejoin: "round" };
  const dimmedStroke = { ...stroke, strokeOpacity: DIMMED_OPACITY };
  return [
    { name: "lines", attributes: { ...dimmedStroke, strokeWidth: BODY.lineWidth } },
    { name: "dimmed", attributes: { ...dimmedStroke, strokeWidth: BODY.limbWidth } },
    { name: "solid", attributes: { ...stroke, strokeWidth: BODY.limbWidth } },
    { name: "head", attributes: { fill: color } },
  ].filter(({ name }) => paths[name] !== "");
}
