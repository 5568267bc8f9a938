import { getExercise } from "../exercises";
import { getSampleTimesMs, measureBounds } from "./bounds";
import { BOXING_FIGURES } from "./data/boxing";
import { CARDIO_FIGURES } from "./data/cardio";
import { CORE_FIGURES } from "./data/core";
import { LOWER_FIGURES } from "./data/lower";
import { STRETCH_FIGURES } from "./data/stretch";
import { UPPER_FIGURES } from "./data/upper";
import { createKeyframes } from "./keyframes";
import { buildPaths, formatPolyline } from "./paths";

const DEFINITIONS = {
  ...UPPER_FIGURES,
  ...LOWER_FIGURES,
  ...CORE_FIGURES,
  ...CARDIO_FIGURES,
  ...STRETCH_FIGURES,
  ...BOXING_FIGURES,
};

export const FIGURE_IDS = Object.keys(DEFINITIONS);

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
  };
  const paths = buildPaths(figure, 0);
  return {
    ...figure,
    bounds: measureBounds(figure, getSampleTimesMs(keyframes), propLines.flat()),
    still: {
      paths: { ...paths, lines: paths.lines + arrowLines.map(formatPolyline).join("") },
      bounds: measureBounds(figure, [0], [...propLines, ...arrowLines].flat()),
    },
  };
}

/** Returns the figure of `figureId`. Its geometry is computed on first use and cached. */
export function getFigure(figureId) {
  const key = getExercise(figureId)?.iconAsset ?? figureId;
  if (!(key in DEFINITIONS)) {
    throw new RangeError(`figureId must name a figure, received ${figureId}`);
  }
  if (!figuresByKey.has(key)) {
    figuresByKey.set(key, createFigure(DEFINITIONS[key]));
  }
  return figuresByKey.get(key);
}

/** Returns the `paths` and `bounds` of the still of `figureId`. */
export function getStill(figureId) {
  return getFigure(figureId).still;
}
