import { BODY } from "./body";

const DIMMED_OPACITY = 0.45;

/**
 * The layers from back to front. All shapes of a layer share one path, because a path's opacity
 * applies once where it overlaps itself. A layer without a stroke is filled.
 */
export const LAYERS = {
  lines: { strokeWidth: BODY.lineWidth, opacity: DIMMED_OPACITY },
  dimmed: { strokeWidth: BODY.limbWidth, opacity: DIMMED_OPACITY },
  solid: { strokeWidth: BODY.limbWidth, opacity: 1 },
  solidLines: { strokeWidth: BODY.lineWidth, opacity: 1 },
  filled: { strokeWidth: 0, opacity: 1 },
};

function getAttributes({ strokeWidth, opacity }, color) {
  if (strokeWidth === 0) {
    return { fill: color, fillOpacity: opacity };
  }
  const stroke = { stroke: color, strokeLinecap: "round", strokeLinejoin: "round" };
  return { fill: "none", ...stroke, strokeWidth, strokeOpacity: opacity };
}

/** Returns the layers that have data in `paths`, with their SVG attributes in `color`. */
export function getLayers(paths, color) {
  return Object.entries(LAYERS)
    .filter(([name]) => paths[name] !== "")
    .map(([name, layer]) => ({ name, attributes: getAttributes(layer, color) }));
}
