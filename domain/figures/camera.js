import { RADIANS_PER_DEGREE } from "./vector";

/** Returns the axes of the picture plane. A `yawDeg` of 90 is the front view. */
export function createCamera(yawDeg, pitchDeg) {
  const yaw = yawDeg * RADIANS_PER_DEGREE;
  const pitch = pitchDeg * RADIANS_PER_DEGREE;
  return {
    right: [Math.cos(yaw), 0, -Math.sin(yaw)],
    up: [-Math.sin(yaw) * Math.sin(pitch), Math.cos(pitch), -Math.cos(yaw) * Math.sin(pitch)],
  };
}

/** Returns [x, y] of the 3D `point` in the picture plane, where y points up. */
export function projectPoint(point, { right, up }) {
  "worklet";
  return [
    point[0] * right[0] + point[2] * right[2],
    point[0] * up[0] + point[1] * up[1] + point[2] * up[2],
  ];
}
