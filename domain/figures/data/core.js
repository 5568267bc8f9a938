import {
  aimLimb,
  ALL_FOURS,
  createHold,
  createPlankTorso,
  FRONT_VIEW,
  placeHand,
  PLANK_LEG,
  plantFoot,
  spreadLimb,
  swapSides,
  varyPose,
} from "../poses";
import { createFloor } from "../props";
import { createArcArrow, createArrow, createDoubleArrow } from "../shapes";

const SUPINE_TORSO = { y: 0, leanDeg: -90, nodDeg: 18 };
const ARM_ON_FLOOR = aimLimb(90);

const CURL_UP = {
  arms: placeHand(-6, 0, 3, [0, 1.2, 9]),
  nearLeg: plantFoot(22),
  farLeg: aimLimb(90, 90, { footDeg: 170 }),
};

const BICYCLE = {
  torso: { y: 0, leanDeg: -75, curlDeg: 25, nodDeg: 0, twistDeg: -25 },
  nearArm: aimLimb(160, 280),
  farArm: aimLimb(135, 258),
  nearLeg: aimLimb(178, 85, { footDeg: 130 }),
  farLeg: aimLimb(102, 102, { footDeg: 150 }),
};

const RUSSIAN_TWIST = {
  torso: { y: 0, leanDeg: -35, nodDeg: 20, twistDeg: -50 },
  nearArm: placeHand(-12, 9, 23),
  farArm: placeHand(-12, 9, -23),
  legs: aimLimb(128, 78, { footDeg: 125 }),
};
const RUSSIAN_CENTER = varyPose(RUSSIAN_TWIST, {
  torso: { twistDeg: 0 },
  nearArm: placeHand(11, 28, 0),
  farArm: placeHand(11, 28, 0),
});

const DEAD_BUG_CENTER = { torso: SUPINE_TORSO, arms: aimLimb(178), legs: aimLimb(178, 90) };
const DEAD_BUG = { ...DEAD_BUG_CENTER, farArm: aimLimb(245), nearLeg: aimLimb(105), holdMs: 200 };

const BIRD_DOG = {
  ...ALL_FOURS,
  torso: { ...ALL_FOURS.torso, nodDeg: -28 },
  nearArm: placeHand(51.6, 26.5),
  farLeg: aimLimb(-97, -97, { footDeg: -50 }),
  holdMs: 700,
};

const FLUTTER = {
  torso: { y: 0, leanDeg: -86, curlDeg: 15, nodDeg: 20 },
  arms: aimLimb(80, 84),
  nearLeg: aimLimb(122, 122, { footDeg: 145 }),
  farLeg: aimLimb(100, 100, { footDeg: 125 }),
};

export const CORE_FIGURES = {
  crunches: {
    moveMs: 800,
    poses: [
      {
        torso: { y: 0, leanDeg: -68, curlDeg: 32, nodDeg: 12 },
        arms: aimLimb(112),
        legs: plantFoot(27),
        holdMs: 200,
      },
      { torso: SUPINE_TORSO, arms: aimLimb(132), legs: plantFoot(27) },
    ],
  },
  "curl-ups": {
    annotations: [createArrow([-41, 2], [-41, 18])],
    dimmedLimbs: ["nearArm", "farArm", "farLeg"],
    moveMs: 900,
    poses: [
      { ...CURL_UP, torso: { y: 0, leanDeg: -86, curlDeg: 32, nodDeg: 6 }, holdMs: 1800 },
      { ...CURL_UP, torso: SUPINE_TORSO, holdMs: 500 },
    ],
  },
  plank: createHold(
    {
      torso: createPlankTorso(82.3, { nodDeg: -12 }),
      arms: placeHand(76.5, 0, 4),
      legs: PLANK_LEG,
    },
    { torso: { leanDeg: 81.5, nodDeg: -15 } },
  ),
  "side-plank": {
    ...FRONT_VIEW,
    props: [createFloor(-79, 4)],
    ...createHold(
      {
        torso: { y: 0.6, pivotOffset: 38, tiltDeg: 73.9, headTiltDeg: -10 },
        nearArm: spreadLimb(0, 90),
        farArm: spreadLimb(180),
        nearLeg: spreadLimb(-76.4, -76.4, { footDeg: 90, footSpreadDeg: 0 }),
        farLeg: spreadLimb(73, 73, { footDeg: 90, footSpreadDeg: 0 }),
      },
      { torso: { headTiltDeg: -14 }, farArm: spreadLimb(174) },
    ),
  },
  "bicycle-crunches": {
    annotations: [createArcArrow([24, 34], [9, 9], 200, -60)],
    dimmedLimbs: ["nearArm", "farArm", "farLeg"],
    moveMs: 750,
    poses: [BICYCLE, swapSides(BICYCLE)],
  },
  "leg-raises": {
    annotations: [createArcArrow([0, 0], [36, 36], 8, 55)],
    moveMs: 1300,
    poses: [165, 98].map((angleDeg) => ({
      torso: SUPINE_TORSO,
      arms: ARM_ON_FLOOR,
      legs: aimLimb(angleDeg, angleDeg, { footDeg: angleDeg + 50 }),
    })),
  },
  "russian-twists": {
    yawDeg: 38,
    hasFists: true,
    annotations: [createArcArrow([-8, 44], [18, 7], 160, 20)],
    moveMs: 420,
    poses: [RUSSIAN_CENTER, RUSSIAN_TWIST, RUSSIAN_CENTER, swapSides(RUSSIAN_TWIST)],
  },
  "dead-bug": {
    dimmedLimbs: ["farArm", "nearLeg"],
    moveMs: 900,
    poses: [DEAD_BUG, DEAD_BUG_CENTER, swapSides(DEAD_BUG), DEAD_BUG_CENTER],
  },
  "bird-dog": {
    dimmedLimbs: ["farArm", "nearLeg"],
    moveMs: 800,
    poses: [BIRD_DOG, ALL_FOURS, swapSides(BIRD_DOG), ALL_FOURS],
  },
  superman: {
    props: [createFloor(-44, 52)],
    moveMs: 900,
    poses: [
      {
        torso: { y: 0, leanDeg: 80, curlDeg: -26, nodDeg: -32 },
        nearArm: aimLimb(100, 112),
        farArm: aimLimb(108, 124),
        nearLeg: aimLimb(-108, -116, { footDeg: -100 }),
        farLeg: aimLimb(-116, -126, { footDeg: -110 }),
        holdMs: 900,
      },
      {
        torso: { y: 0, leanDeg: 90, curlDeg: -4, nodDeg: -50 },
        arms: aimLimb(89),
        legs: aimLimb(-90, -92, { footDeg: -85 }),
      },
    ],
  },
  "flutter-kicks": {
    annotations: [createDoubleArrow([50, 4], [50, 28])],
    moveMs: 320,
    poses: [FLUTTER, swapSides(FLUTTER)],
  },
};
