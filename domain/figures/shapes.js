// A shape is a part of one layer's path: { layerName, command, points, radius }. `command` is the
// SVG command that follows the first point. Points are [x, y] in the picture plane, with y up.
import { BODY } from "./body";
import { RADIANS_PER_DEGREE } from "./vector";

const ARROWHEAD_LENGTH = 4.5;
const ARROWHEAD_ANGLE_DEG = 40;
const ARC_SEGMENT_COUNT = 12;
// Renderers differ on whether a line of length 0 has caps.
const DOT_LENGTH = 0.1;

export function createPolyline(layerName, points) {
  "worklet";
  return { layerName, command: "L", points, radius: 0 };
}

/** Returns quadratic curves. After the first of `points`, control and end points alternate. */
export function createCurve(layerName, points) {
  "worklet";
  return { layerName, command: "Q", points, radius: 0 };
}

export function createCircle(layerName, center, radius) {
  "worklet";
  return { layerName, command: "A", points: [center], radius };
}

/** Returns a dot and concentric circles whose dimmed strokes overlap into a disc of `radius`. */
export function createDisc(center, radius) {
  const circleCount = Math.ceil(radius / BODY.limbWidth);
  const spacing = (radius - BODY.limbWidth / 2) / circleCount;
  const circles = Array.from({ length: circleCount }, (_, index) =>
    createCircle("dimmed", center, spacing * (index + 1)),
  );
  return [createPolyline("dimmed", [center, [center[0] + DOT_LENGTH, center[1]]]), ...circles];
}

/** Returns the point at `angleDeg` on an ellipse: 0 is right and 90 is up. */
export function getEllipsePoint([centerX, centerY], [radiusX, radiusY], angleDeg) {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return [centerX + radiusX * Math.cos(angle), centerY + radiusY * Math.sin(angle)];
}

/** Returns a thin polyline through `points`. */
export function createLine(...points) {
  return createPolyline("lines", points);
}

/** Returns a dimmed polyline through `points`, as thick as a limb. */
export function createBeam(...points) {
  return createPolyline("dimmed", points);
}

/** Returns a line through `points`, with an arrowhead at the last. */
export function createArrow(...points) {
  const [previous, tip] = points.slice(-2);
  const backwardDeg = Math.atan2(previous[1] - tip[1], previous[0] - tip[0]) / RADIANS_PER_DEGREE;
  const [firstBarb, secondBarb] = [-ARROWHEAD_ANGLE_DEG, ARROWHEAD_ANGLE_DEG].map((offsetDeg) =>
    getEllipsePoint(tip, [ARROWHEAD_LENGTH, ARROWHEAD_LENGTH], backwardDeg + offsetDeg),
  );
  return createLine(...points, firstBarb, tip, secondBarb);
}

export function createDoubleArrow(start, end) {
  return [createArrow(start, end), createArrow(end, start)];
}

/** Returns an arrow along an ellipse, from `fromDeg` to `toDeg`. */
export function createArcArrow(center, radii, fromDeg, toDeg) {
  const points = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    getEllipsePoint(center, radii, fromDeg + ((toDeg - fromDeg) * index) / ARC_SEGMENT_COUNT),
  );
  return createArrow(...points);
}

/** Returns `shape` rotated counterclockwise by `angleDeg` about [0, 0], then moved to `origin`. */
export function transformShape({ layerName, command, points, radius }, origin, angleDeg) {
  "worklet";
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const transformedPoints = points.map((point) => [
    origin[0] + point[0] * cosine - point[1] * sine,
    origin[1] + point[0] * sine + point[1] * cosine,
  ]);
  return { layerName, command, points: transformedPoints, radius };
}
