import { createFigure, createStill } from "./figure";
import { getFigure, getStill } from ".";

jest.mock("./figure", () => {
  const figure = jest.requireActual("./figure");
  return { createFigure: jest.fn(figure.createFigure), createStill: jest.fn(figure.createStill) };
});

const callsDuringImport = [...createFigure.mock.calls, ...createStill.mock.calls];

beforeEach(() => {
  jest.clearAllMocks();
});

test("prepares nothing during import", () => {
  expect(callsDuringImport).toEqual([]);
});

test("prepares a still without its cycle", () => {
  getStill("lunges");

  expect(createStill).toHaveBeenCalledTimes(1);
  expect(createFigure).not.toHaveBeenCalled();
});

test("returns the cached still on a second call", () => {
  expect(getStill("squats")).toBe(getStill("squats"));
});

test("returns the cached figure on a second call", () => {
  expect(getFigure("squats")).toBe(getFigure("squats"));
});

test("rejects an unknown figureId", () => {
  expect(() => getFigure("handstand")).toThrow("received handstand");
});
