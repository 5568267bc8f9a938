import {
  aimLimb,
  alternateSides,
  FRONT_VIEW,
  HAND_ON_HIP,
  placeToe,
  plantFoot,
  plantFootOutward,
  spreadLimb,
  varyPose,
} from "../poses";
import { attachShapes } from "../props";
import { createBeam, createLine, transformShape } from "../shapes";
import {
  createEffortMeter,
  createRays,
  FLAME,
  LIGHTNING_BOLT,
  translateShapes,
  SNOWFLAKE,
  WATER_DROP,
} from "../symbols";

// The spout points up while the forearm is 45 degrees from the vertical.
const BOTTLE = [
  createBeam([-8, -1], [5, -1], [5, 1], [-8, 1], [-8, -1]),
  createLine([9.4, 0], [11, 0]),
].map((shape) => transformShape(shape, [0, 0], 45));

const DRINK = {
  torso: { y: 37.6, leanDeg: -3, nodDeg: -16 },
  nearArm: aimLimb(-50, 30),
  farArm: aimLimb(92, 162),
  nearLeg: plantFoot(-5),
  farLeg: plantFoot(7),
};

const COOL_DOWN_STANCE = { torso: { y: 37.8 }, legs: plantFootOutward(5) };

export const INTERVAL_FIGURES = {
  work: {
    ...FRONT_VIEW,
    hasFists: true,
    props: [translateShapes(LIGHTNING_BOLT, 32, 36)],
    moveMs: 480,
    poses: [
      { torso: { y: 36 }, arms: spreadLimb(88, 184), legs: plantFootOutward(13), holdMs: 260 },
      { torso: { y: 30 }, arms: spreadLimb(48, 160), legs: plantFootOutward(13) },
    ],
  },
  easy: {
    ...FRONT_VIEW,
    props: [translateShapes(createEffortMeter(1), 31, 0)],
    moveMs: 550,
    poses: alternateSides([
      {
        torso: { y: 36.5, z: -4, tiltDeg: 3, headTiltDeg: -9 },
        arms: HAND_ON_HIP,
        nearLeg: placeToe(3, 0, 55, { z: 19, footSpreadDeg: 40, pole: [0, 0, 0.3] }),
        farLeg: plantFootOutward(5),
      },
      { torso: { y: 36.8 }, arms: HAND_ON_HIP, legs: plantFootOutward(5) },
    ]),
  },
  moderate: {
    props: [translateShapes(createEffortMeter(2), 31, 0)],
    hasFists: true,
    moveMs: 280,
    poses: alternateSides([
      {
        torso: { x: -3, y: 37.8, leanDeg: 2 },
        nearArm: aimLimb(-58, 5),
        farArm: aimLimb(55, 140),
        nearLeg: placeToe(15, 10, 70),
        farLeg: plantFoot(-4),
      },
      { torso: { x: -3, y: 36.5, leanDeg: 2 }, arms: aimLimb(-5, 70), legs: plantFoot(-4) },
    ]),
  },
  hard: {
    ...FRONT_VIEW,
    hasFists: true,
    props: [translateShapes(createEffortMeter(3), 33, 0)],
    annotations: [translateShapes(createRays(11, 17, [105, 140, 175]), -2, 66)],
    moveMs: 150,
    poses: alternateSides([
      {
        torso: { y: 30, tiltDeg: 4, leanDeg: 10 },
        nearArm: spreadLimb(78, 12),
        farArm: spreadLimb(72, 10, { lowerDeg: 170 }),
        nearLeg: { ...plantFootOutward(15, 7), poleZ: 9 },
        farLeg: { ...plantFootOutward(15), poleZ: 9 },
      },
      {
        torso: { y: 28, leanDeg: 10 },
        arms: spreadLimb(68, 11, { lowerDeg: 85 }),
        legs: { ...plantFootOutward(15), poleZ: 9 },
      },
    ]),
  },
  rest: {
    props: [translateShapes(WATER_DROP, 31, 16)],
    dimmedLimbs: ["farLeg"],
    attachments: [attachShapes("farArm", BOTTLE, { isRotating: true })],
    moveMs: 900,
    poses: [
      { ...DRINK, holdMs: 1200 },
      varyPose(DRINK, { torso: { leanDeg: 0, nodDeg: 4 }, farArm: aimLimb(22, 55), holdMs: 1400 }),
    ],
  },
  "warm-up": {
    ...FRONT_VIEW,
    props: [translateShapes(FLAME, 33, 22)],
    moveMs: 380,
    poses: alternateSides([
      {
        torso: { y: 36, z: 2, tiltDeg: 5 },
        nearArm: spreadLimb(55, 62),
        farArm: spreadLimb(125, 135),
        legs: plantFootOutward(11),
      },
      { torso: { y: 34 }, arms: spreadLimb(88, 96), legs: plantFootOutward(11) },
    ]),
  },
  "cool-down": {
    ...FRONT_VIEW,
    props: [translateShapes(SNOWFLAKE, 30, 18)],
    moveMs: 800,
    poses: [
      { ...COOL_DOWN_STANCE, arms: spreadLimb(112, 146), moveMs: 1500 },
      { ...COOL_DOWN_STANCE, arms: spreadLimb(18, 14), holdMs: 500, moveMs: 1500 },
      { ...COOL_DOWN_STANCE, arms: spreadLimb(112, 146) },
      { ...COOL_DOWN_STANCE, arms: spreadLimb(136, 180), holdMs: 500 },
    ],
  },
};
