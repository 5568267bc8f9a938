import { BODY } from "./body";
import {
  addScaled,
  getDistance,
  getDotProduct,
  normalize,
  rotate,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from "./vector";

// The sign of z on each side of the body.
const NEAR_SIDE = 1;
const FAR_SIDE = -1;

// A knee bends to the front of the limb and an elbow to the back.
const ARM = { boneLength: BODY.armBoneLength, bendSign: -1 };
const LEG = { boneLength: BODY.legBoneLength, bendSign: 1 };

/** Returns `vector` tilted to the near side by `tiltDeg`, then leant forward by `leanDeg`. */
function orientToTorso(vector, leanDeg, tiltDeg) {
  "worklet";
  return rotate(rotate(vector, Y_AXIS, Z_AXIS, tiltDeg), Y_AXIS, X_AXIS, leanDeg);
}

/** Returns a unit vector. `angleDeg` is 0 down and 90 forward; `spreadDeg` is 90 outward. */
function getBoneDirection(angleDeg, spreadDeg, side) {
  "worklet";
  return rotate(rotate([0, -1, 0], Z_AXIS, Y_AXIS, spreadDeg * side), X_AXIS, Y_AXIS, angleDeg);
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
  const axis = normalize(addScaled(target, root, -1));
  const halfSpan = Math.min(getDistance(root, target) / 2, boneLength);
  const pole = [
    limb.poleX - axis[1] * bendSign,
    limb.poleY + axis[0] * bendSign,
    limb.poleZ * side,
  ];
  const bendDirection = normalize(addScaled(pole, axis, -getDotProduct(pole, axis)));
  const bendDepth = Math.sqrt(boneLength * boneLength - halfSpan * halfSpan);
  const middle = addScaled(addScaled(root, axis, halfSpan), bendDirection, bendDepth);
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
  const lowerSpine = orientToTorso([0, 1, 0], torso.leanDeg, torso.tiltDeg);
  const upperSpine = orientToTorso([0, 1, 0], chestLeanDeg, chestTiltDeg);
  const neckDirection = orientToTorso(
    [0, 1, 0],
    chestLeanDeg + torso.nodDeg,
    chestTiltDeg + torso.headTiltDeg,
  );

  const pelvis = addScaled([torso.x, torso.y, torso.z], lowerSpine, torso.pivotOffset);
  const waist = addScaled(pelvis, lowerSpine, BODY.spineLength / 2);
  const neck = addScaled(waist, upperSpine, BODY.spineLength / 2);

  const hipAxis = orientToTorso(
    rotate([0, 0, BODY.hipHalfWidth], Z_AXIS, X_AXIS, torso.hipTwistDeg),
    torso.leanDeg,
    torso.tiltDeg,
  );
  const shoulderAxis = orientToTorso(
    rotate([0, 0, BODY.shoulderHalfWidth], Z_AXIS, X_AXIS, torso.twistDeg),
    chestLeanDeg,
    chestTiltDeg,
  );

  return {
    head: addScaled(neck, neckDirection, BODY.neckLength),
    spine: [pelvis, waist, neck],
    nearArm: solveArm(addScaled(neck, shoulderAxis, NEAR_SIDE), pose.nearArm, NEAR_SIDE),
    farArm: solveArm(addScaled(neck, shoulderAxis, FAR_SIDE), pose.farArm, FAR_SIDE),
    nearLeg: solveLeg(addScaled(pelvis, hipAxis, NEAR_SIDE), pose.nearLeg, NEAR_SIDE),
    farLeg: solveLeg(addScaled(pelvis, hipAxis, FAR_SIDE), pose.farLeg, FAR_SIDE),
  };
}

/** Returns the SVG coordinates [x, y] of `point`. A camera yaw of 90 is the front view. */
export function projectPoint(point, { yawDeg, pitchDeg }) {
  "worklet";
  const viewPoint = rotate(rotate(point, X_AXIS, Z_AXIS, yawDeg), Y_AXIS, Z_AXIS, pitchDeg);
  return [viewPoint[0], -viewPoint[1]];
}
