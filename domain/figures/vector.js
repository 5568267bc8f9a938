// Vectors are [x, y, z]: x points forward, y up from the floor, z to the figure's near side.

export function addScaled(origin, vector, factor) {
  "worklet";
  return [
    origin[0] + vector[0] * factor,
    origin[1] + vector[1] * factor,
    origin[2] + vector[2] * factor,
  ];
}

export function getDotProduct(first, second) {
  "worklet";
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getDistance(from, to) {
  "worklet";
  return Math.hypot(to[0] - from[0], to[1] - from[1], to[2] - from[2]);
}

export function normalize(vector) {
  "worklet";
  const length = Math.hypot(vector[0], vector[1], vector[2]);
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}

/** Returns `vector` rotated by `angleDeg` in the plane of two axes, from `fromAxis` to `toAxis`. */
export function rotate(vector, fromAxis, toAxis, angleDeg) {
  "worklet";
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const rotated = [vector[0], vector[1], vector[2]];
  rotated[fromAxis] = vector[fromAxis] * cosine - vector[toAxis] * sine;
  rotated[toAxis] = vector[fromAxis] * sine + vector[toAxis] * cosine;
  return rotated;
}

export const X_AXIS = 0;
export const Y_AXIS = 1;
export const Z_AXIS = 2;
