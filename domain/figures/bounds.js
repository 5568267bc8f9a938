// Bounds are { left, top, right, bottom } in SVG coordinates, and include the stroke.
import { BODY, LIMB_NAMES } from "./body";
import { interpolatePose } from "./interpolation";
import { projectPoint, solveSkeleton } from "./skeleton";

function getBounds(discs) {
  return {
    left: Math.min(...discs.map(({ center, radius }) => center[0] - radius)),
    right: Math.max(...discs.map(({ center, radius }) => center[0] + radius)),
    top: Math.min(...discs.map(({ center, radius }) => center[1] - radius)),
    bottom: Math.max(...discs.map(({ center, radius }) => center[1] + radius)),
  };
}

/** Returns the discs that cover the extremities of `figure` at `elapsedMs`. */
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
export function getSampleTimesMs(keyframes) {
  const timesMs = [];
  let startMs = 0;
  for (const { durationMs } of keyframes) {
    timesMs.push(startMs, startMs + durationMs / 2);
    startMs += durationMs;
  }
  return timesMs;
}

/** Returns the bounds of `staticPoints` and of `figure` at each of `timesMs`. */
export function measureBounds(figure, timesMs, staticPoints) {
  return getBounds([
    ...staticPoints.map((center) => ({ center, radius: BODY.limbWidth / 2 })),
    ...timesMs.flatMap((elapsedMs) => getCoveringDiscs(figure, elapsedMs)),
  ]);
}
