// Props and arrows are polylines of [x, y] points in the picture plane, with y up from the floor.

const ARROWHEAD_LENGTH = 4.5;
const ARROWHEAD_ANGLE_RAD = 0.7;
const ARC_SEGMENT_COUNT = 16;

/** Returns the two legs and the top of a bench, as one polyline. */
export function createBench(leftX, rightX, height) {
  return [
    [leftX, 0],
    [leftX, height],
    [rightX, height],
    [rightX, 0],
  ];
}

export function createWall(x, height) {
  return [
    [x, 0],
    [x, height],
  ];
}

/** Returns the polyline `points`, extended with an arrowhead at its last point. */
export function createArrow(...points) {
  const [previous, tip] = points.slice(-2);
  const backwardRad = Math.atan2(previous[1] - tip[1], previous[0] - tip[0]);
  const createBarb = (angleRad) => [
    tip[0] + ARROWHEAD_LENGTH * Math.cos(angleRad),
    tip[1] + ARROWHEAD_LENGTH * Math.sin(angleRad),
  ];
  const firstBarb = createBarb(backwardRad - ARROWHEAD_ANGLE_RAD);
  const secondBarb = createBarb(backwardRad + ARROWHEAD_ANGLE_RAD);
  return [...points, firstBarb, tip, secondBarb, tip];
}

/** Returns a straight line from `start` to `end` with an arrowhead at each end. */
export function createDoubleArrow(start, end) {
  return [...createArrow(start, end), ...createArrow(end, start)];
}

/** Returns an arrow along an ellipse, from `fromDeg` to `toDeg`: 0 is right and 90 is up. */
export function createArcArrow([centerX, centerY], [radiusX, radiusY], fromDeg, toDeg) {
  const points = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = ((fromDeg + ((toDeg - fromDeg) * index) / ARC_SEGMENT_COUNT) * Math.PI) / 180;
    return [centerX + radiusX * Math.cos(angleRad), centerY + radiusY * Math.sin(angleRad)];
  });
  return createArrow(...points);
}
