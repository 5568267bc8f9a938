import {
  aimLimb,
  alternateSides,
  createPlankTorso,
  FRONT_VIEW,
  placeHand,
  placeToe,
  PLANK_LEG,
  plantFoot,
  plantFootOutward,
  varyPose,
} from "../poses";
import { createChair } from "../props";
import { createArcArrow, createArrow, createDoubleArrow, getEllipsePoint } from "../shapes";
import { createRays, translateShapes } from "../symbols";

function createPushUp(leanDeg, arms = placeHand(58, 0)) {
  return { torso: createPlankTorso(leanDeg), arms, legs: PLANK_LEG };
}

function createKneePushUp(leanDeg) {
  return {
    torso: { y: 0, pivotOffset: 19, leanDeg },
    arms: placeHand(36, 0),
    legs: aimLimb(-leanDeg, -135, { footDeg: -115 }),
  };
}

function createArmCircle(angleDeg) {
  const [x, y] = getEllipsePoint([0, 62.7], [7.5, 7.5], angleDeg);
  return { torso: { y: 37.7 }, arms: placeHand(x, y, 31.5), legs: plantFootOutward(7) };
}

const HIGH_PLANK = createPushUp(69.2);
const WIDE_HAND = placeHand(61, 0, 23, [0, 6, 6]);
const INCLINE_HAND = placeHand(52, 23.2);
const PIKE = { arms: placeHand(47, 0), legs: PLANK_LEG };
const DIP = { arms: placeHand(-9, 23.2), legs: plantFoot(29) };

const PIKE_MIDDLE = { ...PIKE, torso: { x: 22, y: 36.7, leanDeg: 126 } };

const ROTATION_TOP = varyPose(HIGH_PLANK, {
  torso: { leanDeg: 66, twistDeg: -85, hipTwistDeg: -70 },
  nearArm: placeHand(54, 62.8, 0, [-4, 0, 0]),
  holdMs: 500,
});
const ROTATION_MIDDLE = varyPose(HIGH_PLANK, {
  torso: { leanDeg: 67.6, twistDeg: -40, hipTwistDeg: -30 },
  nearArm: placeHand(57, 32, 30, [-4, 0, 0]),
});

const TAP_POLE = [9, -3, 0];
const WIDE_STANCE_PLANK = varyPose(HIGH_PLANK, {
  torso: { nodDeg: -26 },
  arms: placeHand(58, 0, 6, TAP_POLE),
  legs: placeToe(3.2, 0, 20, { z: 11 }),
});
const SHOULDER_TAP = { ...WIDE_STANCE_PLANK, farArm: placeHand(58, 17, -5, TAP_POLE), holdMs: 200 };

function createInchworm(torso, nearHandX, farHandX, footDeg) {
  return {
    torso,
    nearArm: placeHand(nearHandX, 0),
    farArm: placeHand(farHandX, 0),
    legs: placeToe(6, 0, footDeg),
  };
}

const INCHWORM_FOLD = createInchworm({ x: -1, y: 38, leanDeg: 120, nodDeg: -25 }, 24, 24, 90);
const INCHWORM_PIKE = createInchworm(
  { x: 10, y: 36.7, leanDeg: 108, curlDeg: 14, nodDeg: -35 },
  43,
  24,
  90,
);
const INCHWORM_REACH = createInchworm({ x: 27, y: 31.5, leanDeg: 104, nodDeg: -20 }, 43, 62, 50);
const INCHWORM_PLANK = createInchworm({ x: 39.5, y: 19.1, leanDeg: 70 }, 62, 62, 20);

export const UPPER_FIGURES = {
  "push-ups": { moveMs: 950, poses: [HIGH_PLANK, createPushUp(85)] },
  "knee-push-ups": { moveMs: 1000, poses: [createKneePushUp(50.8), createKneePushUp(75)] },
  "wide-push-ups": {
    ...FRONT_VIEW,
    dimmedLimbs: ["nearLeg", "farLeg"],
    annotations: [createDoubleArrow([-24, -10], [24, -10])],
    moveMs: 950,
    poses: [83, 76].map((leanDeg) =>
      varyPose(createPushUp(leanDeg, WIDE_HAND), { torso: { nodDeg: -52 } }),
    ),
  },
  "incline-push-ups": {
    props: [createChair(69, 46, 23.2)],
    moveMs: 950,
    poses: [createPushUp(45, INCLINE_HAND), createPushUp(59, INCLINE_HAND)],
  },
  "pike-push-ups": {
    moveMs: 500,
    poses: [
      PIKE_MIDDLE,
      { ...PIKE, torso: { x: 28, y: 31.3, leanDeg: 130 } },
      PIKE_MIDDLE,
      { ...PIKE, torso: { x: 15, y: 40.5, leanDeg: 129, nodDeg: -25 } },
    ],
  },
  "push-up-and-rotation": {
    dimmedLimbs: [],
    annotations: [createArcArrow([58, 36], [24, 24], 22, 72)],
    moveMs: 400,
    poses: [
      ROTATION_TOP,
      ROTATION_MIDDLE,
      { ...HIGH_PLANK, moveMs: 800 },
      { ...createPushUp(85), moveMs: 800 },
      HIGH_PLANK,
      ROTATION_MIDDLE,
    ],
  },
  "triceps-dips": {
    props: [createChair(-28, -7, 23.2)],
    moveMs: 950,
    poses: [
      { ...DIP, torso: { x: 3, y: 14, leanDeg: 0, nodDeg: 8 } },
      { ...DIP, torso: { x: 1, y: 26, leanDeg: -12, nodDeg: 16 } },
    ],
  },
  "shoulder-taps": {
    yawDeg: 30,
    annotations: [
      translateShapes(createRays(7.5, 13.5, [85, 120, 155]), 47, 29),
      createArcArrow([57, 12], [13, 12], -80, -10),
    ],
    moveMs: 400,
    poses: alternateSides([SHOULDER_TAP, WIDE_STANCE_PLANK]),
  },
  "arm-circles": {
    ...FRONT_VIEW,
    yawDeg: 58,
    annotations: [
      createArcArrow([-25, 63], [9, 13], 55, 305),
      createArcArrow([32, 63], [9, 13], 125, -125),
    ],
    moveMs: 130,
    poses: [0, 45, 90, 135, 180, 225, 270, 315].map(createArmCircle),
  },
  inchworms: {
    annotations: [createArrow([53, 2], [67, 2])],
    moveMs: 550,
    poses: [
      { ...INCHWORM_PIKE, stepHeights: { farArm: 5 } },
      { ...INCHWORM_REACH, stepHeights: { nearArm: 5 } },
      { ...INCHWORM_PLANK, stepHeights: { nearArm: 5 }, holdMs: 400 },
      { ...INCHWORM_REACH, stepHeights: { farArm: 5 } },
      { ...INCHWORM_PIKE, stepHeights: { nearArm: 5 } },
      { ...INCHWORM_FOLD, stepHeights: { nearArm: 5 }, holdMs: 400 },
    ],
  },
};
