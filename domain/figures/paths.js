import { interpolatePose } from "./interpolation";
import { createPoseShapes } from "./scene";

const EMPTY_PATHS = { lines: "", dimmed: "", solid: "", solidLines: "", filled: "" };

/** Returns the SVG coordinates of `point`, where y points down. */
function formatPoint(point) {
  "worklet";
  return `${Math.round(point[0] * 100) / 100} ${Math.round(point[1] * -100) / 100}`;
}

function formatCircle(center, radius) {
  "worklet";
  const arc = `a${radius} ${radius} 0 0 0 `;
  return `M${formatPoint([center[0] - radius, center[1]])}${arc}${2 * radius} 0${arc}${-2 * radius} 0Z`;
}

function formatShape({ command, points, radius }) {
  "worklet";
  if (command === "A") {
    return formatCircle(points[0], radius);
  }
  let path = `M${formatPoint(points[0])}${command}`;
  for (let index = 1; index < points.length; index += 1) {
    path += `${formatPoint(points[index])} `;
  }
  return path;
}

/** Returns the SVG path data of `basePaths` followed by that of `shapes`, keyed by layer name. */
export function formatPaths(shapes, basePaths) {
  "worklet";
  const paths = { ...(basePaths ?? EMPTY_PATHS) };
  for (const shape of shapes) {
    paths[shape.layerName] += formatShape(shape);
  }
  return paths;
}

/** Returns the SVG path data of `figure` at `elapsedMs`, keyed by layer name. */
export function buildPaths(figure, elapsedMs) {
  "worklet";
  const shapes = createPoseShapes(interpolatePose(figure, elapsedMs), figure.appearance);
  return formatPaths(shapes, figure.propPaths);
}
