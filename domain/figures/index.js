import { getExercise } from "../exercises";
import { UPPER_FIGURES } from "./data/upper";
import { buildPaths, formatPolyline } from "./paths";
import { createKeyframes } from "./poses";
import { fitViewBox } from "./viewBox";

const DEFINITIONS = { ...UPPER_FIGURES };

const figuresByKey = new Map();

function toSvgPolylines(polylines) {
  return polylines.map((points) => points.map(([x, y]) => [x, -y]));
}

function createFigure({
  poses,
  moveMs,
  yawDeg = 18,
  dimmedLimbs = ["farArm", "farLeg"],
  hasGloves = false,
  props = [],
  arrows = [],
}) {
  const keyframes = createKeyframes(poses, moveMs);
  const propLines = toSvgPolylines(props);
  const arrowLines = toSvgPolylines(arrows);
  const figure = {
    keyframes,
    cycleMs: keyframes.reduce((totalMs, keyframe) => totalMs + keyframe.durationMs, 0),
    yawDeg,
    dimmedLimbs,
    hasGloves,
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
  if (!figuresByKey.has(key)) {
    figuresByKey.set(key, createFigure(DEFINITIONS[key] ?? DEFINITIONS["push-ups"]));
  }
  return figuresByKey.get(key);
}
