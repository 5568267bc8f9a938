// Symbols that accompany a figure whose pose alone does not name it. Each is drawn around [0, 0].
import { createCurve, createLine, createPolyline, getEllipsePoint, transformShape } from "./shapes";

const METER_BAR_HEIGHTS = [10, 26, 42];
const METER_BAR_SPACING = 9.5;

export const LIGHTNING_BOLT = [
  createPolyline("filled", [
    [5, 17],
    [-9, -2.5],
    [-1.5, -2.5],
    [-5, -17],
    [9, 3.5],
    [1.5, 3.5],
  ]),
];

export const FLAME = [
  createCurve("filled", [
    [0, -12],
    [10, -12],
    [10, -2],
    [10, 3],
    [5.5, 8],
    [1, 12],
    [1, 17],
    [-6, 11],
    [-4, 2],
    [-7, 3],
    [-7.5, 6.5],
    [-10, 2],
    [-10, -2],
    [-10, -12],
    [0, -12],
  ]),
];

const SNOWFLAKE_ARM = createPolyline("solidLines", [
  [0, 0],
  [8.5, 0],
  [12, 3.2],
  [8.5, 0],
  [12, -3.2],
]);
export const SNOWFLAKE = [30, 90, 150, 210, 270, 330].map((angleDeg) =>
  transformShape(SNOWFLAKE_ARM, [0, 0], angleDeg),
);

export const WATER_DROP = [
  createCurve("filled", [
    [0, 14],
    [8.5, 2],
    [8.5, -3],
    [8, -11],
    [0, -11.5],
    [-8, -11],
    [-8.5, -3],
    [-8.5, 2],
    [0, 14],
  ]),
];

/** Returns three rising bars that stand on y = 0, of which the first `level` are solid. */
export function createEffortMeter(level) {
  return METER_BAR_HEIGHTS.map((height, index) => {
    const x = index * METER_BAR_SPACING;
    return createPolyline(index < level ? "solid" : "dimmed", [
      [x, 0],
      [x, height],
    ]);
  });
}

/** Returns a short line at each of `anglesDeg`, pointing away from [0, 0]. */
export function createRays(innerRadius, outerRadius, anglesDeg) {
  return anglesDeg.map((angleDeg) =>
    createLine(
      ...[innerRadius, outerRadius].map((radius) =>
        getEllipsePoint([0, 0], [radius, radius], angleDeg),
      ),
    ),
  );
}

export function translateShapes(shapes, x, y) {
  return shapes.map((shape) => transformShape(shape, [x, y], 0));
}
