import { getExercise } from "../exercises";
import { BOXING_FIGURES } from "./data/boxing";
import { CARDIO_FIGURES } from "./data/cardio";
import { CORE_FIGURES } from "./data/core";
import { LOWER_FIGURES } from "./data/lower";
import { STRETCH_FIGURES } from "./data/stretch";
import { UPPER_FIGURES } from "./data/upper";
import { createKeyframes } from "./keyframes";
import { buildPaths, formatPolyline } from "./paths";
import { fitViewBox } from "./viewBox";

const DEFINITIONS = {
  ...UPPER_FIGURES,
  ...LOWER_FIGURES,
  ...CORE_FIGURES,
  ...CARDIO_FIGURES,
  ...STRETCH_FIGURES,
  ...BOXING_FIGURES,
};

const figuresByKey = new Map();

function toSvgPolylines(polylines) {
  return polylines.map((points) => points.map(([x, y]) => [x, -y]));
}

function createFigure({
  poses,
  moveMs,
  yawDeg = 18,
  pitchDeg = 0,
  dimmedLimbs = ["farArm", "farLeg"],
  hasFists = false,
  props = [],
  arrows = [],
}) {
  const keyframes = createKeyframes(poses, moveMs);
  const propLines = toSvgPolylines(props);
  const arrowLines = toSvgPolylines(arrows);
  const figure = {
    keyframes,
    cycleMs: keyframes.reduce((totalMs, keyframe) => totalMs + keyframe.durationMs, 0),
    camera: { yawDeg, pitchDeg },
    dimmedLimbs,
    hasFists,
    propPath: propLines.map(formatPolyline).join(""),
    arrowPath: arrowLines.map(formatPolyline).join(""),
  };
  return {
    ...figure,
    viewBox: fitViewBox(figure, [...propLines, ...arrowLines].flat()),
    stillPaths: buildPaths(figure, 0),
  };
}

/** Returns the figure of `exerciseId`. Its geometry is computed on first use and cached. */
export function getFigure(exerciseId) {
  const key = getExercise(exerciseId)?.iconAsset;
  if (!(key in DEFINITIONS)) {
    throw new RangeError(`exerciseId must name an exercise with a figure, received ${exerciseId}`);
  }
  if (!figuresByKey.has(key)) {
    figuresByKey.set(key, createFigure(DEFINITIONS[key]));
  }
  return figuresByKey.get(key);
}
