import { EXERCISES } from "../exercises";
import { createFigure, createStill } from "./figure";
import { FIGURE_IDS, getFigure, getStill } from ".";

jest.mock("./figure", () => {
  const figure = jest.requireActual("./figure");
  return { createFigure: jest.fn(figure.createFigure), createStill: jest.fn(figure.createStill) };
});

const callsDuringImport = [...createFigure.mock.calls, ...createStill.mock.calls];

beforeEach(() => {
  jest.clearAllMocks();
});

test("has a figure for each exercise, for the celebration and for shadow boxing", () => {
  const expectedIds = [...EXERCISES.map(({ id }) => id), "celebrate", "shadow-boxing"];

  expect([...FIGURE_IDS].sort()).toEqual(expectedIds.sort());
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
