import { BODY } from "./body";
import { addScaled, getDotProduct, getLength, RADIANS_PER_DEGREE } from "./vector";

// The sign of z on each side of the body.
const NEAR_SIDE = 1;
const FAR_SIDE = -1;

// A knee bends to the front of the limb and an elbow to the back.
const ARM = { boneLength: BODY.armBoneLength, bendSign: -1 };
const LEG = { boneLength: BODY.legBoneLength, bendSign: 1 };

/** Returns the up vector, tilted to the near side by `tiltDeg`, then leant forward by `leanDeg`. */
function getSpineDirection(leanDeg, tiltDeg) {
  "worklet";
  const lean = leanDeg * RADIANS_PER_DEGREE;
  const tilt = tiltDeg * RADIANS_PER_DEGREE;
  const tiltCosine = Math.cos(tilt);
  return [Math.sin(lean) * tiltCosine, Math.cos(lean) * tiltCosine, Math.sin(tilt)];
}

/** Returns the unit vector toward the near hip or shoulder, turned forward by `twistDeg`. */
function getLateralDirection(leanDeg, tiltDeg, twistDeg) {
  "worklet";
  const lean = leanDeg * RADIANS_PER_DEGREE;
  const twist = twistDeg * RADIANS_PER_DEGREE;
  const forward = [Math.cos(lean), -Math.sin(lean), 0];
  const sideways = getSpineDirection(leanDeg, tiltDeg + 90);
  return addScaled(addScaled([0, 0, 0], sideways, Math.cos(twist)), forward, Math.sin(twist));
}

/** Returns a unit vector. `angleDeg` is 0 down and 90 forward; `spreadDeg` is 90 outward. */
function getBoneDirection(angleDeg, spreadDeg, side) {
  "worklet";
  const angle = angleDeg * RADIANS_PER_DEGREE;
  const spread = spreadDeg * RADIANS_PER_DEGREE;
  const spreadCosine = Math.cos(spread);
  return [Math.sin(angle) * spreadCosine, -Math.cos(angle) * spreadCosine, Math.sin(spread) * side];
}

function solveForwardKinematics(root, limb, { boneLength }, side) {
  "worklet";
  const upperDirection = getBoneDirection(limb.upperDeg, limb.upperSpreadDeg, side);
  const lowerDirection = getBoneDirection(limb.lowerDeg, limb.lowerSpreadDeg, side);
  const middle = addScaled(root, upperDirection, boneLength);
  return [root, middle, addScaled(middle, lowerDirection, boneLength)];
}

/** Two-bone inverse kinematics. A `target` out of reach leaves the limb straight and short of it. */
function solveInverseKinematics(root, target, limb, { boneLength, bendSign }, side) {
  "worklet";
  const offset = addScaled(target, root, -1);
  const distance = getLength(offset);
  const axis = [offset[0] / distance, offset[1] / distance, offset[2] / distance];
  const halfSpan = Math.min(distance / 2, boneLength);
  const pole = [
    limb.poleX - axis[1] * bendSign,
    limb.poleY + axis[0] * bendSign,
    limb.poleZ * side,
  ];
  const bend = addScaled(pole, axis, -getDotProduct(pole, axis));
  const bendDepth = Math.sqrt(boneLength * boneLength - halfSpan * halfSpan);
  const middle = addScaled(addScaled(root, axis, halfSpan), bend, bendDepth / getLength(bend));
  return [root, middle, addScaled(root, axis, halfSpan * 2)];
}

/** Returns [shoulder, elbow, hand]. */
function solveArm(shoulder, arm, side) {
  "worklet";
  return "upperDeg" in arm
    ? solveForwardKinematics(shoulder, arm, ARM, side)
    : solveInverseKinematics(shoulder, [arm.x, arm.y, arm.z * side], arm, ARM, side);
}

/** Returns [hip, knee, ankle, toe]. The target of a leg is its toe, so the heel can lift. */
function solveLeg(hip, leg, side) {
  "worklet";
  const footDirection = getBoneDirection(leg.footDeg, leg.footSpreadDeg, side);
  let joints;
  if ("upperDeg" in leg) {
    joints = solveForwardKinematics(hip, leg, LEG, side);
  } else {
    const ankle = addScaled([leg.x, leg.y, leg.z * side], footDirection, -BODY.footLength);
    joints = solveInverseKinematics(hip, ankle, leg, LEG, side);
  }
  return [joints[0], joints[1], joints[2], addScaled(joints[2], footDirection, BODY.footLength)];
}

/** Returns the 3D joint positions of `pose`: the head's centre, the spine and the four limbs. */
export function solveSkeleton(pose) {
  "worklet";
  const { torso } = pose;
  const chestLeanDeg = torso.leanDeg + torso.curlDeg;
  const chestTiltDeg = torso.tiltDeg + torso.sideCurlDeg;
  const lowerSpine = getSpineDirection(torso.leanDeg, torso.tiltDeg);
  const upperSpine = getSpineDirection(chestLeanDeg, chestTiltDeg);
  const headAxis = getSpineDirection(chestLeanDeg + torso.nodDeg, chestTiltDeg + torso.headTiltDeg);
  const hipAxis = getLateralDirection(torso.leanDeg, torso.tiltDeg, torso.hipTwistDeg);
  const shoulderAxis = getLateralDirection(chestLeanDeg, chestTiltDeg, torso.twistDeg);

  const pelvis = addScaled([torso.x, torso.y, torso.z], lowerSpine, torso.pivotOffset);
  const waist = addScaled(pelvis, lowerSpine, BODY.spineLength / 2);
  const neck = addScaled(waist, upperSpine, BODY.spineLength / 2);
  const { hipHalfWidth, shoulderHalfWidth } = BODY;

  return {
    head: addScaled(neck, headAxis, BODY.neckLength),
    spine: [pelvis, waist, neck],
    flanks: [addScaled(waist, hipAxis, hipHalfWidth), addScaled(waist, hipAxis, -hipHalfWidth)],
    nearArm: solveArm(addScaled(neck, shoulderAxis, shoulderHalfWidth), pose.nearArm, NEAR_SIDE),
    farArm: solveArm(addScaled(neck, shoulderAxis, -shoulderHalfWidth), pose.farArm, FAR_SIDE),
    nearLeg: solveLeg(addScaled(pelvis, hipAxis, hipHalfWidth), pose.nearLeg, NEAR_SIDE),
    farLeg: solveLeg(addScaled(pelvis, hipAxis, -hipHalfWidth), pose.farLeg, FAR_SIDE),
  };
}
