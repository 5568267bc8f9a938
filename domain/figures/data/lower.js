import {
  aimLimb,
  ALL_FOURS,
  createHold,
  FRONT_VIEW,
  HAND_ON_HIP,
  placeToe,
  plantFoot,
  plantFootOutward,
  spreadLimb,
  swapSides,
  varyPose,
} from "../poses";
import { createChair, createFloor, createWall } from "../props";
import { createArrow } from "../shapes";

const SIDE_HAND_ON_HIP = aimLimb(-48, 32);
const CLASPED_HAND = spreadLimb(58, -52);

const LUNGE = {
  torso: { y: 21, leanDeg: 3 },
  arms: SIDE_HAND_ON_HIP,
  nearLeg: plantFoot(19),
  farLeg: placeToe(-25, 0, 10),
};
const LUNGE_STAND = { torso: { x: 18 }, arms: SIDE_HAND_ON_HIP, legs: plantFoot(19) };

const SIDE_LUNGE = {
  torso: { x: -5, y: 19, z: -12.5, leanDeg: 20, tiltDeg: 6 },
  arms: CLASPED_HAND,
  legs: plantFootOutward(22),
};
const SIDE_LUNGE_STAND = varyPose(SIDE_LUNGE, {
  torso: { x: 0, y: 31.8, z: 0, leanDeg: 0, tiltDeg: 0 },
});

const FOOT_ON_STEP = placeToe(27, 17);
const STEP_UP = {
  torso: { x: 3, y: 37.5, leanDeg: 10 },
  nearArm: aimLimb(-45, 25),
  farArm: aimLimb(35, 115),
  nearLeg: FOOT_ON_STEP,
  farLeg: plantFoot(-3),
};

function createBridge(leanDeg) {
  return {
    torso: { y: 0, pivotOffset: -25, leanDeg, nodDeg: -73 - leanDeg },
    arms: aimLimb(90),
    legs: plantFoot(39),
  };
}

export const LOWER_FIGURES = {
  squats: {
    moveMs: 1000,
    poses: [
      {
        torso: { x: -15, y: 19, leanDeg: 36, nodDeg: -18 },
        nearArm: aimLimb(90),
        farArm: aimLimb(76),
        legs: plantFoot(0),
      },
      {
        torso: {},
        nearArm: aimLimb(25, 70),
        farArm: aimLimb(25, 70),
        legs: plantFoot(0),
        holdMs: 200,
      },
    ],
  },
  "sumo-squats": {
    ...FRONT_VIEW,
    moveMs: 1100,
    poses: [20.5, 33].map((y) => ({
      torso: { y },
      arms: CLASPED_HAND,
      legs: { ...plantFootOutward(20.5), poleZ: 9, poleY: 4 },
    })),
  },
  lunges: {
    moveMs: 900,
    poses: [
      { ...LUNGE, stepHeights: { farLeg: 5 }, holdMs: 150 },
      { ...LUNGE_STAND, stepHeights: { nearLeg: 5 } },
      { ...swapSides(LUNGE), stepHeights: { nearLeg: 5 }, holdMs: 150 },
      { ...LUNGE_STAND, stepHeights: { farLeg: 5 } },
    ],
  },
  "side-lunges": {
    ...FRONT_VIEW,
    moveMs: 850,
    poses: [SIDE_LUNGE, SIDE_LUNGE_STAND, swapSides(SIDE_LUNGE), SIDE_LUNGE_STAND],
  },
  "wall-sit": {
    props: [createWall(-7.6, 68)],
    ...createHold(
      { torso: { y: 19, nodDeg: 14 }, arms: aimLimb(88), legs: plantFoot(19) },
      { torso: { y: 19.8, nodDeg: 11 } },
    ),
  },
  "step-ups": {
    props: [createChair(36, 15, 17)],
    moveMs: 650,
    poses: [
      { ...STEP_UP, stepHeights: { farLeg: 14 } },
      {
        torso: { x: 20, y: 55 },
        arms: aimLimb(-5, 15),
        legs: FOOT_ON_STEP,
        stepHeights: { farLeg: 14 },
        holdMs: 150,
      },
      { ...STEP_UP, stepHeights: { nearLeg: 12 } },
      {
        torso: { x: -3 },
        arms: aimLimb(-5, 15),
        legs: plantFoot(-3),
        stepHeights: { nearLeg: 12 },
      },
    ],
  },
  "glute-bridge": {
    dimmedLimbs: ["nearArm", "farArm", "farLeg"],
    moveMs: 950,
    poses: [{ ...createBridge(-123), holdMs: 450 }, createBridge(-92)],
  },
  "calf-raises": {
    props: [createFloor(-10, 18)],
    annotations: [createArrow([-9, 6], [-9, 26])],
    moveMs: 750,
    poses: [
      { torso: { x: 3.5, y: 43.2 }, arms: SIDE_HAND_ON_HIP, legs: placeToe(6, 0, 28), holdMs: 300 },
      { torso: { x: 1, y: 37.9 }, arms: SIDE_HAND_ON_HIP, legs: plantFoot(0) },
    ],
  },
  "donkey-kicks": {
    moveMs: 750,
    poses: [
      { ...ALL_FOURS, nearLeg: aimLimb(-108, -185, { footDeg: -105 }), holdMs: 150 },
      { ...ALL_FOURS, nearLeg: aimLimb(-5, -100, { footDeg: -70 }) },
    ],
  },
  "side-leg-raises": {
    ...FRONT_VIEW,
    moveMs: 850,
    poses: [
      {
        torso: { tiltDeg: 9 },
        arms: HAND_ON_HIP,
        nearLeg: plantFootOutward(3),
        farLeg: spreadLimb(58, 58, { footSpreadDeg: 130, footDeg: 20 }),
        holdMs: 150,
      },
      {
        torso: {},
        arms: HAND_ON_HIP,
        nearLeg: plantFootOutward(3),
        farLeg: spreadLimb(8, 8, { footSpreadDeg: 60, footDeg: 90 }),
      },
    ],
  },
};
