import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { useReducedMotion } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { getFigure, getStill } from "../../domain/figures";
import { buildPaths } from "../../domain/figures/paths";
import { AnimatedPictogram } from "./AnimatedPictogram";

jest.mock("../../context/LayoutContext", () => ({ useLayout: () => ({ scale: 2 }) }));

jest.mock("../../domain/figures/paths", () => {
  const paths = jest.requireActual("../../domain/figures/paths");
  return { ...paths, buildPaths: jest.fn(paths.buildPaths) };
});

const PROPS = { figureId: "squats", width: 96, color: "white" };

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Returns the current path data of the head, which is the last layer. */
function getHeadPath() {
  const { props } = screen.UNSAFE_getAllByType(Path).at(-1);
  return props.jestAnimatedProps?.value.d ?? props.d;
}

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

test("shows the still until it plays", () => {
  render(<AnimatedPictogram {...PROPS} isPlaying={false} />);

  advanceTime(500);

  expect(getHeadPath()).toBe(getStill("squats").paths.filled);
});

test("moves without a React render while it plays", () => {
  const onRender = jest.fn();
  render(
    <Profiler id="pictogram" onRender={onRender}>
      <AnimatedPictogram {...PROPS} isPlaying />
    </Profiler>,
  );
  onRender.mockClear();

  advanceTime(500);

  expect(getHeadPath()).not.toBe(getStill("squats").paths.filled);
  expect(onRender).not.toHaveBeenCalled();
});

test("keeps its pose while paused", () => {
  render(<AnimatedPictogram {...PROPS} isPlaying />);
  advanceTime(500);
  screen.rerender(<AnimatedPictogram {...PROPS} isPlaying={false} />);
  advanceTime(50);
  const pausedPath = getHeadPath();

  advanceTime(500);

  expect(pausedPath).not.toBe(getStill("squats").paths.filled);
  expect(getHeadPath()).toBe(pausedPath);
});

test("builds its paths at most 30 times a second while it plays", () => {
  render(<AnimatedPictogram {...PROPS} isPlaying />);
  advanceTime(100);
  buildPaths.mockClear();

  advanceTime(2000);

  expect(buildPaths.mock.calls.length).toBeGreaterThan(55);
  expect(buildPaths.mock.calls.length).toBeLessThanOrEqual(60);
});

test("builds no paths while paused", () => {
  render(<AnimatedPictogram {...PROPS} isPlaying />);
  advanceTime(500);
  screen.rerender(<AnimatedPictogram {...PROPS} isPlaying={false} />);
  advanceTime(50);
  buildPaths.mockClear();

  advanceTime(2000);

  expect(buildPaths).not.toHaveBeenCalled();
});

test("continues from the paused pose", () => {
  render(<AnimatedPictogram {...PROPS} isPlaying />);
  advanceTime(600);
  screen.rerender(<AnimatedPictogram {...PROPS} isPlaying={false} />);
  advanceTime(700);

  screen.rerender(<AnimatedPictogram {...PROPS} isPlaying />);
  advanceTime(550);

  // The squat holds its standing pose from 1000 ms to 1200 ms of playing time.
  expect(getHeadPath()).toBe(buildPaths(getFigure("squats"), 1100).filled);
});

test("returns to the still when figureId changes", () => {
  render(<AnimatedPictogram {...PROPS} isPlaying />);
  advanceTime(500);

  screen.rerender(<AnimatedPictogram {...PROPS} figureId="jab" isPlaying={false} />);

  expect(getHeadPath()).toBe(getStill("jab").paths.filled);
});

test("shows the still under reduced motion", () => {
  useReducedMotion.mockReturnValue(true);
  render(<AnimatedPictogram {...PROPS} isPlaying />);

  advanceTime(500);

  expect(getHeadPath()).toBe(getStill("squats").paths.filled);
});

test("fits the whole cycle, whose standing pose fills the height", () => {
  render(<AnimatedPictogram {...PROPS} isPlaying />);

  expect(screen.UNSAFE_getByType(Svg).props.height).toBeCloseTo(192);
});

test("fits only the still under reduced motion", () => {
  useReducedMotion.mockReturnValue(true);

  render(<AnimatedPictogram {...PROPS} isPlaying />);

  expect(screen.UNSAFE_getByType(Svg).props.height).toBeLessThan(170);
});
