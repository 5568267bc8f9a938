import { measureBounds } from "./bounds";
import { createCircle, createLine } from "./shapes";

test("includes half of the stroke, with y pointing down", () => {
  expect(measureBounds([createLine([0, 0], [10, 20])])).toEqual({
    left: -1.3,
    top: -21.3,
    right: 11.3,
    bottom: 1.3,
  });
});

test("includes the radius of a circle", () => {
  expect(measureBounds([createCircle("filled", [10, 20], 5)])).toEqual({
    left: 5,
    top: -25,
    right: 15,
    bottom: -15,
  });
});
