import { BODY } from "./body";

const DEFAULT_TORSO = {
  x: 0,
  y: 2 * BODY.legBoneLength,
  z: 0,
  pivotOffset: 0,
  leanDeg: 0,
  curlDeg: 0,
  tiltDeg: 0,
  sideCurlDeg: 0,
  twistDeg: 0,
  hipTwistDeg: 0,
  nodDeg: 0,
  headTiltDeg: 0,
};

/** Returns the channels of a pose from data/, with the defaults and both sides filled in. */
export function expandPose({ torso, arms, legs, nearArm, farArm, nearLeg, farLeg, rope, prop }) {
  return {
    torso: { ...DEFAULT_TORSO, ...torso },
    nearArm: nearArm ?? arms,
    farArm: farArm ?? arms,
    nearLeg: nearLeg ?? legs,
    farLeg: farLeg ?? legs,
    ...(rope && { rope }),
    ...(prop && { prop }),
  };
}

/** Returns the slope at `value`: 0 at an extreme or beside an equal value, so nothing overshoots. */
function getMonotoneSlope(previousValue, value, nextValue, previousMs, nextMs) {
  const slopeBefore = (value - previousValue) / previousMs;
  const slopeAfter = (nextValue - value) / nextMs;
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/**
 * Returns the Hermite spline of a channel between the middle two of four `keyframes`, as the
 * coefficients of a polynomial in the progress from 0 to 1.
 */
function createTrack(keyframes, part, channel) {
  const [before, start, end, after] = keyframes.map(({ pose }) => pose[part][channel]);
  const [previousMs, durationMs, nextMs] = keyframes.map((keyframe) => keyframe.durationMs);
  const startTangent = durationMs * getMonotoneSlope(before, start, end, previousMs, durationMs);
  const endTangent = durationMs * getMonotoneSlope(start, end, after, durationMs, nextMs);
  return {
    part,
    channel,
    linear: startTangent,
    quadratic: 3 * (end - start) - 2 * startTangent - endTangent,
    cubic: startTangent + endTangent - 2 * (end - start),
  };
}

/** Returns a track for each channel that changes between keyframe `index` and the next. */
function createTracks(keyframes, index) {
  const neighbors = [-1, 0, 1, 2].map((offset) =>
    keyframes.at((index + offset) % keyframes.length),
  );
  const [, { pose }, { pose: nextPose }] = neighbors;
  return Object.keys(pose).flatMap((part) =>
    Object.keys(pose[part])
      .filter((channel) => pose[part][channel] !== nextPose[part][channel])
      .map((channel) => createTrack(neighbors, part, channel)),
  );
}

/** Returns the keyframes of `poses`: one for each move, preceded by one for each `holdMs`. */
export function createKeyframes(poses, defaultMoveMs) {
  const keyframes = poses.flatMap(
    ({ holdMs, moveMs = defaultMoveMs, stepHeights = {}, ...parts }) => {
      const pose = expandPose(parts);
      const move = { pose, durationMs: moveMs, stepHeights };
      return holdMs ? [{ pose, durationMs: holdMs, stepHeights: {} }, move] : [move];
    },
  );
  return keyframes.map((keyframe, index) => ({
    ...keyframe,
    tracks: createTracks(keyframes, index),
  }));
}
