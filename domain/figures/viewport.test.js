import { fitViewport } from "./viewport";

/** Returns bounds that measure `spanX` by `spanY` once the margin of 1.5 is added. */
function createBounds(spanX, spanY) {
  return { left: 1.5, top: 1.5, right: spanX - 1.5, bottom: spanY - 1.5 };
}

test("surrounds the bounds with a margin", () => {
  const bounds = { left: -10, top: -80, right: 20, bottom: 3 };

  expect(fitViewport(bounds, 40, 40).viewBox).toBe("-11.50 -81.50 33.00 86.00");
});

test("fits a tall figure to the height of the box", () => {
  expect(fitViewport(createBounds(30, 100), 400, 200)).toMatchObject({ width: 60, height: 200 });
});

test("fits a wide figure to the width of the box", () => {
  expect(fitViewport(createBounds(100, 30), 400, 200)).toMatchObject({ width: 400, height: 120 });
});

test("limits the scale of a compact figure", () => {
  expect(fitViewport(createBounds(40, 50), 164, 164)).toMatchObject({ width: 80, height: 100 });
});

test("rounds the narrow side up to a whole pixel", () => {
  expect(fitViewport(createBounds(31, 100), 40, 40)).toMatchObject({ width: 13, height: 40 });
});
