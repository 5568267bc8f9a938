import { interpolatePose } from "./interpolation";
import { createKeyframes } from "./keyframes";
import { aimLimb, placeToe } from "./poses";

function createFigure(heights, stepHeights = {}) {
  const poses = heights.map((y) => ({ arms: aimLimb(0), legs: placeToe(0, y), stepHeights }));
  return { keyframes: createKeyframes(poses, 100), cycleMs: 100 * poses.length };
}

function getHeight(figure, elapsedMs) {
  return interpolatePose(figure, elapsedMs).nearLeg.y;
}

test("reaches each key pose at its time", () => {
  const figure = createFigure([0, 10, 40]);

  expect([0, 100, 200].map((elapsedMs) => getHeight(figure, elapsedMs))).toEqual([0, 10, 40]);
});

test("repeats after cycleMs", () => {
  expect(getHeight(createFigure([0, 10]), 650)).toBe(5);
});

test("does not overshoot between two equal values", () => {
  expect(getHeight(createFigure([40, 0, 0, 40]), 150)).toBe(0);
});

test("keeps its speed through an intermediate key pose", () => {
  expect(getHeight(createFigure([0, 10, 20, 10]), 101)).toBeCloseTo(10.1);
});

test("raises a limb by its step height in the middle of a move", () => {
  expect(getHeight(createFigure([0, 0], { nearLeg: 5 }), 50)).toBe(5);
});
