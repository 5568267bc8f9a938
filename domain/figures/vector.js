// Vectors are [x, y, z]: x points forward, y up from the floor, z to the figure's near side.

export const RADIANS_PER_DEGREE = Math.PI / 180;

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

export function getLength(vector) {
  "worklet";
  return Math.sqrt(vector[0] * vector[0] + vector[1] * vector[1] + vector[2] * vector[2]);
}
