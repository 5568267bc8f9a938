import {
  aimLimb,
  alternateSides,
  createPlankTorso,
  FRONT_VIEW,
  placeHand,
  placeToe,
  plantFoot,
  plantFootOutward,
  spreadLimb,
  swapSides,
} from "../poses";
import { attachShapes, createDumbbell } from "../props";
import { createArrow, transformShape } from "../shapes";
import { WALK_STEP } from "./gaits";

const SOLID_DUMBBELL = createDumbbell("solidLines");
const DIMMED_DUMBBELL = createDumbbell("lines");
const UPRIGHT_DUMBBELL = SOLID_DUMBBELL.map((shape) => transformShape(shape, [1.5, 0], 90));

const SIDE_DUMBBELLS = [
  attachShapes("nearArm", SOLID_DUMBBELL),
  attachShapes("farArm", DIMMED_DUMBBELL),
];
const FRONT_DUMBBELLS = [
  attachShapes("nearArm", SOLID_DUMBBELL),
  attachShapes("farArm", SOLID_DUMBBELL),
];

const RACKED_ARM = spreadLimb(72, 168);
const PRESSED_ARM = spreadLimb(148, 170);
const SQUAT_LEG = { ...plantFootOutward(14), poleZ: 2 };
const THRUSTER_RISE = { torso: { y: 33 }, arms: RACKED_ARM, legs: SQUAT_LEG };

const ROW_STANCE = {
  torso: { x: -12, y: 36, leanDeg: 74, nodDeg: -12 },
  arms: aimLimb(12),
  legs: plantFoot(-8),
};

const LOWERED_CURL = aimLimb(0, 8, { upperSpreadDeg: 30, lowerSpreadDeg: 36 });
const RAISED_CURL = aimLimb(20, 175, { upperSpreadDeg: 48, lowerSpreadDeg: 24 });

const RENEGADE_PLANK = {
  torso: createPlankTorso(66.2),
  arms: placeHand(57, 3),
  legs: placeToe(2.5, 0, 20, { z: 7 }),
};

const FLOOR_PRESS = { torso: { y: 0, leanDeg: -90, nodDeg: 18 }, legs: plantFoot(25) };

export const DUMBBELL_FIGURES = {
  thrusters: {
    ...FRONT_VIEW,
    attachments: FRONT_DUMBBELLS,
    annotations: [createArrow([-20, 62], [-20, 78]), createArrow([20, 62], [20, 78])],
    moveMs: 420,
    poses: [
      { torso: { x: -10, y: 18, leanDeg: 15 }, arms: RACKED_ARM, legs: SQUAT_LEG, moveMs: 520 },
      THRUSTER_RISE,
      { torso: { y: 36 }, arms: PRESSED_ARM, legs: SQUAT_LEG, holdMs: 200, moveMs: 520 },
      { ...THRUSTER_RISE, moveMs: 650 },
    ],
  },
  "goblet-squats": {
    yawDeg: 10,
    attachments: [attachShapes("arms", UPRIGHT_DUMBBELL)],
    moveMs: 1100,
    poses: [
      {
        torso: { x: -14, y: 17, leanDeg: 20, nodDeg: -14 },
        arms: aimLimb(42, 122),
        legs: plantFoot(0),
      },
      { torso: {}, arms: aimLimb(32, 118), legs: plantFoot(0), holdMs: 250 },
    ],
  },
  deadlifts: {
    attachments: SIDE_DUMBBELLS,
    annotations: [createArrow([-28, 12], [-28, 36])],
    moveMs: 1150,
    poses: [
      {
        torso: { x: -13, y: 30, leanDeg: 62, nodDeg: -14 },
        arms: aimLimb(15),
        legs: plantFoot(-5),
      },
      { torso: { x: -4 }, arms: aimLimb(15), legs: plantFoot(-5), holdMs: 300 },
    ],
  },
  "dumbbell-rows": {
    annotations: [createArrow([-1, 57], [-1, 70])],
    attachments: SIDE_DUMBBELLS,
    moveMs: 650,
    poses: alternateSides([{ ...ROW_STANCE, farArm: aimLimb(-118, 2), holdMs: 200 }, ROW_STANCE]),
  },
  "overhead-press": {
    ...FRONT_VIEW,
    attachments: FRONT_DUMBBELLS,
    moveMs: 950,
    poses: [
      { torso: { y: 37.6 }, arms: PRESSED_ARM, legs: plantFootOutward(7.5), holdMs: 200 },
      { torso: { y: 37.6 }, arms: RACKED_ARM, legs: plantFootOutward(7.5), holdMs: 100 },
    ],
  },
  "biceps-curls": {
    ...FRONT_VIEW,
    attachments: FRONT_DUMBBELLS,
    moveMs: 1000,
    poses: alternateSides([
      {
        torso: { y: 36.2 },
        nearArm: LOWERED_CURL,
        farArm: RAISED_CURL,
        legs: plantFootOutward(13),
        holdMs: 150,
      },
    ]),
  },
  "chest-press": {
    attachments: SIDE_DUMBBELLS,
    moveMs: 950,
    poses: [
      { ...FLOOR_PRESS, arms: aimLimb(172), holdMs: 200 },
      { ...FLOOR_PRESS, arms: aimLimb(92, 180, { upperSpreadDeg: 25 }) },
    ],
  },
  "renegade-rows": {
    attachments: SIDE_DUMBBELLS,
    moveMs: 650,
    poses: alternateSides([
      { ...RENEGADE_PLANK, farArm: placeHand(42, 18, 6, [0, 1, 0]), holdMs: 200 },
      RENEGADE_PLANK,
    ]),
  },
  "farmers-carry": {
    yawDeg: 48,
    annotations: [createArrow([17, 16], [33, 16])],
    dimmedLimbs: ["farLeg"],
    attachments: FRONT_DUMBBELLS,
    moveMs: 330,
    poses: alternateSides(
      WALK_STEP.map((pose) => swapSides({ ...pose, arms: spreadLimb(42, 34) })),
    ),
  },
};
