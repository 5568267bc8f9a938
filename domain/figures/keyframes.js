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

function expandPose({ torso, arms, legs, nearArm, farArm, nearLeg, farLeg, rope }) {
  return {
    torso: { ...DEFAULT_TORSO, ...torso },
    nearArm: nearArm ?? arms,
    farArm: farArm ?? arms,
    nearLeg: nearLeg ?? legs,
    farLeg: farLeg ?? legs,
    ...(rope && { rope }),
  };
}

/** Returns the keyframes of `poses`: one for each move, preceded by one for each `holdMs`. */
export function createKeyframes(poses, defaultMoveMs) {
  return poses.flatMap(({ holdMs, moveMs = defaultMoveMs, stepHeights = {}, ...parts }) => {
    const pose = expandPose(parts);
    const move = { pose, durationMs: moveMs, stepHeights };
    return holdMs ? [{ pose, durationMs: holdMs, stepHeights: {} }, move] : [move];
  });
}
