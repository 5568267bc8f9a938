import {
  aimLimb,
  createPlankTorso,
  FRONT_VIEW,
  placeHand,
  placeToe,
  PLANK_LEG,
  plantFoot,
  plantFootOutward,
  swapSides,
  varyPose,
} from "../poses";
import { createBench } from "../props";
import { createArcArrow, createArrow, getEllipsePoint } from "../shapes";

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
const WIDE_HAND = placeHand(60, 0, 22, [0, 3, 6]);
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

const WIDE_STANCE_PLANK = { ...HIGH_PLANK, legs: placeToe(4.2, 0, 20, { z: 14 }) };
const SHOULDER_TAP = varyPose(WIDE_STANCE_PLANK, {
  nearArm: placeHand(66, 21, -2),
  holdMs: 150,
});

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
    yawDeg: 44,
    pitchDeg: 5,
    dimmedLimbs: ["farLeg"],
    moveMs: 500,
    poses: [78, 83, 78, 75.8].map((leanDeg) =>
      varyPose(createPushUp(leanDeg, WIDE_HAND), { torso: { nodDeg: -48 } }),
    ),
  },
  "incline-push-ups": {
    props: [createBench(44, 66, 17)],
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
    props: [createBench(-27, -9, 17)],
    moveMs: 950,
    poses: [
      { ...DIP, torso: { x: 3, y: 14, leanDeg: 0, nodDeg: 8 } },
      { ...DIP, torso: { x: 1, y: 26, leanDeg: -12, nodDeg: 16 } },
    ],
  },
  "shoulder-taps": {
    yawDeg: 32,
    annotations: [createArcArrow([57, 14], [12, 12], -70, 35)],
    moveMs: 350,
    poses: [SHOULDER_TAP, WIDE_STANCE_PLANK, swapSides(SHOULDER_TAP), WIDE_STANCE_PLANK],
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
