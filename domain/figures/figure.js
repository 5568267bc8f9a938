// Prepares a definition from data/ for drawing.
import { BODY } from "./body";
import { measureBounds } from "./bounds";
import { createCamera } from "./camera";
import { interpolatePose } from "./interpolation";
import { createKeyframes, expandPose } from "./keyframes";
import { buildPaths, formatPaths } from "./paths";
import { createPoseShapes } from "./scene";
import { createDisc } from "./shapes";

// The bounds of a cycle are measured at its keyframes and at this many evenly spaced times.
const BOUNDS_SAMPLE_COUNT = 20;

function createAppearance({
  yawDeg = 18,
  pitchDeg = 0,
  dimmedLimbs = ["farArm", "farLeg"],
  hasFists = false,
  attachments = [],
}) {
  return { camera: createCamera(yawDeg, pitchDeg), dimmedLimbs, hasFists, attachments };
}

function createDimmedBody(pose, appearance) {
  return createPoseShapes(expandPose(pose), appearance).flatMap((shape) =>
    shape.layerName === "filled"
      ? createDisc(shape.points[0], BODY.headRadius)
      : { ...shape, layerName: "dimmed" },
  );
}

/** Returns the `paths` and `bounds` of the first pose, with its props and annotations. */
export function createStill(definition) {
  const { poses, props = [], annotations = [], dimmedPose } = definition;
  const appearance = createAppearance(definition);
  const shapes = [
    ...createPoseShapes(expandPose(poses[0]), appearance),
    ...(dimmedPose ? createDimmedBody(dimmedPose, appearance) : []),
    ...props.flat(),
    ...annotations.flat(),
  ];
  return { paths: formatPaths(shapes), bounds: measureBounds(shapes) };
}

function getSampleTimesMs(keyframes, cycleMs) {
  const timesMs = Array.from(
    { length: BOUNDS_SAMPLE_COUNT },
    (_, index) => ((index + 0.5) * cycleMs) / BOUNDS_SAMPLE_COUNT,
  );
  let startMs = 0;
  for (const { durationMs } of keyframes) {
    timesMs.push(startMs);
    startMs += durationMs;
  }
  return timesMs;
}

/** Returns the moving figure that `buildPaths` draws, with the `bounds` of its whole cycle. */
export function createFigure(definition) {
  const { poses, moveMs, props = [] } = definition;
  const appearance = createAppearance(definition);
  const keyframes = createKeyframes(poses, moveMs);
  const cycleMs = keyframes.reduce((totalMs, keyframe) => totalMs + keyframe.durationMs, 0);
  const cycleShapes = getSampleTimesMs(keyframes, cycleMs).flatMap((elapsedMs) =>
    createPoseShapes(interpolatePose({ keyframes, cycleMs }, elapsedMs), appearance),
  );
  const figure = { appearance, keyframes, cycleMs, propPaths: formatPaths(props.flat()) };
  return {
    ...figure,
    initialPaths: buildPaths(figure, 0),
    bounds: measureBounds([...props.flat(), ...cycleShapes]),
  };
}
