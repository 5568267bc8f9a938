import { BODY, LIMB_NAMES } from "./body";
import { interpolatePose } from "./interpolation";
import { projectPoint, solveSkeleton } from "./skeleton";

// Compact poses are not magnified beyond this side length, so all figures look the same size.
const MIN_SIDE = 88;
const MARGIN_RATIO = 0.025;

function getBounds(discs) {
  return {
    left: Math.min(...discs.map(({ center, radius }) => center[0] - radius)),
    right: Math.max(...discs.map(({ center, radius }) => center[0] + radius)),
    top: Math.min(...discs.map(({ center, radius }) => center[1] - radius)),
    bottom: Math.max(...discs.map(({ center, radius }) => center[1] + radius)),
  };
}

/** Returns the discs, in SVG coordinates, that cover the extremities of `figure` at `elapsedMs`. */
function getCoveringDiscs(figure, elapsedMs) {
  const pose = interpolatePose(figure, elapsedMs);
  const skeleton = solveSkeleton(pose);
  const createDisc = (point, radius) => ({ center: projectPoint(point, figure.camera), radius });
  const joints = LIMB_NAMES.flatMap((limbName) => skeleton[limbName]);
  const fists = figure.hasFists ? [skeleton.nearArm[2], skeleton.farArm[2]] : [];
  return [
    createDisc(skeleton.head, BODY.headRadius),
    ...joints.map((joint) => createDisc(joint, BODY.limbWidth / 2)),
    ...fists.map((fist) => createDisc(fist, BODY.fistRadius)),
    ...(pose.rope ? [createDisc([0, pose.rope.height, 0], BODY.lineWidth / 2)] : []),
  ];
}

/** Returns the time of each keyframe and of the midpoint after it. */
function getSampleTimesMs(keyframes) {
  const timesMs = [];
  let startMs = 0;
  for (const { durationMs } of keyframes) {
    timesMs.push(startMs, startMs + durationMs / 2);
    startMs += durationMs;
  }
  return timesMs;
}

/**
 * Returns the square SVG viewBox that holds the whole cycle of `figure` and its `staticPoints`.
 * The lowest point rests on the bottom margin. The still is centred as far as the cycle allows.
 */
export function fitViewBox(figure, staticPoints) {
  const staticDiscs = staticPoints.map((center) => ({ center, radius: BODY.limbWidth / 2 }));
  const frames = getSampleTimesMs(figure.keyframes).map((ms) => getCoveringDiscs(figure, ms));
  const still = getBounds([...staticDiscs, ...frames[0]]);
  const cycle = getBounds([...staticDiscs, ...frames.flat()]);

  const innerSide = Math.max(MIN_SIDE, cycle.right - cycle.left, cycle.bottom - cycle.top);
  const centeredLeft = (still.left + still.right - innerSide) / 2;
  const left = Math.min(cycle.left, Math.max(cycle.right - innerSide, centeredLeft));
  const margin = innerSide * MARGIN_RATIO;
  const side = innerSide + 2 * margin;
  return [left - margin, cycle.bottom - innerSide - margin, side, side]
    .map((value) => value.toFixed(2))
    .join(" ");
}
